import { createProgramProgress } from '../../../../dev/testing/createProgramProgress';
import {
  canCountForYesterday,
  getDayStatus,
  getSuggestedProgramDay,
  sortProgramIds,
} from '../program';

const FOCUS = createProgramProgress('focus', ['2027-01-06', '2027-01-07']);
const HABITUATION = createProgramProgress('habituation', ['2027-01-02']);
const FINISHED_SLEEP_RESET = {
  ...createProgramProgress('sleepReset', ['2027-01-07']),
  completedDays: [1, 2, 3, 4, 5, 6, 7],
};

describe('getDayStatus', () => {
  it.each([
    [2, '2027-01-08', 'done'],
    [3, '2027-01-07', 'tomorrow'],
    [3, '2027-01-08', 'available'],
    [3, '2027-03-01', 'available'],
    [4, '2027-01-08', 'upcoming'],
  ])('day %i on %s is %s', (dayNumber, today, expectedStatus) => {
    expect(getDayStatus(FOCUS, dayNumber, today)).toBe(expectedStatus);
  });
});

describe('canCountForYesterday', () => {
  it('is true before 04:00 when yesterday has no completed day', () => {
    expect(canCountForYesterday(FOCUS, new Date('2027-01-09T03:59'))).toBe(
      true,
    );
  });

  it('is false from 04:00', () => {
    expect(canCountForYesterday(FOCUS, new Date('2027-01-09T04:00'))).toBe(
      false,
    );
  });

  it('is false when yesterday has a completed day', () => {
    expect(canCountForYesterday(FOCUS, new Date('2027-01-08T00:30'))).toBe(
      false,
    );
  });
});

describe('getSuggestedProgramDay', () => {
  it('returns the next day of the most recently used program', () => {
    expect(getSuggestedProgramDay([HABITUATION, FOCUS], '2027-01-08')).toEqual({
      programId: 'focus',
      dayNumber: 3,
    });
  });

  it('returns another active program when the latest is done for today', () => {
    expect(getSuggestedProgramDay([HABITUATION, FOCUS], '2027-01-07')).toEqual({
      programId: 'habituation',
      dayNumber: 2,
    });
  });

  it.each([
    ['no program is started', [], '2027-01-08'],
    ['the program is done for today', [FOCUS], '2027-01-07'],
    ['the program is complete', [FINISHED_SLEEP_RESET], '2027-01-08'],
  ])('returns null when %s', (_description, programs, today) => {
    expect(getSuggestedProgramDay(programs, today)).toBeNull();
  });
});

describe('sortProgramIds', () => {
  it('lists active programs first', () => {
    expect(sortProgramIds([FINISHED_SLEEP_RESET, FOCUS])).toEqual([
      'focus',
      'sleepReset',
      'habituation',
    ]);
  });
});
