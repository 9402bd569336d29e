import { createTestSession } from '../../../../dev/testing/historyFixtures';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { getWeekRange } from '../../../utils/dateRange';
import {
  calculateDailyListening,
  calculateWeeklyListeningSec,
  getMostUsedSound,
} from '../listening';

describe('calculateWeeklyListeningSec', () => {
  it('is 0 without sessions', () => {
    expect(calculateWeeklyListeningSec([], '2027-01-08')).toBe(0);
  });

  it.each([
    ['in UTC', 'UTC', '2027-01-03', '2027-01-04', 'Z'],
    [
      'far east of UTC',
      'Pacific/Kiritimati',
      '2027-01-03',
      '2027-01-04',
      '+14:00',
    ],
    [
      'far west of UTC',
      'Pacific/Pago_Pago',
      '2027-01-03',
      '2027-01-04',
      '-11:00',
    ],
    [
      'after DST starts',
      'America/New_York',
      '2027-03-14',
      '2027-03-15',
      '-04:00',
    ],
    [
      'after DST ends',
      'America/New_York',
      '2027-11-07',
      '2027-11-08',
      '-05:00',
    ],
  ])('starts at Monday 00:00 %s', (_, timeZone, sunday, monday, offset) => {
    setTimeZone(timeZone);
    const sessions = [
      createTestSession(`${sunday}T23:59:59${offset}`, { durationSec: 3600 }),
      createTestSession(`${monday}T00:00:00${offset}`, { durationSec: 60 }),
    ];

    expect(calculateWeeklyListeningSec(sessions, monday)).toBe(60);
  });

  it('omits test tones', () => {
    const sessions = [
      createTestSession('2027-01-04T08:00:00Z', { mode: 'tune' }),
    ];

    expect(calculateWeeklyListeningSec(sessions, '2027-01-08')).toBe(0);
  });

  it('includes Monday until the end of Sunday', () => {
    const sessions = [
      createTestSession('2027-01-04T00:00:00Z'),
      createTestSession('2027-01-10T23:59:59Z'),
    ];

    expect(calculateWeeklyListeningSec(sessions, '2027-01-10')).toBe(1200);
  });

  it('keeps each session in its own week after westward travel', () => {
    setTimeZone('Asia/Tokyo');
    const mondaySession = createTestSession('2027-01-04T01:00:00+09:00', {
      durationSec: 60,
    });
    setTimeZone('Pacific/Honolulu');
    const sundaySession = createTestSession('2027-01-03T20:00:00-10:00');

    expect(
      calculateWeeklyListeningSec([mondaySession, sundaySession], '2027-01-04'),
    ).toBe(60);
  });
});

describe('calculateDailyListening', () => {
  it('totals each day from Monday to Sunday', () => {
    const sessions = [
      '2027-01-04T08:00:00Z',
      '2027-01-04T23:55:00Z',
      '2027-01-06T08:00:00Z',
    ].map(startedAt => createTestSession(startedAt));

    const days = calculateDailyListening(sessions, getWeekRange('2027-01-08'));

    expect(days.map(day => day.durationSec)).toEqual([
      1200, 0, 600, 0, 0, 0, 0,
    ]);
  });

  it.each([
    ['Europe/London', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
    ['America/Santiago', '2027-09-05'],
  ])('has seven days in %s when DST changes on %s', (timeZone, sunday) => {
    setTimeZone(timeZone);

    const days = calculateDailyListening([], getWeekRange(sunday));

    expect(days.slice(6)).toEqual([{ date: sunday, durationSec: 0 }]);
  });
});

describe('getMostUsedSound', () => {
  const startedAt = '2027-01-04T08:00:00Z';
  const pinkSession = createTestSession(startedAt);

  it('compares total duration, not session count', () => {
    const brownSession = createTestSession(startedAt, {
      noiseType: 'brown',
      durationSec: 1201,
    });

    expect(getMostUsedSound([pinkSession, brownSession, pinkSession])).toBe(
      'brown',
    );
  });

  it('credits each sound of a session with its own time', () => {
    const sessions = (['white', 'pink'] as const).map(noiseType =>
      createTestSession(startedAt, {
        noiseType,
        durationSec: 65,
        sounds: [
          { noiseType, presetId: null, durationSec: 35 },
          { noiseType: 'brown', presetId: null, durationSec: 30 },
        ],
      }),
    );

    expect(getMostUsedSound(sessions)).toBe('brown');
  });

  it('credits the ambience of a mix whose noise is silent', () => {
    const session = createTestSession(startedAt, {
      noiseType: null,
      ambience: 'rain',
    });

    expect(getMostUsedSound([session])).toBe('rain');
  });

  it('breaks a tie by most recent use', () => {
    const whiteSession = createTestSession(startedAt, { noiseType: 'white' });

    expect(getMostUsedSound([pinkSession, whiteSession])).toBe('white');
  });

  it('ignores tones and music', () => {
    expect(
      getMostUsedSound([createTestSession(startedAt, { noiseType: null })]),
    ).toBeNull();
  });
});
