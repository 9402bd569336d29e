import type { i18n as I18n } from 'i18next';
import { LANGUAGES } from '../domain/language';
import type { Localization } from '../services/Localization';
import { type LocalDate, parseLocalDate } from '../utils/localDate';
import { getActiveLanguage } from './createI18n';
import { formatInstant, getNumberFormat } from './intlCache';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const DATE_STYLES = {
  /** Jan 8 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Friday, January 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
  /** Jan 2027 */
  shortMonth: { year: 'numeric', month: 'short' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
} as const;

export type Formatters = ReturnType<typeof createFormatters>;

/** Creates the formatters for the language that is active in `i18n` now. */
export function createFormatters(
  i18n: I18n,
  localization: Pick<Localization, 'uses24HourClock'>,
) {
  const { t, language: locale } = i18n;
  const isRtl = LANGUAGES[getActiveLanguage(i18n)].direction === 'rtl';

  /** Keeps the word order of `text` inside a right-to-left sentence. */
  function isolateText(text: string): string {
    return isRtl ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
  }

  function formatNumber(
    value: number,
    options: Intl.NumberFormatOptions = {},
  ): string {
    return getNumberFormat(locale, options).format(value);
  }

  function formatDecimal(value: number): string {
    return formatNumber(value, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
  }

  function formatPercent(fraction: number): string {
    return isolateText(formatNumber(fraction, { style: 'percent' }));
  }

  function formatFrequency(frequencyHz: number): string {
    return isolateText(t('units.hertz', { value: Math.round(frequencyHz) }));
  }

  /** Formats an axis label: 250, 1k, 16k. */
  function formatAxisFrequency(frequencyHz: number): string {
    return frequencyHz < 1000
      ? formatNumber(frequencyHz)
      : isolateText(t('units.thousands', { value: frequencyHz / 1000 }));
  }

  /** Formats a duration: 45 sec, 24 min, 2 h, 1 h 5 min. */
  function formatDuration(durationSec: number): string {
    if (durationSec > 0 && durationSec < 60) {
      return t('units.seconds', { count: Math.floor(durationSec) });
    }
    const totalMinutes = Math.round(durationSec / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('units.minutes', { count: minutes });
    }
    return minutes === 0
      ? t('units.hours', { count: hours })
      : t('units.hoursAndMinutes', { hours, minutes });
  }

  /** Formats a countdown or a position: 4:07, 1:02:09. */
  function formatTimecode(durationSec: number): string {
    const totalSeconds = Math.floor(durationSec);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = totalSeconds % 60;
    const fields = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
    return fields
      .map((value, index) =>
        formatNumber(value, { minimumIntegerDigits: index === 0 ? 1 : 2 }),
      )
      .join(':');
  }

  function formatDate(
    date: LocalDate,
    style: keyof typeof DATE_STYLES,
  ): string {
    return formatInstant(parseLocalDate(date), locale, DATE_STYLES[style]);
  }

  function formatTime(instant: Date): string {
    const hourCycle = localization.uses24HourClock() ? 'h23' : 'h12';
    return isolateText(
      formatInstant(instant, locale, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle,
      }),
    );
  }

  /** Joins independent facts, such as "With rain · 24 min left". Skips null. */
  function joinDetails(details: readonly (string | null)[]): string {
    return details
      .filter(detail => detail !== null)
      .map(isolateText)
      .join(' · ');
  }

  return {
    formatAxisFrequency,
    formatDate,
    formatDecimal,
    formatDuration,
    formatFrequency,
    formatNumber,
    formatPercent,
    formatTime,
    formatTimecode,
    isolateText,
    joinDetails,
  };
}
