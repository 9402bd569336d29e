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

/** The referral deadlines of NICE guideline NG155, most urgent first. */
export const URGENCY_TIERS = ['emergency', 'today', 'twoWeeks'] as const;
export type UrgencyTier = (typeof URGENCY_TIERS)[number];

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
  duration,
  suddenOnset,
  hearingLoss,
  dizziness,
  character,
}: Intake): UrgencyTier[] {
  const hasSuddenHearingLoss = suddenOnset && hearingLoss;
  const isIndicated: Record<UrgencyTier, boolean> = {
    emergency:
      suddenOnset &&
      (dizziness || character === 'pulsing') &&
      duration !== 'overOneYear',
    // The limit between these two is 30 days, and `under3Months` lies on both sides of it.
    today: hasSuddenHearingLoss && duration === 'under3Months',
    twoWeeks: hasSuddenHearingLoss,
  };
  return URGENCY_TIERS.filter(tier => isIndicated[tier]);
}
