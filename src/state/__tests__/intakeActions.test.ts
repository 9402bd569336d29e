import { SAMPLE_INTAKE } from '../../../dev/scenarios/createScenarioData';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { completeIntake } from '../intakeActions';

describe('completeIntake on a retake', () => {
  function retakeIntake() {
    const context = createTestContext({ scenario: 'premium' });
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
