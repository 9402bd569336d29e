import { hasPremiumAccess } from '../domain/entitlement';
import { getReminder } from '../domain/reminders';
import {
  type Reminder,
  REMINDER_KINDS,
  type ReminderKind,
} from '../domain/schemas/reminder';
import { createErrorHandler } from '../services/Logger';
import type { StateContext } from './StateContext';

export function saveReminder(
  { store }: StateContext,
  reminder: Reminder,
): void {
  const otherReminders = store
    .getState()
    .reminders.filter(({ kind }) => kind !== reminder.kind);
  store.commitChanges({ reminders: [...otherReminders, reminder] });
}

/** Schedules or cancels `kind` to match the state, and records whether that failed. */
async function syncReminder(
  context: StateContext,
  kind: ReminderKind,
): Promise<void> {
  let hasFailed = true;
  try {
    await context.enqueueReminderTask(() => applyReminder(context, kind));
    hasFailed = false;
  } finally {
    context.reminderFailures.setState({ [kind]: hasFailed });
  }
}

export function syncReminders(context: StateContext): void {
  for (const kind of REMINDER_KINDS) {
    syncReminder(context, kind).catch(
      createErrorHandler(context.services.logger, 'reminders.sync'),
    );
  }
}

function applyReminder(
  { store, services: { clock, reminderScheduler }, i18n: { t } }: StateContext,
  kind: ReminderKind,
): Promise<void> {
  const { entitlement, reminders } = store.getState();
  const { enabled, time } = getReminder(reminders, kind);
  // Without premium access the switch is locked, so the reminder must not fire.
  if (!enabled || !hasPremiumAccess(entitlement, clock.getNow())) {
    return reminderScheduler.cancel(kind);
  }
  return reminderScheduler.schedule(kind, time, {
    title: t(`reminders.${kind}.notificationTitle`),
    body: t(`reminders.${kind}.notificationBody`),
    channelName: t(`reminders.${kind}.label`),
  });
}
