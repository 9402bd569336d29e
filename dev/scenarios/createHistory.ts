import { addSeconds } from 'date-fns/addSeconds';
import type { AppData } from '../../src/domain/schemas/appData';
import {
  type JournalEntry,
  MAX_RATING,
} from '../../src/domain/schemas/journal';
import type { Session } from '../../src/domain/schemas/session';
import {
  addLocalDays,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../src/utils/localDate';
import { clamp, createRange } from '../../src/utils/math';
import type { RandomSource } from '../../src/utils/random';
import { createSeededRandom } from '../fakes/createSeededRandom';

/** Ten years give 15,000 sessions. */
const SESSIONS_PER_DAY = 15_000 / 3650;

const DAILY_SESSIONS = [
  { startHour: 8, mode: 'sounds', noiseType: 'notched', maxDurationMin: 30 },
  { startHour: 13, mode: 'quickRelief', noiseType: 'pink', maxDurationMin: 10 },
  { startHour: 16, mode: 'sounds', noiseType: 'brown', maxDurationMin: 25 },
  { startHour: 21, mode: 'sleep', noiseType: 'pink', maxDurationMin: 60 },
  { startHour: 22.5, mode: 'music', noiseType: null, maxDurationMin: 20 },
] as const;

const NOTES = [
  'Barely noticed it on my walk.',
  '',
  'Louder after a long day. Rain helped.',
  '',
  'Slept through the night.',
];

/** The days with this note are tagged and rated worse, which gives Insights a pattern. */
const LOUD_DAY_INDEX = 2;

interface HistoryOptions {
  now: Date;
  dayCount: number;
}

/** Creates listening sessions and one journal entry for each of the `dayCount` days before today. */
export function createHistory({
  now,
  dayCount,
}: HistoryOptions): Pick<AppData, 'sessions' | 'journal'> {
  const random = createSeededRandom(dayCount);
  const dates = createRange(dayCount).map(index =>
    addLocalDays(toLocalDate(now), index - dayCount),
  );
  return {
    sessions: dates.flatMap((date, index) =>
      createSessions(date, index, random),
    ),
    journal: dates.map((date, index) => ({
      ...createJournalEntry(
        date,
        index / dayCount,
        index % NOTES.length === LOUD_DAY_INDEX,
        random,
      ),
      note: NOTES[index % NOTES.length] ?? '',
    })),
  };
}

function createSessions(
  date: LocalDate,
  dayIndex: number,
  random: RandomSource,
): Session[] {
  const sessionCount =
    Math.round((dayIndex + 1) * SESSIONS_PER_DAY) -
    Math.round(dayIndex * SESSIONS_PER_DAY);
  return DAILY_SESSIONS.slice(0, sessionCount).map(
    ({ startHour, mode, noiseType, maxDurationMin }) => {
      const startTime = addSeconds(
        parseLocalDate(date),
        startHour * 3600 + Math.floor(random() * 1200),
      );
      const durationSec = Math.round(
        maxDurationMin * 60 * (0.2 + 0.8 * random()),
      );
      return {
        id: `session-${date}-${startHour}`,
        startedAt: startTime.toISOString(),
        endedAt: addSeconds(startTime, durationSec).toISOString(),
        date,
        mode,
        presetId: null,
        noiseType,
        ...(mode === 'sleep' && { ambience: 'rain' }),
        durationSec,
      };
    },
  );
}

/** The ratings improve as `progress` goes from 0 to 1. */
function createJournalEntry(
  date: LocalDate,
  progress: number,
  isLoudDay: boolean,
  random: RandomSource,
): Omit<JournalEntry, 'note'> {
  const createRating = (firstRating: number, lastRating: number) =>
    clamp(
      Math.round(
        firstRating + (lastRating - firstRating) * progress + 2 * random() - 1,
      ),
      0,
      MAX_RATING,
    );
  return {
    id: `entry-${date}`,
    date,
    loudness: createRating(7, 6),
    distress: isLoudDay ? createRating(9, 6) : createRating(6.5, 2),
    sleep: createRating(4, 7),
    stress: createRating(6, 4),
    mood: createRating(4, 7),
    tags: isLoudDay ? ['loudPlace'] : [],
    customTags: [],
    updatedAt: addSeconds(parseLocalDate(date), 20 * 3600).toISOString(),
  };
}
