import type { ReminderKind } from '../domain/schemas/reminder';
import type { Unsubscribe } from './deviceServices';

/** Android reports `denied` before the first request too. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderContent {
  title: string;
  body: string;
  /** The name of the Android notification channel. */
  channelName: string;
}

export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Repeats daily at the local `time` (`HH:mm`), replacing any reminder of that `kind`. */
  schedule(
    kind: ReminderKind,
    time: string,
    content: ReminderContent,
  ): Promise<void>;
  cancel(kind: ReminderKind): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports taps on a reminder, including the tap that launched the app. */
  addPressListener(listener: (kind: ReminderKind) => void): Unsubscribe;
}
