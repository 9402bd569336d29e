import { SAMPLE_INTAKE } from '../../../dev/scenarios/createScenarioData';
import { createProgramProgress } from '../../../dev/testing/createProgramProgress';
import { createTestContext } from '../../../dev/testing/createTestContext';
import type { AppData } from '../../domain/schemas/appData';
import { completeIntake, setPlanStepSkipped } from '../intakeActions';

describe('completeIntake on a retake', () => {
  function retakeIntake() {
    const context = createTestContext({
      scenario: 'premium',
      data: { journal: [] },
    });
    completeIntake(context, {
      ...SAMPLE_INTAKE,
      sleepImpact: 0,
      focusImpact: 0,
    });
    return context.store.getState();
  }

  it('rebuilds the plan and keeps finished steps done', () => {
    expect(retakeIntake().plan).toMatchObject([
      { kind: 'tune', done: true },
      { kind: 'journal', done: false },
    ]);
  });

  it('keeps the matched pitch', () => {
    expect(retakeIntake().profile.matchedFreqHz).toBe(6000);
  });
});

describe('completeIntake', () => {
  const LOW_IMPACT_INTAKE = {
    ...SAMPLE_INTAKE,
    sleepImpact: 0,
    focusImpact: 0,
  };
  const FOUR_STEP_INTAKE = {
    ...SAMPLE_INTAKE,
    duration: 'overOneYear',
  } as const;

  function getDoneKinds(data: Partial<AppData>) {
    const context = createTestContext({ data: { ...data, plan: [] } });
    completeIntake(context, FOUR_STEP_INTAKE);
    const { plan } = context.store.getState();
    return plan.filter(step => step.done).map(step => step.kind);
  }

  function createCbtRecord(exerciseId: string) {
    return {
      id: 'record',
      exerciseId,
      answers: [],
      createdAt: '2026-12-01T10:00:00.000Z',
    };
  }

  it('records when the intake was completed', () => {
    const context = createTestContext({ scenario: 'firstLaunch' });
    context.services.clock.setNow('2027-02-03T04:05:00.000Z');

    completeIntake(context, SAMPLE_INTAKE);

    expect(context.store.getState().profile.intakeCompletedAt).toBe(
      '2027-02-03T04:05:00.000Z',
    );
  });

  it('remembers finished steps that an earlier retake left out', () => {
    const context = createTestContext({ scenario: 'premium' });
    completeIntake(context, LOW_IMPACT_INTAKE);

    completeIntake(context, SAMPLE_INTAKE);

    expect(context.store.getState().plan).toMatchObject([
      { kind: 'tune', done: true },
      { kind: 'sleep', done: true },
      { kind: 'program', done: true },
    ]);
  });

  it('keeps a skipped step skipped', () => {
    const context = createTestContext();
    setPlanStepSkipped(context, 'program', true);

    completeIntake(context, SAMPLE_INTAKE);

    expect(context.store.getState().plan.at(-1)).toMatchObject({
      kind: 'program',
      isSkipped: true,
    });
  });

  it('counts a program and an exercise done before the plan listed them', () => {
    expect(
      getDoneKinds({
        programs: [createProgramProgress('focus', ['2026-12-01'])],
        cbt: [createCbtRecord('thoughtRecord')],
      }),
    ).toEqual(['program', 'cbt']);
  });

  it('does not count another program or another exercise', () => {
    expect(
      getDoneKinds({
        programs: [createProgramProgress('sleepReset', ['2026-12-01'])],
        cbt: [createCbtRecord('reframing')],
      }),
    ).toEqual([]);
  });
});
