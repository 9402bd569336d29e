import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/icons/Icon';
import { SettingsRow } from '../../components/rows/SettingsRow';
import type { RootStackParamList } from '../../navigation/routes';

export function LegalSettingsRow({ documentId }: { documentId: DocumentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={DOCUMENT_ICONS[documentId]}
      label={t(`legal.${documentId}.title`)}
      onPress={() => navigation.navigate('LegalDocument', { documentId })}
    />
  );
}

export type DocumentId = RootStackParamList['LegalDocument']['documentId'];

export const DOCUMENT_ICONS: Record<DocumentId, IconName> = {
  privacy: 'shield-checkmark-outline',
  terms: 'reader-outline',
  disclaimer: 'document-text-outline',
};
