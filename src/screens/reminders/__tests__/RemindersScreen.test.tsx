import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import type { FakeScheduler } from '../../../../dev/FakeScheduler';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  openMoreItem,
  pickDateTime,
  pressButton,
  pressByRole,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';

let services: FakeServices;
let scheduler: FakeScheduler;

async function openReminders() {
  const app = await renderApp({ services });
  await openMoreItem('Settings');
  await pressButton(/Bedtime reminder/);
  return app;
}

function toggleBedtime() {
  return pressByRole('switch', /Bedtime reminder/);
}

function getScheduledTime() {
  return scheduler.scheduledReminders.get('bedtime')?.time;
}

beforeEach(() => {
  services = createTestServices({ scenario: 'newSubscriber' });
  scheduler = services.reminderScheduler;
});

describe('a reminder', () => {
  it('is scheduled when switched on', async () => {
    await openReminders();
    await toggleBedtime();

    expect(getScheduledTime()).toBe('22:00');
  });

  it('is canceled when switched off', async () => {
    await openReminders();
    await toggleBedtime();
    await toggleBedtime();

    expect(getScheduledTime()).toBeUndefined();
  });

  it('moves to the picked time', async () => {
    await openReminders();
    await toggleBedtime();
    await pressButton(/^Time/);
    await pickDateTime(new Date(2027, 0, 8, 0, 5));

    expect(getScheduledTime()).toBe('00:05');
  });

  it('shows its time in Settings', async () => {
    await openReminders();
    await toggleBedtime();
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Bedtime reminder' }),
    ).toHaveTextContent(/10:00\sPM/);
  });

  it('reports a scheduling failure', async () => {
    expectLoggedErrors('reminders.sync');
    scheduler.shouldFail = true;
    await openReminders();
    await toggleBedtime();

    expect(
      screen.getByText('This phone couldn’t set the reminder.'),
    ).toBeOnTheScreen();
  });

  it('can be scheduled again after a failure', async () => {
    expectLoggedErrors('reminders.sync');
    scheduler.shouldFail = true;
    await openReminders();
    await toggleBedtime();
    scheduler.shouldFail = false;
    await pressButton('Try again');

    expect(getScheduledTime()).toBe('22:00');
  });

  it.each([
    ['bedtime', 'Home'],
    ['streak', 'Programs'],
  ] as const)(
    'of kind %s opens %s in silence when tapped',
    async (kind, tabName) => {
      const { playback } = await openReminders();
      await runAndRender(() => scheduler.pressReminder(kind));

      expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
      expect(playback.stateStore.getState().request).toBeNull();
    },
  );
});

describe('the notification permission', () => {
  it('is not requested before a reminder is switched on', async () => {
    await openReminders();

    expect(scheduler.permission).toBe('undetermined');
  });

  it('causes no warning before it has been requested', async () => {
    await openReminders();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('causes a warning once denied, even while every reminder is off', async () => {
    scheduler.permission = 'denied';
    await openReminders();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('can be requested for a reminder from a backup', async () => {
    const { store } = await openReminders();
    await runAndRender(() =>
      store.commitChanges({
        reminders: [{ kind: 'bedtime', enabled: true, time: '22:30' }],
      }),
    );
    await pressButton('Allow notifications');

    expect(scheduler.permission).toBe('granted');
  });

  describe('when denied', () => {
    beforeEach(async () => {
      scheduler.promptResponse = 'denied';
      await openReminders();
      await toggleBedtime();
    });

    it('shows a warning', () => {
      expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    });

    it('shows the warning in Settings too', async () => {
      await pressButton('Back');

      expect(
        screen.getByRole('button', { name: 'Bedtime reminder' }),
      ).toHaveTextContent(/Notifications are off/);
    });

    it('links to system settings', async () => {
      await pressButton('Open phone settings');

      expect(scheduler.settingsOpenCount).toBe(1);
    });

    it('clears the warning on return once granted', async () => {
      await runAndRender(() => services.appLifecycle.setIsInForeground(false));
      scheduler.permission = 'granted';
      await runAndRender(() => services.appLifecycle.setIsInForeground(true));

      expect(screen.queryByText('Notifications are off')).toBeNull();
    });
  });
});
