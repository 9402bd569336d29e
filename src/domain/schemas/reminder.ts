import { z } from 'zod';

export const REMINDER_KINDS = ['bedtime', 'streak'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminderSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  enabled: z.boolean(),
  /** Local time as `HH:mm`. */
  time: z.iso.time({ precision: z.TimePrecision.Minute }),
});
export type Reminder = z.infer<typeof reminderSchema>;
