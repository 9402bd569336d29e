import { calculateCurrentStreak, calculateLongestStreak } from '../streak';

function createHistory(...completedDates: string[]) {
  return { completedDates, longestStreak: 0 };
}

describe('calculateCurrentStreak', () => {
  it('is 0 without a program', () => {
    expect(calculateCurrentStreak([], '2027-01-08')).toBe(0);
  });

  it.each([
    ['after westward travel moves the date back', '2026-12-31', 3],
    ['on the last completed date', '2027-01-01', 3],
    ['on the following date', '2027-01-02', 3],
    ['once a date has been missed', '2027-01-03', 0],
  ])('%s (%s) is %i', (_description, today, expectedStreak) => {
    const history = createHistory('2026-12-30', '2026-12-31', '2027-01-01');

    expect(calculateCurrentStreak([history], today)).toBe(expectedStreak);
  });

  it('continues across programs and counts a shared date once', () => {
    const programs = [
      createHistory('2027-01-06', '2027-01-07'),
      createHistory('2027-01-07', '2027-01-08'),
    ];

    expect(calculateCurrentStreak(programs, '2027-01-08')).toBe(3);
  });

  it('ignores a date completed while the clock was years ahead', () => {
    const history = createHistory('2027-01-07', '2027-01-08', '2031-05-01');

    expect(calculateCurrentStreak([history], '2027-01-08')).toBe(2);
  });
});

describe('calculateLongestStreak', () => {
  it('is 0 without a program', () => {
    expect(calculateLongestStreak([])).toBe(0);
  });

  it('finds the longest sequence across programs', () => {
    const programs = [
      createHistory('2028-02-28', '2028-03-01', '2028-03-05'),
      createHistory('2028-02-29', '2028-03-06'),
    ];

    expect(calculateLongestStreak(programs)).toBe(3);
  });

  it('keeps a stored streak whose dates are missing', () => {
    expect(
      calculateLongestStreak([{ completedDates: [], longestStreak: 9 }]),
    ).toBe(9);
  });
});
