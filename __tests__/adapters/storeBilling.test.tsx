import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { FakeStoreBilling } from '../../dev/fakes/FakeStoreBilling';
import { createTestServices } from '../../dev/testing/createTestServices';
import {
  advanceTimers,
  openTab,
  pressButton,
  queryPaywall,
  runAndRender,
} from '../../dev/testing/interactions';
import { renderApp, restartApp } from '../../dev/testing/renderApp';
import { createBillingService } from '../../src/platform/billing/createBillingService';

const TIMEOUT_TITLE = 'The store isn’t responding';
const PENDING_TITLE = 'Payment is pending';

let services: FakeServices;
let storeBilling: FakeStoreBilling;

async function openPaywall() {
  await openTab('Journal');
  await pressButton('See Premium');
}

async function dismissDialog() {
  await pressButton('Done');
  await advanceTimers(1000);
}

beforeEach(async () => {
  services = createTestServices({ scenario: 'free' });
  storeBilling = new FakeStoreBilling(services.clock);
  Object.assign(
    services.billing,
    createBillingService(storeBilling, services.clock),
  );
  await renderApp({ services });
  await openPaywall();
});

describe.each(['Subscribe', 'Restore purchases'])(
  '%s without a reply',
  name => {
    it('shows no message before 10 s', async () => {
      await pressButton(name);
      await advanceTimers(9999);

      expect(screen.queryByText(TIMEOUT_TITLE)).toBeNull();
    });

    it('shows the retry message after 10 s', async () => {
      await pressButton(name);
      await advanceTimers(10_000);

      expect(screen.getByText(TIMEOUT_TITLE)).toBeOnTheScreen();
    });

    it('does not count the time in the store’s sheet', async () => {
      await pressButton(name);
      await runAndRender(() => services.appLifecycle.setHasSystemSheet(true));
      await advanceTimers(60_000);

      expect(screen.queryByText(TIMEOUT_TITLE)).toBeNull();
    });
  },
);

describe('a stalled purchase', () => {
  beforeEach(async () => {
    await pressButton('Subscribe');
    await advanceTimers(10_000);
    await dismissDialog();
  });

  it('grants Premium when the store replies late', async () => {
    await runAndRender(() => storeBilling.finishPurchase('purchased'));

    expect(queryPaywall()).toBeNull();
  });

  it('is not started again from a reopened Paywall', async () => {
    await pressButton('Close');
    await advanceTimers(1000);
    await pressButton('See Premium');
    await pressButton('Subscribe');

    expect(storeBilling.purchaseCount).toBe(1);
  });

  it('allows a new purchase once it is canceled', async () => {
    await runAndRender(() => storeBilling.finishPurchase('cancelled'));
    await pressButton('Subscribe');

    expect(storeBilling.purchaseCount).toBe(2);
  });
});

describe('a stalled restore', () => {
  beforeEach(() => pressButton('Restore purchases'));

  it('leaves Subscribe working', async () => {
    await pressButton('Subscribe');

    expect(storeBilling.purchaseCount).toBe(1);
  });

  it('grants Premium when the store replies late', async () => {
    await advanceTimers(10_000);
    storeBilling.addSubscription('sotto.premium.annual');
    await runAndRender(() => storeBilling.finishSynchronization());

    expect(queryPaywall()).toBeNull();
  });
});

describe('a pending payment', () => {
  beforeEach(async () => {
    await pressButton('Subscribe');
    await runAndRender(() => storeBilling.finishPurchase('pending'));
    await dismissDialog();
  });

  it('is still shown after a restart', async () => {
    await restartApp(services);
    await openPaywall();

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('is still shown when the Paywall reopens offline', async () => {
    await pressButton('Close');
    await advanceTimers(1000);
    await runAndRender(() => services.network.setIsConnected(false));
    await pressButton('See Premium');

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('makes Subscribe ask before a second purchase', async () => {
    await pressButton('Subscribe');

    expect(screen.getByText('Start another purchase?')).toBeOnTheScreen();
    expect(storeBilling.purchaseCount).toBe(1);
  });

  it('is forgotten after three days', async () => {
    await runAndRender(() => services.clock.setNow('2027-01-11T20:00:00Z'));

    expect(screen.queryByText(PENDING_TITLE)).toBeNull();
  });

  it('is cleared once it is paid', async () => {
    storeBilling.addSubscription('sotto.premium.annual');

    const { store } = await restartApp(services);

    expect(store.getState().pendingPurchaseAt).toBeNull();
  });
});
