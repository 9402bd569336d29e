import type { DateRange } from '../../utils/dateRange';
import type { LocalDate } from '../../utils/localDate';
import { calculateMean } from '../../utils/math';
import { getEntriesInRange } from '../journal/journal';
import type { JournalEntry, JournalTag } from '../schemas/journal';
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

/** An entry from before a tag's first use says nothing about it: the tag may not have existed. */
function listTagRules<Tag extends string>(
  journal: readonly JournalEntry[],
  getTags: (entry: JournalEntry) => Tag[],
  createFactor: (tag: Tag) => Factor,
): FactorRule[] {
  const firstDates = new Map<Tag, LocalDate>();
  for (const entry of journal) {
    for (const tag of getTags(entry)) {
      firstDates.set(tag, firstDates.get(tag) ?? entry.date);
    }
  }
  return [...firstDates].map(([tag, firstDate]) => ({
    factor: createFactor(tag),
    isPresent: entry =>
      entry.date < firstDate ? null : getTags(entry).includes(tag),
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
    ...listTagRules(
      journal,
      entry => entry.tags,
      tag => ({ kind: 'tag', tag }),
    ),
    ...listTagRules(
      journal,
      entry => entry.customTags,
      name => ({ kind: 'customTag', name }),
    ),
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
