export { DataSettingsGroup } from './DataSettingsGroup';
export { DeleteDataGroup } from './DeleteDataGroup';
export { RecoveryScreen } from './RecoveryScreen';
export { RestoreBackupButton } from './RestoreBackupButton';
