import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
} from '../../utils/localDate';
import { createRange } from '../../utils/math';
import { sortByField } from '../../utils/sortedRecords';
import { createPlan } from '../intake/plan';
import type { UserData } from '../schemas/appData';
import type { PlanStep } from '../schemas/plan';
import type { ProgramProgress } from '../schemas/program';
import { hasMatchedPitch } from '../sound/tuning';

/**
 * Establishes what the app's own writes guarantee and an edited or minimal
 * backup may lack: record order, existing folders, a plan and streak dates.
 */
export function normalizeUserData(
  data: UserData,
  exportDate: LocalDate,
): UserData {
  const folderIds = new Set<string | null>(data.folders.map(({ id }) => id));
  return {
    ...data,
    presets: data.presets.map(preset =>
      folderIds.has(preset.folderId) ? preset : { ...preset, folderId: null },
    ),
    sessions: sortByField(data.sessions, 'startedAt'),
    programs: data.programs.map(progress =>
      normalizeProgress(progress, exportDate),
    ),
    cbt: sortByField(data.cbt, 'createdAt'),
    journal: sortByField(data.journal, 'date'),
    plan:
      data.plan.length > 0 ? sortByField(data.plan, 'order') : derivePlan(data),
  };
}

function normalizeProgress(
  progress: ProgramProgress,
  exportDate: LocalDate,
): ProgramProgress {
  const completedDays = [...new Set(progress.completedDays)].sort(
    (first, second) => first - second,
  );
  return {
    ...progress,
    completedDays,
    completedDates:
      progress.completedDates.length > 0
        ? [...new Set(progress.completedDates)].sort()
        : estimateStreakDates({ ...progress, completedDays }, exportDate),
  };
}

/**
 * A streak that was current at export ended on `exportDate` or the day before.
 * The day before is preferred, since it leaves `exportDate` free to complete.
 */
function estimateStreakDates(
  { startedAt, completedDays, currentStreak }: ProgramProgress,
  exportDate: LocalDate,
): LocalDate[] {
  const dayCount = Math.min(currentStreak, completedDays.length);
  const lastDate =
    countDaysBetween(startedAt, exportDate) < completedDays.length
      ? exportDate
      : addLocalDays(exportDate, -1);
  return createRange(dayCount).map(index =>
    addLocalDays(lastDate, index + 1 - dayCount),
  );
}

function derivePlan(data: UserData): PlanStep[] {
  const { intake } = data.profile;
  return intake === null
    ? []
    : createPlan(intake).map(step => ({
        ...step,
        done: hasDoneStep(data, step),
      }));
}

function hasDoneStep(data: UserData, { kind, targetId }: PlanStep): boolean {
  switch (kind) {
    case 'tune':
      return hasMatchedPitch(data.profile);
    case 'sleep':
      return data.sessions.some(({ mode }) => mode === 'sleep');
    case 'program':
      return data.programs.some(
        ({ programId, completedDays }) =>
          programId === targetId && completedDays.length > 0,
      );
    case 'journal':
      return data.journal.length > 0;
    case 'cbt':
      return data.cbt.length > 0;
  }
}
