import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import {
  AlarmType,
  RepeatFrequency,
} from '@notifee/react-native/dist/types/Trigger';
import { createFakeNotifee } from '../../../../dev/testing/createFakeNotifee';
import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { fakeLogger } from '../../../../dev/fakes/fakeLogger';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { createReminderScheduler } from '../createReminderScheduler';

const CONTENT = { title: 'Title', body: 'Body', channelName: 'Bedtime' };

function createEvent(type: EventType, notificationId: string) {
  return { type, detail: { notification: { id: notificationId } } };
}

function createFixture(initialNotification: object | null = null) {
  const clock = new FakeClock();
  const notifeeLibrary = createFakeNotifee(initialNotification);
  const notifee = notifeeLibrary.default;
  const scheduler = createReminderScheduler({
    notifeeLibrary,
    clock,
    openSystemSettings: jest.fn(),
    logger: fakeLogger,
  });
  return {
    scheduler,
    notifee,
    clock,
    listener: jest.fn(),
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.calls[0][0],
    emitForegroundEvent: notifee.onForegroundEvent.mock.calls[0][0],
    getTrigger: () => notifee.createTriggerNotification.mock.calls[0][1],
  };
}

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)(
  'reports the authorization status %s as %s',
  async (status, expected) => {
    const { scheduler, notifee } = createFixture();
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await scheduler.getPermission()).toBe(expected);
  },
);

describe('schedule', () => {
  it.each([
    ['later today', '2027-01-08T20:00-05:00', '2027-01-08T22:30-05:00'],
    [
      'tomorrow once the time is reached',
      '2027-01-08T22:30-05:00',
      '2027-01-09T22:30-05:00',
    ],
    [
      'at the same local time after a DST change',
      '2027-03-13T23:00-05:00',
      '2027-03-14T22:30-04:00',
    ],
  ])('first fires %s', async (_description, now, expected) => {
    setTimeZone('America/New_York');
    const { scheduler, clock, getTrigger } = createFixture();
    clock.setNow(now);

    await scheduler.schedule('bedtime', '22:30', CONTENT);

    expect(getTrigger().timestamp).toBe(Date.parse(expected));
  });

  it('repeats daily on an inexact alarm', async () => {
    const { scheduler, getTrigger } = createFixture();

    await scheduler.schedule('bedtime', '22:30', CONTENT);

    expect(getTrigger()).toMatchObject({
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });
});

describe('addPressListener', () => {
  it('reports a press in the foreground', async () => {
    const { scheduler, listener, emitForegroundEvent } = createFixture();
    scheduler.addPressListener(listener);

    await emitForegroundEvent(createEvent(EventType.PRESS, 'streak'));

    expect(listener.mock.calls).toEqual([['streak']]);
  });

  it('reports a background press that preceded the listener', async () => {
    const { scheduler, listener, emitBackgroundEvent } = createFixture();
    await emitBackgroundEvent(createEvent(EventType.PRESS, 'bedtime'));

    scheduler.addPressListener(listener);

    expect(listener.mock.calls).toEqual([['bedtime']]);
  });

  it('reports the press that launched the app', async () => {
    const { scheduler } = createFixture({ notification: { id: 'streak' } });

    const kind = await new Promise(resolve =>
      scheduler.addPressListener(resolve),
    );

    expect(kind).toBe('streak');
  });

  it('does not repeat a delivered press to a later listener', async () => {
    const { scheduler, listener, emitBackgroundEvent } = createFixture();
    await emitBackgroundEvent(createEvent(EventType.PRESS, 'bedtime'));
    scheduler.addPressListener(jest.fn());

    scheduler.addPressListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['a dismissal', createEvent(EventType.DISMISSED, 'bedtime')],
    ['a press on another notification', createEvent(EventType.PRESS, 'other')],
  ])('ignores %s', async (_description, event) => {
    const { scheduler, listener, emitBackgroundEvent } = createFixture();
    scheduler.addPressListener(listener);

    await emitBackgroundEvent(event);

    expect(listener).not.toHaveBeenCalled();
  });
});
