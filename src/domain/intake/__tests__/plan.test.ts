import { SAMPLE_INTAKE } from '../../../../dev/scenarios/createScenarioData';
import { createProgramProgress } from '../../../../dev/testing/createProgramProgress';
import { getDayNumbers } from '../../programs/program';
import type { ProgramId } from '../../schemas/program';
import { createPlan, getFollowUpProgramId, markPlanStepDone } from '../plan';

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

describe('markPlanStepDone', () => {
  const plan = createPlan({ ...SAMPLE_INTAKE, duration: 'overOneYear' });

  it('marks the step whose target was done', () => {
    const doneSteps = markPlanStepDone(plan, 'cbt', 'thoughtRecord').filter(
      step => step.done,
    );

    expect(doneSteps).toMatchObject([{ kind: 'cbt' }]);
  });

  it('ignores another target of the same kind', () => {
    expect(markPlanStepDone(plan, 'cbt', 'reframing')).toBe(plan);
  });
});

describe('getFollowUpProgramId', () => {
  function createFinishedProgress(programId: ProgramId) {
    return {
      ...createProgramProgress(programId, ['2026-12-01']),
      completedDays: getDayNumbers(programId),
    };
  }

  it.each([
    [1, 'habituation'],
    [2, 'sleepReset'],
  ])('maps sleepImpact %i to %s', (sleepImpact, expectedId) => {
    expect(getFollowUpProgramId({ ...SAMPLE_INTAKE, sleepImpact }, [])).toBe(
      expectedId,
    );
  });

  it('suggests no second program while Sleep reset is in progress', () => {
    const programs = [createProgramProgress('sleepReset', ['2026-12-01'])];

    expect(getFollowUpProgramId(SAMPLE_INTAKE, programs)).toBeNull();
  });

  it('suggests Habituation after Sleep reset', () => {
    const programs = [createFinishedProgress('sleepReset')];

    expect(getFollowUpProgramId(SAMPLE_INTAKE, programs)).toBe('habituation');
  });

  it('suggests nothing after both', () => {
    const programs = [
      createFinishedProgress('sleepReset'),
      createFinishedProgress('habituation'),
    ];

    expect(getFollowUpProgramId(SAMPLE_INTAKE, programs)).toBeNull();
  });
});
