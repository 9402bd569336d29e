import { daysInWeek } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from './localDate';
import { createRange } from './math';

/** Both dates are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the week of `date`, from Monday to Sunday. */
export function getWeekRange(date: LocalDate): DateRange {
  const startDate = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return { startDate, endDate: addLocalDays(startDate, daysInWeek - 1) };
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(
  endDate: LocalDate,
  dayCount: number,
): DateRange {
  return { startDate: addLocalDays(endDate, 1 - dayCount), endDate };
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return createRange(countDays(range)).map(dayIndex =>
    addLocalDays(range.startDate, dayIndex),
  );
}
