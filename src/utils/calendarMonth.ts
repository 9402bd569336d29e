import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type DateRange, getWeekRange, listDates } from './dateRange';
import { type LocalDate, parseLocalDate, toLocalDate } from './localDate';

const MONDAY = 1;

/** Returns the month that is `monthOffset` months after that of `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const start = addMonths(startOfMonth(parseLocalDate(date)), monthOffset);
  return {
    startDate: toLocalDate(start),
    endDate: toLocalDate(endOfMonth(start)),
  };
}

/** Lists the whole weeks, from Monday to Sunday, that overlap `range`. */
export function listWeeks({ startDate, endDate }: DateRange): LocalDate[][] {
  return eachWeekOfInterval(
    { start: parseLocalDate(startDate), end: parseLocalDate(endDate) },
    { weekStartsOn: MONDAY },
  ).map(monday => listDates(getWeekRange(toLocalDate(monday))));
}
