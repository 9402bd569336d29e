import type * as Notifee from '@notifee/react-native';

/** The parts of the `@notifee/react-native` namespace that reminders use. */
export interface NotifeeLibrary extends Pick<
  typeof Notifee,
  | 'AlarmType'
  | 'AuthorizationStatus'
  | 'EventType'
  | 'RepeatFrequency'
  | 'TriggerType'
> {
  default: Pick<
    typeof Notifee.default,
    | 'cancelNotification'
    | 'createChannel'
    | 'createTriggerNotification'
    | 'getInitialNotification'
    | 'getNotificationSettings'
    | 'onBackgroundEvent'
    | 'onForegroundEvent'
    | 'requestPermission'
  >;
}
