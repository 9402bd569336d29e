import type { IconName } from '../../components/icons/Icon';
import type { RootStackParamList } from '../../navigation/routes';

export type DocumentId = RootStackParamList['LegalDocument']['documentId'];

export const DOCUMENT_ICONS: Record<DocumentId, IconName> = {
  privacy: 'shield-checkmark-outline',
  terms: 'reader-outline',
  disclaimer: 'document-text-outline',
};
