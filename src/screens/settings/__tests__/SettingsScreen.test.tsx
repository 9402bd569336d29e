import { screen } from '@testing-library/react-native';
import type { ScenarioName } from '../../../../dev/scenarios/createScenarioData';
import {
  openMoreItem,
  pressButton,
  pressByRole,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';
import { version } from '../../../../package.json';

async function openSettings(scenario: ScenarioName = 'free') {
  const app = await renderApp({ scenario });
  await openMoreItem('Settings');
  return app;
}

describe('Settings', () => {
  it.each([
    ['When to see a doctor', 'Get emergency help now if'],
    [/Retake intake/, '1 of 8'],
    ['Medical disclaimer', 'Protect your hearing'],
    ['Privacy policy', 'What Sotto stores'],
    ['Terms of use', 'Canceling and refunds'],
  ])('opens %s for a free user', async (rowName, expectedText) => {
    await openSettings();
    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the license of a package', async () => {
    await openSettings();
    await pressButton('Open-source licenses');
    await pressButton(/abort-controller/);

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });

  it('shows the version', async () => {
    await openSettings();

    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  it.each([
    ['Allow higher volume', false],
    ['Keep the limit', true],
  ])(
    'after "%s", stores isVolumeCapEnabled as %s',
    async (answer, expected) => {
      const { store } = await openSettings();
      await pressByRole('switch', /Volume limit/);
      await pressButton(answer);

      expect(store.getState().settings.isVolumeCapEnabled).toBe(expected);
    },
  );

  it('enables the volume cap without a confirmation', async () => {
    const { store } = await openSettings();
    await pressByRole('switch', /Volume limit/);
    await pressButton('Allow higher volume');
    await pressByRole('switch', /Volume limit/);

    expect(store.getState().settings.isVolumeCapEnabled).toBe(true);
  });

  it('enables mixing with other audio', async () => {
    const { store } = await openSettings();
    await pressByRole('switch', /Play alongside other audio/);

    expect(store.getState().settings.shouldMixWithOtherAudio).toBe(true);
  });

  it.each([
    ['free', 'Nothing to restore'],
    ['newSubscriber', 'Premium is active'],
  ] as const)(
    'reports a restore in scenario %s',
    async (scenario, expectedTitle) => {
      await openSettings(scenario);
      await pressButton('Restore purchases');

      expect(
        screen.getByRole('heading', { name: expectedTitle }),
      ).toBeOnTheScreen();
    },
  );
});

describe('Subscription', () => {
  async function openSubscription(scenario: ScenarioName = 'newSubscriber') {
    const app = await openSettings(scenario);
    await pressButton(/Subscription/);
    return app;
  }

  it.each([
    ['free', 'You’re on the free plan'],
    ['newSubscriber', 'You have Premium'],
    ['lapsed', 'Premium has ended'],
  ] as const)(
    'shows the status in scenario %s',
    async (scenario, expectedTitle) => {
      await openSubscription(scenario);

      expect(
        screen.getByRole('heading', { name: expectedTitle }),
      ).toBeOnTheScreen();
    },
  );

  it('shows the store’s expiry', async () => {
    await openSubscription();

    expect(screen.getByText('Jan 8, 2028')).toBeOnTheScreen();
  });

  it('hides an estimated expiry', async () => {
    const { store } = await openSubscription();
    const entitlement = {
      ...store.getState().entitlement,
      isExpiryEstimated: true,
    };
    await runAndRender(() => store.commitChanges({ entitlement }));

    expect(screen.queryByText('Paid through')).toBeNull();
  });

  it('shows a product that was changed in the store’s management sheet', async () => {
    const { services } = await openSubscription();
    await services.billing.purchase('sotto.premium.monthly');
    await pressButton('Manage subscription');

    expect(services.billing.managementOpenCount).toBe(1);
    expect(screen.getByText('Monthly')).toBeOnTheScreen();
  });

  it('reports a management sheet that fails to open', async () => {
    expectLoggedErrors('billing.manageSubscription');
    const { services } = await openSubscription();
    services.billing.behavior = 'fail';
    await pressButton('Manage subscription');

    expect(screen.getByText('The store isn’t responding')).toBeOnTheScreen();
  });
});
