import type { NotificationSettings } from '@notifee/react-native';
import type { Clock } from '../../services/deviceServices';
import type { Logger } from '../../services/Logger';
import type {
  NotificationPermission,
  ReminderScheduler,
} from '../../services/ReminderScheduler';
import { colors } from '../../theme/colors';
import {
  addLocalDays,
  parseLocalDateTime,
  toLocalDate,
} from '../../utils/localDate';
import type { NotifeeLibrary } from './NotifeeLibrary';
import { observeReminderPresses } from './observeReminderPresses';

interface ReminderDependencies {
  notifeeLibrary: NotifeeLibrary;
  clock: Clock;
  logger: Logger;
  openSystemSettings(): Promise<void>;
}

function getNextOccurrence(time: string, now: Date): Date {
  const today = toLocalDate(now);
  const occurrenceToday = parseLocalDateTime(today, time);
  return occurrenceToday > now
    ? occurrenceToday
    : parseLocalDateTime(addLocalDays(today, 1), time);
}

/** A reminder's kind is the id of its notification and of its Android channel. */
export function createReminderScheduler({
  notifeeLibrary,
  clock,
  logger,
  openSystemSettings,
}: ReminderDependencies): ReminderScheduler {
  const {
    default: notifee,
    AlarmType,
    AuthorizationStatus,
    RepeatFrequency,
    TriggerType,
  } = notifeeLibrary;

  function toPermission(
    settings: NotificationSettings,
  ): NotificationPermission {
    switch (settings.authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return 'denied';
      default:
        return 'granted';
    }
  }

  return {
    ...observeReminderPresses(notifeeLibrary, logger),
    getPermission: () => notifee.getNotificationSettings().then(toPermission),
    requestPermission: () => notifee.requestPermission().then(toPermission),
    async schedule(kind, time, { title, body, channelName }) {
      await notifee.createChannel({
        id: kind,
        name: channelName,
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id: kind,
          title,
          body,
          ios: { sound: 'default' },
          android: {
            channelId: kind,
            smallIcon: 'ic_notification',
            color: colors.primary,
            // Without a press action, a tap does not open the app.
            pressAction: { id: 'default' },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: getNextOccurrence(time, clock.getNow()).getTime(),
          repeatFrequency: RepeatFrequency.DAILY,
          // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancel: kind => notifee.cancelNotification(kind),
    openSystemSettings,
  };
}
