import { getDayPeriod, getWakingDate } from '../dayPeriod';

describe('getDayPeriod', () => {
  it.each([
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['12:00', 'afternoon'],
    ['18:00', 'evening'],
  ])('at %s returns %s', (time, expected) => {
    expect(getDayPeriod(new Date(`2026-03-01T${time}`))).toBe(expected);
  });
});

describe('getWakingDate', () => {
  it.each(['00:00', '03:59'])('returns yesterday at %s', time => {
    expect(getWakingDate(new Date(`2026-03-01T${time}`))).toBe('2026-02-28');
  });

  it.each(['04:00', '23:59'])('returns today at %s', time => {
    expect(getWakingDate(new Date(`2026-03-01T${time}`))).toBe('2026-03-01');
  });
});
