import {
  addCompletedDay,
  getProgramProgress,
} from '../../src/domain/programs/program';
import type {
  ProgramId,
  ProgramProgress,
} from '../../src/domain/schemas/program';
import type { LocalDate } from '../../src/utils/localDate';

/** Creates the progress of someone who completed one day on each of `dates`. */
export function createProgramProgress(
  programId: ProgramId,
  dates: readonly [LocalDate, ...LocalDate[]],
): ProgramProgress {
  return dates.reduce(
    (progress, date, index) => addCompletedDay(progress, index + 1, date),
    getProgramProgress([], programId, dates[0]),
  );
}
