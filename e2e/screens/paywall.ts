import { STORE_TIMEOUT_MS } from '../../src/state/entitlementActions';
import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

async function openPaywall(app: AppDriver) {
  await app.openTab('Journal');
  await app.pressButton(app.t('common.seePremium'));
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
      await app.pressButton(app.t('paywall.subscribe'));
      await captureState('second-purchase');
    },
  },
  {
    name: 'paywall-lapsed',
    options: { scenario: 'lapsed' },
    async visitStates(app, captureState) {
      await app.openTab('Programs');
      await captureState('programs');
      await app.openTab('Journal');
      await captureState('journal');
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
    },
  },
  {
    name: 'paywall-timeout',
    options: { scenario: 'free', billing: 'timeout' },
    async visitStates(app, captureState) {
      await openPaywall(app);
      await captureState('loading');
      await app.page.clock.install();
      await app.openPreview({ scenario: 'free', billing: 'stall' });
      await openPaywall(app);
      await app.pressButton(app.t('paywall.subscribe'));
      await captureState('purchasing');
      await app.page.clock.fastForward(STORE_TIMEOUT_MS);
      await app.page
        .getByText(app.t('paywall.notice.stalled.message'))
        .waitFor();
      await captureState('stalled');
    },
  },
];
