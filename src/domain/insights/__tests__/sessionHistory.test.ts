import { createTestSession } from '../../../../dev/testing/historyFixtures';
import { listHistoryItems } from '../sessionHistory';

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

  it('lists a date once when westward travel repeats it', () => {
    const items = listHistoryItems([
      createTestSession('2027-01-03T10:00:00Z', { date: '2027-01-03' }),
      createTestSession('2027-01-03T16:00:00Z', { date: '2027-01-04' }),
      createTestSession('2027-01-04T06:00:00Z', { date: '2027-01-03' }),
    ]);

    expect(items.filter(({ type }) => type === 'day')).toHaveLength(2);
  });
});
