import { formatISO } from 'date-fns/formatISO';
import { parseLocalDateTime } from '../utils/localDate';
import type { Reminder, ReminderKind } from './schemas/reminder';

const DEFAULT_REMINDERS: Record<ReminderKind, Reminder> = {
  bedtime: { kind: 'bedtime', enabled: false, time: '22:00' },
  streak: { kind: 'streak', enabled: false, time: '18:00' },
};

/** No daylight saving change falls on this date, so each local time exists on it. */
const REFERENCE_DATE = '2025-01-15';

export function getReminder(
  reminders: readonly Reminder[],
  kind: ReminderKind,
): Reminder {
  return (
    reminders.find(reminder => reminder.kind === kind) ??
    DEFAULT_REMINDERS[kind]
  );
}

/** Returns an instant whose local time is `time`. Its date has no meaning. */
export function parseReminderTime(time: Reminder['time']): Date {
  return parseLocalDateTime(REFERENCE_DATE, time);
}

export function toReminderTime(instant: Date): Reminder['time'] {
  return formatISO(instant, { representation: 'time' }).slice(
    0,
    'HH:mm'.length,
  );
}
