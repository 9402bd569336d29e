import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/**
 * A calendar date as `YYYY-MM-DD`. It has no time zone, so a stored date stays
 * the same when the phone's time zone changes. String order is date order.
 */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the current time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the instant of `time` (`HH:mm`) on `date` in the current time zone. */
export function parseLocalDateTime(date: LocalDate, time: string): Date {
  return parseISO(`${date}T${time}`);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  // A date-only string parses as UTC, where every day is equally long.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
