import { secondsInMinute } from 'date-fns/constants';
import { getTotalDurationSec, type PacerStep } from './pacer';

export const RELAXATION_DURATIONS_MIN = { short: 3, long: 10 };
export type RelaxationLength = keyof typeof RELAXATION_DURATIONS_MIN;

/** Omits the jaw and the neck, since tensing them can change tinnitus. */
const MUSCLE_GROUP_IDS = [
  'hands',
  'arms',
  'forehead',
  'cheeks',
  'shoulders',
  'back',
  'stomach',
  'thighs',
  'feet',
] as const;
type MuscleGroupId = (typeof MUSCLE_GROUP_IDS)[number];

const GROUP_SEQUENCES: Record<RelaxationLength, MuscleGroupId[]> = {
  short: ['hands', 'forehead', 'shoulders', 'stomach', 'feet'],
  long: MUSCLE_GROUP_IDS.flatMap(groupId => [groupId, groupId]),
};

/** `prepare` is the time to read the caption. */
const GROUP_STEPS = [
  { phase: 'prepare', durationSec: 7 },
  { phase: 'tense', durationSec: 5 },
  { phase: 'release', durationSec: 18 },
] as const;
const SETTLE_DURATION_SEC = 10;

export type RelaxationStep = PacerStep &
  (
    | { phase: 'rest'; cueId: 'settle' | 'ending' }
    | { phase: 'prepare' | 'tense' | 'release'; groupId: MuscleGroupId }
  );

/** The final rest takes whatever remains of the duration. */
export function createRelaxationSteps(
  length: RelaxationLength,
): RelaxationStep[] {
  const steps: RelaxationStep[] = [
    { phase: 'rest', cueId: 'settle', durationSec: SETTLE_DURATION_SEC },
    ...GROUP_SEQUENCES[length].flatMap(groupId =>
      GROUP_STEPS.map(step => ({ ...step, groupId })),
    ),
  ];
  const durationSec =
    RELAXATION_DURATIONS_MIN[length] * secondsInMinute -
    getTotalDurationSec(steps);
  return [...steps, { phase: 'rest', cueId: 'ending', durationSec }];
}
