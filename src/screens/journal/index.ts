export { JournalEntryScreen } from './JournalEntryScreen';
export { JournalScreen } from './JournalScreen';
export { LockedJournalScreen } from './LockedJournalScreen';
