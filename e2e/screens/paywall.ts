import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

function openPaywall(app: AppDriver) {
  return app.openMoreItem(app.t('more.Insights.title'));
}

export const paywallFlows: ScreenFlow[] = [
  {
    name: 'paywall',
    options: { scenario: 'free', billing: 'pending' },
    async visitStates(app, captureState) {
      await openPaywall(app);
      await captureState('annual');
      await app.selectRadio(app.t('paywall.monthly.name'));
      await app.pressButton(app.t('paywall.restore'));
      await captureState('nothing-to-restore');
      await app.pressButton(app.t('common.done'));
      await app.waitForAnimations();
      await app.pressButton(app.t('paywall.subscribe'));
      await app.pressButton(app.t('common.done'));
      await captureState('pending');
    },
  },
  {
    name: 'paywall-store',
    options: { scenario: 'free', billing: 'refuse' },
    async visitStates(app, captureState) {
      await openPaywall(app);
      await app.pressButton(app.t('paywall.subscribe'));
      await captureState('refused');
      await app.openPreview({ scenario: 'free', billing: 'cancel' });
      await openPaywall(app);
      await app.pressButton(app.t('paywall.subscribe'));
      await captureState('cancelled');
      await app.openPreview({ scenario: 'free', network: 'offline' });
      await openPaywall(app);
      await captureState('offline');
      await app.openPreview({ scenario: 'free', billing: 'fail' });
      await openPaywall(app);
      await captureState('unreachable');
      await app.openPreview({ scenario: 'free', billing: 'timeout' });
      await openPaywall(app);
      await captureState('loading');
    },
  },
];
