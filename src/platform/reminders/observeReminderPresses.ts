import type { Event, Notification } from '@notifee/react-native';
import {
  REMINDER_KINDS,
  type ReminderKind,
} from '../../domain/schemas/reminder';
import { createErrorHandler, type Logger } from '../../services/Logger';
import type { ReminderScheduler } from '../../services/ReminderScheduler';
import type { NotifeeLibrary } from './NotifeeLibrary';

/**
 * Must be called while the bundle loads: Android delivers a background press
 * before any component mounts. That press is kept for the first listener.
 */
export function observeReminderPresses(
  { default: notifee, EventType }: NotifeeLibrary,
  logger: Logger,
): Pick<ReminderScheduler, 'addPressListener'> {
  const listeners = new Set<(kind: ReminderKind) => void>();
  let pendingKind: ReminderKind | undefined;

  function flushPendingPress() {
    const kind = pendingKind;
    if (kind && listeners.size > 0) {
      pendingKind = undefined;
      listeners.forEach(listener => listener(kind));
    }
  }

  function handlePress(notification: Notification | undefined) {
    const pressedKind = REMINDER_KINDS.find(kind => kind === notification?.id);
    if (pressedKind) {
      pendingKind = pressedKind;
      flushPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(
      launchEvent => handlePress(launchEvent?.notification),
      createErrorHandler(logger, 'reminders.readLaunchNotification'),
    );

  return {
    addPressListener(listener) {
      listeners.add(listener);
      flushPendingPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
