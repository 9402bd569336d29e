import { SAMPLE_INTAKE } from '../../../dev/scenarios/createScenarioData';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { createPlan } from '../../domain/intake/plan';
import {
  deleteExerciseRecord,
  saveExerciseDraft,
  saveExerciseRecord,
} from '../exerciseActions';

let context: ReturnType<typeof createTestContext>;

beforeEach(() => {
  const plan = createPlan({ ...SAMPLE_INTAKE, duration: 'overOneYear' });
  context = createTestContext({ scenario: 'newSubscriber', data: { plan } });
});

describe('saveExerciseDraft', () => {
  it('removes a draft whose answers are all blank', () => {
    saveExerciseDraft(context, 'reframing', ['It is too loud', '']);
    saveExerciseDraft(context, 'reframing', [' ', '']);

    expect(context.store.getState().exerciseDrafts).toStrictEqual({});
  });
});

describe('saveExerciseRecord', () => {
  it('stores trimmed answers with the time and date', () => {
    saveExerciseRecord(context, 'reframing', [' It is too loud\n', '']);

    expect(context.store.getState().cbt).toMatchObject([
      {
        exerciseId: 'reframing',
        answers: ['It is too loud', ''],
        createdAt: '2027-01-08T20:00:00.000Z',
        date: '2027-01-08',
      },
    ]);
  });

  it('removes only the draft of the saved exercise', () => {
    saveExerciseDraft(context, 'reframing', ['It is too loud']);
    saveExerciseDraft(context, 'thoughtRecord', ['In bed']);
    saveExerciseRecord(context, 'reframing', ['It is too loud']);

    expect(context.store.getState().exerciseDrafts).toStrictEqual({
      thoughtRecord: ['In bed'],
    });
  });

  it('leaves the plan’s thought record pending after another exercise', () => {
    saveExerciseRecord(context, 'relaxedBreathing', ['']);

    expect(context.store.getState().plan[3]).toMatchObject({
      kind: 'cbt',
      done: false,
    });
  });

  it('marks the plan’s thought record done after a thought record', () => {
    saveExerciseRecord(context, 'thoughtRecord', ['In bed']);

    expect(context.store.getState().plan[3]).toMatchObject({
      kind: 'cbt',
      done: true,
    });
  });

  it('keeps records in time order after the clock is set back', () => {
    const laterRecord = saveExerciseRecord(context, 'reframing', ['Later']);
    context.services.clock.setNow('2027-01-01T00:00Z');
    const earlierRecord = saveExerciseRecord(context, 'reframing', ['Earlier']);

    expect(context.store.getState().cbt).toEqual([earlierRecord, laterRecord]);
  });
});

describe('deleteExerciseRecord', () => {
  it('keeps the other records', () => {
    const firstRecord = saveExerciseRecord(context, 'reframing', ['First']);
    const secondRecord = saveExerciseRecord(context, 'reframing', ['Second']);
    deleteExerciseRecord(context, firstRecord.id);

    expect(context.store.getState().cbt).toEqual([secondRecord]);
  });
});
