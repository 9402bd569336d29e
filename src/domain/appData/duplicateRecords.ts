import type { UserData } from '../schemas/appData';

/** A field of `UserData`, or one record of it. */
export interface RecordLocation {
  key: keyof UserData;
  index?: number;
}

/** Finds the first record that repeats a unique field of an earlier one. */
export function findDuplicateRecord(
  data: Partial<UserData>,
): RecordLocation | undefined {
  const locations: RecordLocation[] = [
    { key: 'calibrations', index: findRepeatIndex(data.calibrations, 'ear') },
    { key: 'presets', index: findRepeatIndex(data.presets, 'id') },
    { key: 'folders', index: findRepeatIndex(data.folders, 'id') },
    { key: 'sessions', index: findRepeatIndex(data.sessions, 'id') },
    { key: 'programs', index: findRepeatIndex(data.programs, 'programId') },
    { key: 'cbt', index: findRepeatIndex(data.cbt, 'id') },
    { key: 'journal', index: findRepeatIndex(data.journal, 'id') },
    { key: 'journal', index: findRepeatIndex(data.journal, 'date') },
    { key: 'relief', index: findRepeatIndex(data.relief, 'soundKey') },
    { key: 'reminders', index: findRepeatIndex(data.reminders, 'kind') },
    {
      key: 'lessonAnswers',
      index: findRepeatIndex(data.lessonAnswers, 'lessonId'),
    },
    { key: 'plan', index: findRepeatIndex(data.plan, 'id') },
  ];
  return locations.find(({ index }) => index !== -1);
}

/** Returns -1 when every value of `field` is unique. */
function findRepeatIndex<Item>(
  records: readonly Item[] = [],
  field: keyof Item,
): number {
  const values = new Set<unknown>();
  return records.findIndex(record => {
    const isRepeat = values.has(record[field]);
    values.add(record[field]);
    return isRepeat;
  });
}
