import { type DateRange, getTrailingRange } from '../../utils/dateRange';
import type { LocalDate } from '../../utils/localDate';
import { getRecordDate } from '../exercises/exercise';
import { getEntriesInRange } from '../journal/journal';
import type { UserData } from '../schemas/appData';
import type { JournalEntry } from '../schemas/journal';
import type { Session } from '../schemas/session';
import {
  getListeningSessions,
  getMostUsedSound,
  type SoundKind,
} from './listening';
import { findPatterns, type Pattern } from './patterns';

export const PERIODS = ['last30Days', 'last90Days', 'lastYear', 'all'] as const;
export type Period = (typeof PERIODS)[number];
export const DEFAULT_PERIOD: Period = 'last30Days';

const DAY_COUNTS = { last30Days: 30, last90Days: 90, lastYear: 365 };

type History = Pick<UserData, 'journal' | 'sessions' | 'programs' | 'cbt'>;

export interface PeriodSummary {
  range: DateRange;
  entries: JournalEntry[];
  /** Without test tones. */
  sessions: Session[];
  mostUsedSound: SoundKind | null;
  patterns: Pattern[];
}

/** Starts at the first record, and covers at least 30 days. */
function getFullRange(
  { journal, sessions, programs, cbt }: History,
  today: LocalDate,
): DateRange {
  const [startDate = today] = [
    getTrailingRange(today, DAY_COUNTS.last30Days).startDate,
    journal[0]?.date,
    sessions[0]?.date,
    cbt[0] && getRecordDate(cbt[0]),
    ...programs.map(({ completedDates }) => completedDates[0]),
  ]
    .filter(date => date !== undefined)
    .sort();
  return { startDate, endDate: today };
}

/** The one source of the figures in Insights and in the report. */
export function summarizePeriod(
  history: History,
  period: Period,
  today: LocalDate,
): PeriodSummary {
  const range =
    period === 'all'
      ? getFullRange(history, today)
      : getTrailingRange(today, DAY_COUNTS[period]);
  const sessions = getListeningSessions(history.sessions, range);
  return {
    range,
    entries: getEntriesInRange(history.journal, range),
    sessions,
    mostUsedSound: getMostUsedSound(sessions),
    patterns: findPatterns(history.journal, sessions, range),
  };
}
