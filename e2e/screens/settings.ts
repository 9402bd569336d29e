import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

function openSettings(app: AppDriver) {
  return app.openMoreItem(app.t('more.settings'));
}

export const settingsFlows: ScreenFlow[] = [
  {
    name: 'settings',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t } = app;
      await openSettings(app);
      await app.pressButton(t('reminders.bedtime.label'));
      await app.pressByRole('switch', t('reminders.bedtime.label'));
      await captureState('reminders');
      await app.pressButton(t('reminders.time'));
      await captureState('reminder-time');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('common.back'));
      await captureState('top');
      await app.pressButton(t('settings.subscription.title'));
      await captureState('subscription');
    },
  },
  {
    name: 'settings-limited',
    options: { scenario: 'lapsed' },
    async visitStates(app, captureState) {
      const { t } = app;
      await openSettings(app);
      await captureState('top');
      await app.pressButton(t('settings.subscription.title'));
      await captureState('lapsed');
      await app.pressButton(t('paywall.restore'));
      await captureState('nothing-to-restore');
      await app.openPreview({
        scenario: 'newSubscriber',
        notifications: 'denied',
      });
      await openSettings(app);
      await app.pressButton(t('reminders.streak.label'));
      await captureState('notifications-off');
    },
  },
  {
    name: 'reminder-failure',
    options: { scenario: 'newSubscriber', notifications: 'fail' },
    async visitStates(app, captureState) {
      app.allowLoggedErrors('reminders.sync');
      const { t } = app;
      await openSettings(app);
      await app.pressButton(t('reminders.bedtime.label'));
      await app.pressByRole('switch', t('reminders.bedtime.label'));
      await captureState('reminders');
      await app.pressButton(t('common.back'));
      await captureState('settings');
    },
  },
  {
    name: 'legal',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      const { t } = app;
      await openSettings(app);
      for (const documentId of ['disclaimer', 'privacy', 'terms'] as const) {
        await app.pressButton(t(`legal.${documentId}.title`));
        await captureState(documentId);
        await app.pressButton(t('common.back'));
      }
      await captureState('rows');
      await app.pressButton(t('legal.licenses.title'));
      await app.pressButton('abort-controller');
      await captureState('license-text');
      await app.pressButton(t('common.done'));
      await captureState('licenses');
    },
  },
];
