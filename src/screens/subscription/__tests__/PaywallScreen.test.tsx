import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  advanceTimers,
  openTab,
  pressButton,
  queryPaywall,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import {
  allowLoggedErrors,
  expectLoggedErrors,
} from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';
import { setDiskFull } from '../../../../dev/testing/storageServices';

let services: FakeServices;

async function openPaywall() {
  await renderApp({ services });
  await openTab('Journal');
  await pressButton('See Premium');
}

function approvePurchase() {
  return runAndRender(() =>
    services.billing.grantSubscription('sotto.premium.annual'),
  );
}

beforeEach(() => {
  services = createTestServices({ scenario: 'free' });
});

describe('products', () => {
  it.each([
    ['Annual', /About \$2\.50 a month.*\$29\.99.*per year/],
    ['Monthly', /\$4\.99.*per month/],
  ])('shows the price and period of %s', async (name, expectedText) => {
    await openPaywall();

    expect(screen.getByRole('radio', { name })).toHaveTextContent(expectedText);
  });

  it.each([
    ['Annual', /Renews automatically at \$29\.99 a year/],
    ['Monthly', /Renews automatically at \$4\.99 a month/],
  ])('states the renewal terms of %s', async (option, expectedTerms) => {
    await openPaywall();
    await selectRadio(option);

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  it('selects the only product that the store sells', async () => {
    const products = await services.billing.getProducts();
    services.billing.getProducts = async () => products.slice(1);
    await openPaywall();

    expect(screen.getByRole('radio', { name: /Monthly/ })).toBeChecked();
  });

  it('waits up to 10 s for a slow store', async () => {
    services.billing.behavior = 'timeout';
    await openPaywall();
    await advanceTimers(9999);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('offers a retry after 10 s', async () => {
    expectLoggedErrors('billing.checkEntitlement', 'billing.getProducts');
    services.billing.behavior = 'timeout';
    await openPaywall();
    await advanceTimers(10_000);
    services.billing.behavior = 'succeed';
    await pressButton('Try again');

    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });

  it('shows the offline message without a connection', async () => {
    services.network.setIsConnected(false);
    await openPaywall();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    services.network.setIsConnected(false);
    await openPaywall();
    await runAndRender(() => services.network.setIsConnected(true));

    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('buys the selected product', async () => {
    await openPaywall();
    await selectRadio(/Monthly/);
    await pressButton('Subscribe');

    expect(services.billing.entitlement.productId).toBe(
      'sotto.premium.monthly',
    );
  });

  it('closes with a confirmation on success', async () => {
    await openPaywall();
    await pressButton('Subscribe');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Canceled. You weren’t charged.'],
    ['pending', /once the store approves the payment/],
    ['refuse', 'The purchase didn’t go through'],
  ] as const)('stays open on behavior %s', async (behavior, expectedText) => {
    allowLoggedErrors('billing.purchase');
    services.billing.behavior = behavior;
    await openPaywall();
    await pressButton('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('blocks a second purchase while the store’s sheet is open', async () => {
    await openPaywall();
    services.billing.behavior = 'timeout';
    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: /Subscribe/ })).toBeDisabled();
  });

  it('closes when a pending purchase is approved', async () => {
    services.billing.behavior = 'pending';
    await openPaywall();
    await pressButton('Subscribe');
    await approvePurchase();

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });

  it('leaves the terms open when a purchase is approved behind them', async () => {
    await openPaywall();
    await pressButton('Terms');
    await approvePurchase();

    expect(
      screen.getByRole('heading', { name: 'Terms of use' }),
    ).toBeOnTheScreen();
  });

  it('does not report a paid purchase as failed when storage is full', async () => {
    expectLoggedErrors('billing.checkEntitlement');
    await openPaywall();
    setDiskFull(services, true);
    await pressButton('Subscribe');

    expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('closes after restoring a subscription', async () => {
    await openPaywall();
    await services.billing.purchase('sotto.premium.annual');
    await pressButton('Restore purchases');

    expect(queryPaywall()).toBeNull();
  });

  it.each([
    ['Restore purchases', 'Nothing to restore'],
    ['Privacy', 'Privacy policy'],
  ])('%s shows "%s"', async (label, expectedText) => {
    await openPaywall();
    await pressButton(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
