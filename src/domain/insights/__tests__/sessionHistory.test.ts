import { createTestSession } from '../../../../dev/testing/historyFixtures';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { getStartTimeOfDay, listHistoryItems } from '../sessionHistory';

describe('listHistoryItems', () => {
  it('lists each day’s total before its sessions, newest first', () => {
    const first = createTestSession('2027-01-04T08:00:00Z');
    const second = createTestSession('2027-01-04T21:00:00Z');
    const third = createTestSession('2027-01-06T08:00:00Z');

    expect(listHistoryItems([first, second, third])).toEqual([
      { type: 'day', date: '2027-01-06', durationSec: 600 },
      { type: 'session', session: third },
      { type: 'day', date: '2027-01-04', durationSec: 1200 },
      { type: 'session', session: second },
      { type: 'session', session: first },
    ]);
  });

  it('leaves test tones out of the day’s total', () => {
    const session = createTestSession('2027-01-04T08:00:00Z', { mode: 'tune' });

    expect(listHistoryItems([session])[0]).toMatchObject({ durationSec: 0 });
  });

  it('lists a date once when westward travel repeats it', () => {
    const items = listHistoryItems([
      createTestSession('2027-01-03T10:00:00Z', { date: '2027-01-03' }),
      createTestSession('2027-01-03T16:00:00Z', { date: '2027-01-04' }),
      createTestSession('2027-01-04T06:00:00Z', { date: '2027-01-03' }),
    ]);

    expect(items.filter(({ type }) => type === 'day')).toHaveLength(2);
  });
});

describe('getStartTimeOfDay', () => {
  beforeEach(() => setTimeZone('Pacific/Honolulu'));

  it('keeps the time of the place where the session began', () => {
    const session = createTestSession('2027-01-04T22:00:00Z', {
      utcOffsetMin: 60,
    });

    expect(getStartTimeOfDay(session).getHours()).toBe(23);
  });

  it('uses the current time zone for a session from format 1', () => {
    const session = createTestSession('2027-01-04T22:00:00Z');

    expect(getStartTimeOfDay(session).getHours()).toBe(12);
  });
});
