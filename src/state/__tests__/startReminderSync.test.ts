import { flushMicrotasks } from '../../../dev/fakes/flushMicrotasks';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { expectLoggedErrors } from '../../../dev/testing/loggedErrors';
import { serializeBackup } from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { Reminder } from '../../domain/schemas/reminder';
import { activateLanguage } from '../../i18n/createI18n';
import { restoreBackup } from '../backupActions';
import { deleteAllData } from '../dataActions';
import { purchaseProduct, refreshEntitlement } from '../entitlementActions';
import { saveReminder } from '../reminderActions';
import { startReminderSync } from '../startReminderSync';

const BEDTIME_REMINDER: Reminder = {
  kind: 'bedtime',
  enabled: true,
  time: '22:30',
};

let context: ReturnType<typeof createTestContext>;

async function getSchedule() {
  await flushMicrotasks();
  return [...context.services.reminderScheduler.scheduledReminders].map(
    ([kind, { time }]) => `${kind} ${time}`,
  );
}

async function getBedtimeContent() {
  await flushMicrotasks();
  return context.services.reminderScheduler.scheduledReminders.get('bedtime');
}

async function endSubscription() {
  context.services.billing.revokeSubscription();
  await refreshEntitlement(context);
  await flushMicrotasks();
}

beforeEach(async () => {
  context = createTestContext({
    scenario: 'newSubscriber',
    data: { reminders: [BEDTIME_REMINDER] },
  });
  startReminderSync(context);
  await flushMicrotasks();
});

describe('startReminderSync', () => {
  it('schedules a stored reminder at launch, with discreet text', async () => {
    expect(await getBedtimeContent()).toEqual({
      time: '22:30',
      title: 'Time to wind down',
      body: 'Your sleep sound is ready when you are.',
      channelName: 'Bedtime reminder',
    });
  });

  it('cancels a reminder that is disabled while it is being scheduled', async () => {
    const { reminderScheduler } = context.services;
    jest
      .spyOn(reminderScheduler, 'schedule')
      .mockImplementationOnce(async (...args) => {
        saveReminder(context, { ...BEDTIME_REMINDER, enabled: false });
        await flushMicrotasks();
        await reminderScheduler.schedule(...args);
      });
    saveReminder(context, { ...BEDTIME_REMINDER, time: '23:00' });
    await flushMicrotasks();

    expect(await getSchedule()).toEqual([]);
  });

  it('follows a restored backup', async () => {
    const reminders: Reminder[] = [
      { kind: 'streak', enabled: true, time: '07:05' },
    ];
    const backupText = serializeBackup(
      { ...context.store.getState(), reminders },
      context.services.clock.getNow(),
    );
    restoreBackup(context, parseBackup(backupText));

    expect(await getSchedule()).toEqual(['streak 07:05']);
  });

  it('cancels when all data is deleted', async () => {
    await deleteAllData(context);

    expect(await getSchedule()).toEqual([]);
  });

  it('cancels when the subscription lapses', async () => {
    await endSubscription();

    expect(await getSchedule()).toEqual([]);
  });

  it('cancels when the grace period ends', async () => {
    context.services.clock.setNow('2028-01-11T20:01:00.000Z');

    expect(await getSchedule()).toEqual([]);
  });

  it('schedules again after a new subscription', async () => {
    await endSubscription();
    await purchaseProduct(context, 'sotto.premium.monthly');

    expect(await getSchedule()).toEqual(['bedtime 22:30']);
  });

  it('follows the language', async () => {
    activateLanguage(context.i18n, 'fr', 'FR');

    expect((await getBedtimeContent())?.title).toBe('Il est temps de ralentir');
  });

  it('retries a failed sync on foreground', async () => {
    expectLoggedErrors('reminders.sync');
    const { appLifecycle, reminderScheduler } = context.services;
    reminderScheduler.shouldFail = true;
    saveReminder(context, { ...BEDTIME_REMINDER, time: '23:00' });
    await flushMicrotasks();
    reminderScheduler.shouldFail = false;
    appLifecycle.setIsInForeground(true);

    expect(await getSchedule()).toEqual(['bedtime 23:00']);
  });
});
