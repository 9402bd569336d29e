import { addDays } from 'date-fns/addDays';
import { createInitialData } from '../../src/domain/appData/initialData';
import { createPlan } from '../../src/domain/intake/plan';
import type { AppData } from '../../src/domain/schemas/appData';
import type { Entitlement } from '../../src/domain/schemas/entitlement';
import type { Intake } from '../../src/domain/schemas/intake';
import { createTunedSound } from '../../src/domain/sound/tuning';
import { createSeededRandom } from '../fakes/createSeededRandom';
import { createHistory } from './createHistory';
import {
  createSubscriberData,
  MATCHED_FREQUENCY_HZ,
} from './createSubscriberData';

export const SCENARIO_NAMES = [
  'firstLaunch',
  'free',
  'premium',
  'lapsed',
  'newSubscriber',
  'oneYearHistory',
  'tenYearHistory',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

/** Has no red flag. Its plan is Tune, Sleep Mode and the focus program. */
export const SAMPLE_INTAKE: Intake = {
  duration: 'from3To12Months',
  character: 'tone',
  side: 'both',
  sleepImpact: 3,
  focusImpact: 2,
  suddenOnset: false,
  hearingLoss: false,
  dizziness: false,
};

export function createScenarioData(scenario: ScenarioName, now: Date): AppData {
  switch (scenario) {
    case 'firstLaunch':
      return createInitialData(now, createSeededRandom(0));
    case 'free':
      return createFreeData(now);
    case 'newSubscriber':
      return {
        ...createFreeData(now),
        entitlement: createEntitlement(now, 365),
      };
    case 'premium':
      return createPremiumData(now);
    case 'lapsed':
      return {
        ...createPremiumData(now),
        entitlement: createEntitlement(now, -10),
      };
    case 'oneYearHistory':
      return {
        ...createPremiumData(now),
        ...createHistory({ now, dayCount: 365 }),
      };
    case 'tenYearHistory':
      return {
        ...createPremiumData(now),
        ...createHistory({ now, dayCount: 3650 }),
      };
  }
}

/** The intake is done, and nothing else. */
function createFreeData(now: Date): AppData {
  const data = createScenarioData('firstLaunch', now);
  return {
    ...data,
    profile: { ...data.profile, intake: SAMPLE_INTAKE },
    plan: createPlan(SAMPLE_INTAKE),
  };
}

function createPremiumData(now: Date): AppData {
  const data = createFreeData(now);
  const profile = {
    ...data.profile,
    matchedFreqHz: MATCHED_FREQUENCY_HZ,
    matchedLevel: 0.2,
  };
  const editorSelection = {
    sound: createTunedSound('notched', profile),
    presetId: null,
    timerMin: 30,
  };
  return {
    ...data,
    ...createSubscriberData(now),
    profile,
    plan: data.plan.map(step => ({ ...step, done: true })),
    settings: { ...data.settings, editorSelection },
    entitlement: createEntitlement(now, 335),
  };
}

function createEntitlement(now: Date, remainingDayCount: number): Entitlement {
  return {
    premium: remainingDayCount > 0,
    expiresAt: addDays(now, remainingDayCount).toISOString(),
    isExpiryEstimated: false,
    productId: 'sotto.premium.annual',
    lastCheckedAt: now.toISOString(),
    hasSubscribed: true,
  };
}
