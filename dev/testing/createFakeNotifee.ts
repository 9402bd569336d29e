// The package root loads the native module; these two files hold only its enums.
import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native/dist/types/Trigger';

export function createFakeNotifee(initialNotification: object | null = null) {
  const notifee = {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(initialNotification),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  };
  return {
    default: notifee,
    AlarmType,
    AuthorizationStatus,
    EventType,
    RepeatFrequency,
    TriggerType,
  };
}
