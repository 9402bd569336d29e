import { hasPremiumAccess } from '../domain/entitlement';
import { getReminder } from '../domain/reminders';
import {
  type Reminder,
  REMINDER_KINDS,
  type ReminderKind,
} from '../domain/schemas/reminder';
import type { ReminderScheduler } from '../services/ReminderScheduler';
import type { StateContext } from './StateContext';

/** The tail of each scheduler's queue of syncs. */
const lastSyncs = new WeakMap<ReminderScheduler, Promise<boolean>>();

export function saveReminder(
  { store }: StateContext,
  reminder: Reminder,
): void {
  const otherReminders = store
    .getState()
    .reminders.filter(({ kind }) => kind !== reminder.kind);
  store.commitChanges({ reminders: [...otherReminders, reminder] });
}

/**
 * Schedules or cancels `kind` to match the state, and resolves to whether that
 * succeeded. Calls run in sequence, so a slow `schedule` cannot undo a later `cancel`.
 */
export function syncReminder(
  context: StateContext,
  kind: ReminderKind,
): Promise<boolean> {
  const { reminderScheduler } = context.services;
  const sync = Promise.resolve(lastSyncs.get(reminderScheduler))
    .then(() => applyReminder(context, kind))
    .then(
      () => true,
      () => false,
    );
  lastSyncs.set(reminderScheduler, sync);
  return sync;
}

export function syncReminders(context: StateContext): void {
  REMINDER_KINDS.forEach(kind => syncReminder(context, kind));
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
