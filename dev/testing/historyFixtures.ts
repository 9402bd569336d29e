import type {
  JournalDraft,
  JournalEntry,
} from '../../src/domain/schemas/journal';
import { type Session, sessionSchema } from '../../src/domain/schemas/session';
import { addLocalDays, type LocalDate } from '../../src/utils/localDate';

export function createTestDraft(
  date: LocalDate,
  fields: Partial<JournalDraft> = {},
): JournalDraft {
  return {
    date,
    loudness: 5,
    distress: 5,
    sleep: 5,
    stress: 5,
    mood: 5,
    tags: [],
    customTags: [],
    note: '',
    ...fields,
  };
}

export function createTestEntry(
  date: LocalDate,
  fields: Partial<JournalDraft> = {},
): JournalEntry {
  return {
    ...createTestDraft(date, fields),
    id: `entry-${date}`,
    updatedAt: `${date}T12:00:00.000Z`,
  };
}

/** Creates an entry per distress rating, on consecutive days that end on `endDate`. */
export function createTestJournal(
  distressRatings: number[],
  endDate: LocalDate,
): JournalEntry[] {
  return distressRatings.map((distress, index) =>
    createTestEntry(addLocalDays(endDate, index + 1 - distressRatings.length), {
      distress,
    }),
  );
}

/** The session's `date` is the local date of `startedAt` in the current time zone. */
export function createTestSession(
  startedAt: string,
  fields: Partial<Session> = {},
): Session {
  return sessionSchema.parse({
    id: `session-${startedAt}`,
    startedAt,
    endedAt: startedAt,
    mode: 'sounds',
    presetId: null,
    noiseType: 'pink',
    durationSec: 600,
    ...fields,
  });
}
