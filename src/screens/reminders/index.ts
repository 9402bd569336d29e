export { ReminderSettingsRow } from './ReminderSettingsRow';
export { RemindersScreen } from './RemindersScreen';
