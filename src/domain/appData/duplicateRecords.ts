import type { UserData } from '../schemas/appData';

/** Returns the name of the first collection in which two records share a unique field. */
export function findCollectionWithDuplicates(
  data: Partial<UserData>,
): keyof UserData | undefined {
  const results: [keyof UserData, boolean][] = [
    ['calibrations', hasDuplicates(data.calibrations, 'ear')],
    ['presets', hasDuplicates(data.presets, 'id')],
    ['folders', hasDuplicates(data.folders, 'id')],
    ['sessions', hasDuplicates(data.sessions, 'id')],
    ['programs', hasDuplicates(data.programs, 'programId')],
    ['cbt', hasDuplicates(data.cbt, 'id')],
    ['journal', hasDuplicates(data.journal, 'id')],
    ['journal', hasDuplicates(data.journal, 'date')],
    ['relief', hasDuplicates(data.relief, 'soundKey')],
    ['reminders', hasDuplicates(data.reminders, 'kind')],
    ['lessonAnswers', hasDuplicates(data.lessonAnswers, 'lessonId')],
    ['plan', hasDuplicates(data.plan, 'id')],
  ];
  return results.find(([, isDuplicated]) => isDuplicated)?.[0];
}

function hasDuplicates<Item>(
  records: readonly Item[] = [],
  field: keyof Item,
): boolean {
  return new Set(records.map(record => record[field])).size < records.length;
}
