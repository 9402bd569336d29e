import {
  getDayStatus,
  getNextDayNumber,
  getProgramProgress,
  isDoneForToday,
} from '../../domain/programs/program';
import { calculateCurrentStreak } from '../../domain/programs/streak';
import {
  PROGRAM_DAY_COUNTS,
  type ProgramId,
} from '../../domain/schemas/program';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';

export type ProgramState = ReturnType<typeof useProgram>;

/** Returns a program's state as of today. `nextDay` is null when it is complete. */
export function useProgram(programId: ProgramId) {
  const today = useToday();
  const programs = useAppData(data => data.programs);
  const progress = getProgramProgress(programs, programId, today);
  const nextDayNumber = getNextDayNumber(progress);
  return {
    dayCount: PROGRAM_DAY_COUNTS[programId],
    doneCount: progress.completedDays.length,
    nextDay:
      nextDayNumber === null ? null : { programId, dayNumber: nextDayNumber },
    isDoneToday: isDoneForToday(progress, today),
    currentStreak: calculateCurrentStreak([progress], today),
    getStatus: (dayNumber: number) => getDayStatus(progress, dayNumber, today),
  };
}
