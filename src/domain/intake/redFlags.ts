import type { Intake } from '../schemas/intake';

const RED_FLAGS = [
  'oneSided',
  'suddenOnset',
  'hearingLoss',
  'dizziness',
  'pulsing',
  'recentOnset',
] as const;
export type RedFlag = (typeof RED_FLAGS)[number];

/** The two levels of urgent care in NICE guideline NG155. */
export type UrgencyTier = 'today' | 'emergency';

/** Returns the answers that a doctor should hear about. */
export function getRedFlags(intake: Intake): RedFlag[] {
  const isPresent: Record<RedFlag, boolean> = {
    oneSided: intake.side === 'left' || intake.side === 'right',
    suddenOnset: intake.suddenOnset,
    hearingLoss: intake.hearingLoss,
    dizziness: intake.dizziness,
    pulsing: intake.character === 'pulsing',
    recentOnset: intake.duration === 'under3Months',
  };
  return RED_FLAGS.filter(flag => isPresent[flag]);
}

/** Returns the tiers that the answers point to, most urgent first. */
export function getIndicatedTiers({
  suddenOnset,
  hearingLoss,
  dizziness,
  character,
}: Intake): UrgencyTier[] {
  const tiers: UrgencyTier[] = [];
  if (suddenOnset && (dizziness || character === 'pulsing')) {
    tiers.push('emergency');
  }
  if (suddenOnset && hearingLoss) {
    tiers.push('today');
  }
  return tiers;
}
