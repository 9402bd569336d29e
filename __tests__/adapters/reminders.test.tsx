import { screen } from '@testing-library/react-native';
import { createFakeNotifee } from '../../dev/testing/createFakeNotifee';
import { createTestServices } from '../../dev/testing/createTestServices';
import { openMoreItem, pressButton } from '../../dev/testing/interactions';
import { expectLoggedErrors } from '../../dev/testing/loggedErrors';
import { renderApp } from '../../dev/testing/renderApp';
import { createReminderScheduler } from '../../src/platform/reminders/createReminderScheduler';

const FAILURE_MESSAGE = 'This phone couldn’t set the reminder.';

describe('a stored reminder that Notifee refuses at launch', () => {
  let notifee: ReturnType<typeof createFakeNotifee>['default'];

  beforeEach(async () => {
    expectLoggedErrors('reminders.sync');
    const notifeeLibrary = createFakeNotifee();
    notifee = notifeeLibrary.default;
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: notifeeLibrary.AuthorizationStatus.AUTHORIZED,
    });
    notifee.createTriggerNotification.mockRejectedValue(
      new Error('database or disk is full'),
    );
    const services = createTestServices({
      scenario: 'newSubscriber',
      data: { reminders: [{ kind: 'bedtime', enabled: true, time: '22:30' }] },
    });
    Object.assign(
      services.reminderScheduler,
      createReminderScheduler({
        ...services,
        notifeeLibrary,
        openSystemSettings: jest.fn(),
      }),
    );
    await renderApp({ services });
    await openMoreItem('Settings');
  });

  it('shows the failure in Settings, in place of its time', () => {
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(/10:30/)).toBeNull();
  });

  it('shows the failure on the Reminders screen', async () => {
    await pressButton(/Bedtime reminder/);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('clears the failure when a retry succeeds', async () => {
    await pressButton(/Bedtime reminder/);
    notifee.createTriggerNotification.mockResolvedValue('bedtime');

    await pressButton('Try again');

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });
});
