import { createTestContext } from '../../../dev/testing/createTestContext';
import { setTimeZone } from '../../../dev/testing/setTimeZone';
import { EMPTY_FLARE_UP_PLAN } from '../../domain/programs/flareUpPlan';
import {
  completeProgramDay,
  restartProgram,
  saveFlareUpPlan,
  saveLessonAnswer,
} from '../programActions';

let context: ReturnType<typeof createTestContext>;

beforeEach(() => {
  context = createTestContext({ scenario: 'newSubscriber' });
});

function completeFocusDay(dayNumber: number, dateTime: string) {
  context.services.clock.setNow(dateTime);
  completeProgramDay(context, { programId: 'focus', dayNumber });
}

function getProgress() {
  return context.store.getState().programs[0];
}

describe('completeProgramDay', () => {
  it('starts the program with its first day', () => {
    completeFocusDay(1, '2027-01-08T20:00Z');

    expect(getProgress()).toEqual({
      programId: 'focus',
      startedAt: '2027-01-08',
      completedDays: [1],
      completedDates: ['2027-01-08'],
      currentStreak: 1,
      longestStreak: 1,
    });
  });

  it('moves the start of a restarted program back to an earlier date', () => {
    context.services.clock.setNow('2027-01-09T00:30Z');
    restartProgram(context, 'focus');
    completeProgramDay(
      context,
      { programId: 'focus', dayNumber: 1 },
      '2027-01-08',
    );

    expect(getProgress()?.startedAt).toBe('2027-01-08');
  });

  it('ignores a day out of order', () => {
    completeFocusDay(2, '2027-01-08T20:00Z');

    expect(getProgress()).toBeUndefined();
  });

  it.each([
    ['focus', true],
    ['habituation', false],
  ] as const)('for %s sets the plan step’s done to %s', (programId, done) => {
    completeProgramDay(context, { programId, dayNumber: 1 });

    expect(context.store.getState().plan[2]).toMatchObject({
      kind: 'program',
      done,
    });
  });
});

describe('streaks in New York', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it.each([
    ['midnight', '2027-01-08T23:59:59-05:00', '2027-01-09T00:00-05:00'],
    ['the start of DST', '2027-03-14T00:00-05:00', '2027-03-15T00:00-04:00'],
    ['the end of DST', '2027-11-07T00:00-04:00', '2027-11-08T23:59-05:00'],
  ])('continues across %s', (_boundary, firstTime, secondTime) => {
    completeFocusDay(1, firstTime);
    completeFocusDay(2, secondTime);

    expect(getProgress()?.currentStreak).toBe(2);
  });

  it.each([
    [
      'a date that spans UTC midnight',
      '2027-01-08T09:00-05:00',
      '2027-01-08T23:59:59-05:00',
    ],
    ['a 25-hour date', '2027-11-07T00:00-04:00', '2027-11-07T23:59-05:00'],
  ])('allows one day on %s', (_description, firstTime, secondTime) => {
    completeFocusDay(1, firstTime);
    completeFocusDay(2, secondTime);

    expect(getProgress()?.completedDays).toEqual([1]);
  });

  it('resets when a 23-hour date is missed', () => {
    completeFocusDay(1, '2027-03-13T23:59-05:00');
    completeFocusDay(2, '2027-03-15T00:00-04:00');

    expect(getProgress()).toMatchObject({
      completedDays: [1, 2],
      currentStreak: 1,
    });
  });
});

describe('after a change of time zone', () => {
  beforeEach(() => {
    setTimeZone('Asia/Tokyo');
    completeFocusDay(1, '2027-01-08T08:00+09:00');
    completeFocusDay(2, '2027-01-09T08:00+09:00');
  });

  it('does not count a repeated date twice', () => {
    setTimeZone('America/Los_Angeles');
    completeFocusDay(3, '2027-01-09T20:00-08:00');

    expect(getProgress()?.completedDays).toEqual([1, 2]);
  });

  it.each([
    ['America/Los_Angeles', '2027-01-10T20:00-08:00'],
    ['Pacific/Auckland', '2027-01-10T00:30+13:00'],
  ])('continues on the next date in %s', (timeZone, dateTime) => {
    setTimeZone(timeZone);
    completeFocusDay(3, dateTime);

    expect(getProgress()?.currentStreak).toBe(3);
  });
});

describe('restartProgram', () => {
  beforeEach(() => {
    completeFocusDay(1, '2027-01-07T20:00Z');
    completeFocusDay(2, '2027-01-08T20:00Z');
    restartProgram(context, 'focus');
  });

  it('continues the streak from day 1', () => {
    completeFocusDay(1, '2027-01-09T20:00Z');

    expect(getProgress()).toMatchObject({
      completedDays: [1],
      currentStreak: 3,
    });
  });

  it('does not allow a second day on the same date', () => {
    completeFocusDay(1, '2027-01-08T21:00Z');

    expect(getProgress()?.completedDays).toEqual([]);
  });
});

describe('saveLessonAnswer', () => {
  beforeEach(() => saveLessonAnswer(context, 'focusBaseline', 'Mornings'));

  it('replaces the answer of the same lesson only', () => {
    saveLessonAnswer(context, 'conversation', 'A quieter table');
    saveLessonAnswer(context, 'focusBaseline', 'Evenings ');

    expect(context.store.getState().lessonAnswers).toMatchObject([
      { lessonId: 'conversation', answer: 'A quieter table' },
      { lessonId: 'focusBaseline', answer: 'Evenings' },
    ]);
  });

  it('removes a blank answer', () => {
    saveLessonAnswer(context, 'focusBaseline', ' ');

    expect(context.store.getState().lessonAnswers).toEqual([]);
  });

  it('keeps the answer when its program restarts', () => {
    restartProgram(context, 'focus');

    expect(context.store.getState().lessonAnswers).toMatchObject([
      { answer: 'Mornings' },
    ]);
  });
});

describe('saveFlareUpPlan', () => {
  it('stores a plan that has only a sound', () => {
    saveFlareUpPlan(context, { ...EMPTY_FLARE_UP_PLAN, soundKey: 'brown' });

    expect(context.store.getState().flareUpPlan?.soundKey).toBe('brown');
  });

  it('removes a plan whose last part is erased', () => {
    saveFlareUpPlan(context, { ...EMPTY_FLARE_UP_PLAN, person: 'Sam' });
    saveFlareUpPlan(context, { ...EMPTY_FLARE_UP_PLAN, person: ' ' });

    expect(context.store.getState().flareUpPlan).toBeNull();
  });
});
