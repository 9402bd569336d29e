import { SAMPLE_INTAKE } from '../../../../dev/scenarios/createScenarioData';
import { createPlan } from '../plan';

describe('createPlan', () => {
  it.each([
    ['from3To12Months', 1, 1, ['tune', 'journal']],
    ['from3To12Months', 2, 1, ['tune', 'sleep']],
    ['from3To12Months', 1, 2, ['tune', 'program']],
    ['from3To12Months', 4, 4, ['tune', 'sleep', 'program']],
    ['overOneYear', 2, 2, ['tune', 'sleep', 'program']],
    ['overOneYear', 0, 3, ['tune', 'program', 'cbt']],
    ['overOneYear', 3, 2, ['tune', 'sleep', 'program', 'cbt']],
  ] as const)(
    'maps duration %s, sleepImpact %i and focusImpact %i to %j',
    (duration, sleepImpact, focusImpact, expectedKinds) => {
      const plan = createPlan({
        ...SAMPLE_INTAKE,
        duration,
        sleepImpact,
        focusImpact,
      });

      expect(plan.map(step => step.kind)).toEqual(expectedKinds);
    },
  );
});
