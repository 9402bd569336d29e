export { LegalDocumentScreen } from './LegalDocumentScreen';
export { LegalSettingsRow } from './LegalSettingsRow';
export { LicensesScreen } from './LicensesScreen';
