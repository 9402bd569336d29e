import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { DOCUMENT_ICONS, type DocumentId } from './documentIcons';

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
