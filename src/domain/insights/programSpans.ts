import { type DateRange, isDateInRange } from '../../utils/dateRange';
import { countDaysBetween } from '../../utils/localDate';
import type { ProgramId, ProgramProgress } from '../schemas/program';

/** A longer gap between two completed days ends a span. */
const MAX_GAP_DAYS = 7;

/** Days on which the user followed a program, counted from the start of a range. Both ends are included. */
export interface ProgramSpan {
  programId: ProgramId;
  startDayIndex: number;
  endDayIndex: number;
}

export function listProgramSpans(
  programs: readonly Pick<ProgramProgress, 'programId' | 'completedDates'>[],
  range: DateRange,
): ProgramSpan[] {
  return programs.flatMap(({ programId, completedDates }) => {
    const spans: ProgramSpan[] = [];
    const dayIndices = completedDates
      .filter(date => isDateInRange(date, range))
      .map(date => countDaysBetween(range.startDate, date));
    for (const dayIndex of dayIndices) {
      const lastSpan = spans.at(-1);
      if (lastSpan && dayIndex - lastSpan.endDayIndex <= MAX_GAP_DAYS) {
        lastSpan.endDayIndex = dayIndex;
      } else {
        spans.push({
          programId,
          startDayIndex: dayIndex,
          endDayIndex: dayIndex,
        });
      }
    }
    return spans;
  });
}
