type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

const START_HOURS = { morning: 5, afternoon: 12, evening: 18 };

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
