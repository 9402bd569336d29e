import type { z } from 'zod';
import { listSessions } from '../insights/sessions';
import type { AppData, UserData } from '../schemas/appData';
import { earCalibrationSchema } from '../schemas/calibration';
import type { JournalEntry } from '../schemas/journal';
import { planStepSchema } from '../schemas/plan';
import { folderSchema, presetSchema } from '../schemas/preset';
import { profileSchema } from '../schemas/profile';
import {
  flareUpPlanSchema,
  lessonAnswerSchema,
  type ProgramProgress,
} from '../schemas/program';
import type { ReliefScore } from '../schemas/relief';
import { reminderSchema } from '../schemas/reminder';
import { settingsSchema } from '../schemas/settings';

/** What a restore replaces: each field of a backup, and the drafts. */
export type RecordKind = keyof UserData | 'drafts';

export interface RecordCount {
  kind: RecordKind;
  count: number;
}

const answersSchema = profileSchema.omit({
  id: true,
  createdAt: true,
  locale: true,
});

/** Lists, by kind, the records of `current` that `restored` lacks or holds in another form. */
export function listLostRecords(
  current: AppData,
  restored: UserData,
): RecordCount[] {
  /** `listKeys` must return keys that are equal exactly when their records are. */
  function countLost(listKeys: (data: UserData) => string[]): number {
    const restoredKeys = new Set(listKeys(restored));
    return listKeys(current).filter(key => !restoredKeys.has(key)).length;
  }

  function countChanged(
    schema: z.ZodType,
    selectRecords: (data: UserData) => unknown[],
  ): number {
    // Parsing puts the fields in one order.
    return countLost(data =>
      selectRecords(data).map(record => JSON.stringify(schema.parse(record))),
    );
  }

  const restoredSessionIds = new Set(restored.sessions.map(({ id }) => id));
  const counts: Record<RecordKind, number> = {
    journal: countLostEntries(current.journal, restored.journal),
    cbt: countLost(({ cbt }) => cbt.map(({ id }) => id)),
    lessonAnswers: countChanged(lessonAnswerSchema, data => data.lessonAnswers),
    drafts:
      current.journalDrafts.length + Object.keys(current.exerciseDrafts).length,
    programs: countLost(({ programs }) => programs.flatMap(listDayKeys)),
    sessions: listSessions(current).filter(
      ({ id }) => !restoredSessionIds.has(id),
    ).length,
    presets: countChanged(presetSchema, data => data.presets),
    folders: countChanged(folderSchema, data => data.folders),
    relief: countLost(({ relief }) => relief.flatMap(listScoreKeys)),
    journalTagNames: countLost(data => data.journalTagNames),
    visitQuestions: countLost(({ visitQuestions }) =>
      visitQuestions.filter(question => question.trim() !== ''),
    ),
    reminders: countChanged(reminderSchema, ({ reminders }) =>
      reminders.filter(({ enabled }) => enabled),
    ),
    plan: countChanged(planStepSchema, ({ plan }) =>
      plan.filter(({ done, isSkipped }) => done || isSkipped),
    ),
    flareUpPlan: countChanged(flareUpPlanSchema, ({ flareUpPlan }) =>
      flareUpPlan ? [flareUpPlan] : [],
    ),
    calibrations: countChanged(earCalibrationSchema, data => data.calibrations),
    profile: countChanged(answersSchema, ({ profile }) => [profile]),
    settings: countChanged(settingsSchema, ({ settings }) => [settings]),
  };
  return (Object.keys(counts) as RecordKind[])
    .map(kind => ({ kind, count: counts[kind] }))
    .filter(({ count }) => count > 0);
}

/** An entry is not lost when the backup holds a later edit of it. */
function countLostEntries(
  journal: readonly JournalEntry[],
  restoredJournal: readonly JournalEntry[],
): number {
  const updateTimesByDate = new Map(
    restoredJournal.map(entry => [entry.date, entry.updatedAt]),
  );
  return journal.filter(
    entry => entry.updatedAt > (updateTimesByDate.get(entry.date) ?? ''),
  ).length;
}

function listDayKeys({ programId, completedDates }: ProgramProgress) {
  return completedDates.map(date => `${programId} ${date}`);
}

/** A sound that was only played, never compared or excluded, has no rating to lose. */
function listScoreKeys({ soundKey, wins, trials, isExcluded }: ReliefScore) {
  return trials > 0 || isExcluded
    ? [`${soundKey} ${wins} ${trials} ${isExcluded}`]
    : [];
}
