export { DirectionMismatchDialog } from './DirectionMismatchDialog';
export { LanguageButton } from './LanguageButton';
export { LanguageSettingsRow } from './LanguageSettingsRow';
