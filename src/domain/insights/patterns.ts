import type { DateRange } from '../../utils/dateRange';
import type { LocalDate } from '../../utils/localDate';
import { calculateMean } from '../../utils/math';
import { getEntriesInRange, hasAnyTag } from '../journal/journal';
import {
  JOURNAL_TAGS,
  type JournalEntry,
  type JournalTag,
} from '../schemas/journal';
import type { Session } from '../schemas/session';
import { hasClearDifference, MIN_GROUP_SIZE } from './compareRatings';

const MAX_PATTERN_COUNT = 3;
/** Divided among the compared factors (Bonferroni). */
const SIGNIFICANCE_LEVEL = 0.03;
const MAX_POOR_SLEEP = 3;
const MIN_HIGH_STRESS = 7;

export type Factor =
  | { kind: 'poorSleep' | 'highStress' | 'listening' }
  | { kind: 'tag'; tag: JournalTag }
  | { kind: 'customTag'; name: string };

export interface DayGroup {
  dayCount: number;
  meanDistress: number;
}

export interface Pattern {
  factor: Factor;
  withFactor: DayGroup;
  withoutFactor: DayGroup;
}

interface FactorRule {
  factor: Factor;
  /** Returns null when `entry` does not say. */
  isPresent(entry: JournalEntry): boolean | null;
}

/** Entries from before the first tag of any kind are left out, since format 1 had no tags. */
function listTagRules(journal: readonly JournalEntry[]): FactorRule[] {
  const firstTaggedEntry = journal.find(hasAnyTag);
  if (!firstTaggedEntry) {
    return [];
  }
  return JOURNAL_TAGS.map(tag => ({
    factor: { kind: 'tag', tag },
    isPresent: ({ date, tags }) =>
      date < firstTaggedEntry.date ? null : tags.includes(tag),
  }));
}

/** Entries from before a tag's first use are left out, since the tag did not exist. */
function listCustomTagRules(journal: readonly JournalEntry[]): FactorRule[] {
  const firstDates = new Map<string, LocalDate>();
  for (const { date, customTags } of journal) {
    for (const name of customTags) {
      firstDates.set(name, firstDates.get(name) ?? date);
    }
  }
  return [...firstDates].map(([name, firstDate]) => ({
    factor: { kind: 'customTag', name },
    isPresent: ({ date, customTags }) =>
      date < firstDate ? null : customTags.includes(name),
  }));
}

function listFactorRules(
  journal: readonly JournalEntry[],
  sessions: readonly Session[],
): FactorRule[] {
  const listeningDates = new Set(sessions.map(({ date }) => date));
  return [
    {
      factor: { kind: 'poorSleep' },
      isPresent: ({ sleep }) =>
        sleep === null ? null : sleep <= MAX_POOR_SLEEP,
    },
    {
      factor: { kind: 'highStress' },
      isPresent: ({ stress }) =>
        stress === null ? null : stress >= MIN_HIGH_STRESS,
    },
    {
      factor: { kind: 'listening' },
      isPresent: ({ date }) => listeningDates.has(date),
    },
    ...listTagRules(journal),
    ...listCustomTagRules(journal),
  ];
}

function splitDistress(
  entries: readonly JournalEntry[],
  { factor, isPresent }: FactorRule,
) {
  const ratingsWith: number[] = [];
  const ratingsWithout: number[] = [];
  for (const entry of entries) {
    const hasFactor = isPresent(entry);
    if (entry.distress !== null && hasFactor !== null) {
      (hasFactor ? ratingsWith : ratingsWithout).push(entry.distress);
    }
  }
  return { factor, ratingsWith, ratingsWithout };
}

function summarizeGroup(ratings: readonly number[]): DayGroup {
  return { dayCount: ratings.length, meanDistress: calculateMean(ratings) };
}

/** Positive when distress is higher on the days with the factor. */
export function getDistressDifference(pattern: Pattern): number {
  return pattern.withFactor.meanDistress - pattern.withoutFactor.meanDistress;
}

/** Finds the factors with which distress clearly differs in `range`, largest difference first. */
export function findPatterns(
  journal: readonly JournalEntry[],
  listeningSessions: readonly Session[],
  range: DateRange,
): Pattern[] {
  const entries = getEntriesInRange(journal, range);
  const comparisons = listFactorRules(journal, listeningSessions)
    .map(rule => splitDistress(entries, rule))
    .filter(
      ({ ratingsWith, ratingsWithout }) =>
        Math.min(ratingsWith.length, ratingsWithout.length) >= MIN_GROUP_SIZE,
    );
  const significanceLevel = SIGNIFICANCE_LEVEL / comparisons.length;
  return comparisons
    .filter(({ ratingsWith, ratingsWithout }) =>
      hasClearDifference(ratingsWith, ratingsWithout, significanceLevel),
    )
    .map(({ factor, ratingsWith, ratingsWithout }) => ({
      factor,
      withFactor: summarizeGroup(ratingsWith),
      withoutFactor: summarizeGroup(ratingsWithout),
    }))
    .sort(
      (first, second) =>
        Math.abs(getDistressDifference(second)) -
        Math.abs(getDistressDifference(first)),
    )
    .slice(0, MAX_PATTERN_COUNT);
}
