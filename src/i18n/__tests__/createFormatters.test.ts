import { setTimeZone } from '../../../dev/testing/setTimeZone';
import type { LanguageCode } from '../../domain/language';
import { createFormatters } from '../createFormatters';
import { createI18n } from '../createI18n';

function getFormatters(
  language: LanguageCode = 'en',
  regionCode = 'US',
  uses24HourClock = true,
) {
  return createFormatters(createI18n(language, regionCode), {
    uses24HourClock: () => uses24HourClock,
  });
}

describe('createFormatters', () => {
  it.each([
    ['en', 'US', '16,000'],
    ['fr', 'FR', '16\u202f000'],
    ['es', 'ES', '16.000'],
    ['ar', 'EG', '١٦٬٠٠٠'],
    ['pa', 'PK', '16,000'],
  ] as const)(
    'formats a number for %s in %s',
    (language, regionCode, expectedText) => {
      expect(getFormatters(language, regionCode).formatNumber(16_000)).toBe(
        expectedText,
      );
    },
  );

  it.each([
    [0, '0\u00a0min'],
    [45, '45\u00a0sec'],
    [1440, '24\u00a0min'],
    [3599, '1\u00a0h'],
    [3900, '1\u00a0h 5\u00a0min'],
  ])('formats a duration of %i seconds', (durationSec, expectedText) => {
    expect(getFormatters().formatDuration(durationSec)).toBe(expectedText);
  });

  it.each([
    [7, '0:07'],
    [1944, '32:24'],
    [3729, '1:02:09'],
  ])('formats a timecode of %i seconds', (durationSec, expectedText) => {
    expect(getFormatters().formatTimecode(durationSec)).toBe(expectedText);
  });

  it.each([
    ['en', 'US', 'Jan 8, 2027'],
    ['en', 'GB', '8 Jan 2027'],
    ['ja', 'JP', '2027年1月8日'],
    ['ar', 'SA', '٨ يناير ٢٠٢٧'],
  ] as const)(
    'formats a Gregorian date for %s in %s',
    (language, regionCode, expectedText) => {
      expect(
        getFormatters(language, regionCode).formatDate('2027-01-08', 'medium'),
      ).toBe(expectedText);
    },
  );

  it('follows the phone’s 12-hour setting', () => {
    expect(
      getFormatters('en', 'US', false).formatTime(
        new Date('2027-01-08T22:30:00Z'),
      ),
    ).toMatch(/^10:30\sPM$/);
  });

  it('follows a change of time zone', () => {
    const { formatTime } = getFormatters();
    const instant = new Date('2027-01-08T22:30:00Z');
    formatTime(instant);

    setTimeZone('Asia/Karachi');

    expect(formatTime(instant)).toBe('03:30');
  });

  it('isolates a frequency in a right-to-left language', () => {
    expect(getFormatters('ur').formatFrequency(6000)).toMatch(
      /^\u20686,000.+\u2069$/,
    );
  });
});
