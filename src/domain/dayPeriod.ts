import { addLocalDays, type LocalDate, toLocalDate } from '../utils/localDate';

type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

const START_HOURS = { morning: 5, afternoon: 12, evening: 18 };
const LATE_NIGHT_END_HOUR = 4;

export function getDayPeriod(now: Date): DayPeriod {
  const hour = now.getHours();
  if (hour < START_HOURS.morning) {
    return 'night';
  }
  if (hour < START_HOURS.afternoon) {
    return 'morning';
  }
  return hour < START_HOURS.evening ? 'afternoon' : 'evening';
}

/** Returns whether `now` is before 04:00, when the user's day may still be yesterday. */
export function isLateNight(now: Date): boolean {
  return now.getHours() < LATE_NIGHT_END_HOUR;
}

/** Returns the date on which the user's current day began: yesterday until 04:00, then today. */
export function getWakingDate(now: Date): LocalDate {
  return addLocalDays(toLocalDate(now), isLateNight(now) ? -1 : 0);
}
