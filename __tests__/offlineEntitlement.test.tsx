import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../dev/fakes/createFakeServices';
import { createTestServices } from '../dev/testing/createTestServices';
import {
  getSlider,
  openTab,
  queryPaywall,
  runAndRender,
} from '../dev/testing/interactions';
import {
  allowLoggedErrors,
  expectLoggedErrors,
} from '../dev/testing/loggedErrors';
import { renderApp } from '../dev/testing/renderApp';

const END_OF_GRACE = '2028-01-11T20:00:00.000Z';
const AFTER_GRACE = '2028-01-11T20:00:00.001Z';

describe('acceptance check 11: offline entitlement', () => {
  let services: FakeServices;

  async function openJournal() {
    await renderApp({ services });
    await openTab('Journal');
  }

  beforeEach(() => {
    services = createTestServices({ scenario: 'newSubscriber' });
    services.network.setIsConnected(false);
    services.billing.behavior = 'fail';
  });

  it.each(['fail', 'timeout'] as const)(
    'opens the Journal when billing has behavior %s',
    async behavior => {
      allowLoggedErrors('billing.checkEntitlement');
      services.billing.behavior = behavior;
      await openJournal();

      expect(getSlider(/loudness/i)).toBeOnTheScreen();
      expect(queryPaywall()).toBeNull();
    },
  );

  it('opens the Journal when the store’s offline cache is empty', async () => {
    services.billing.behavior = 'succeed';
    services.billing.revokeSubscription();
    await openJournal();

    expect(getSlider(/loudness/i)).toBeOnTheScreen();
  });

  it('opens the Journal at the last instant of grace', async () => {
    expectLoggedErrors('billing.checkEntitlement');
    services.clock.setNow(END_OF_GRACE);
    await openJournal();

    expect(getSlider(/loudness/i)).toBeOnTheScreen();
  });

  it('locks the Journal one millisecond after grace', async () => {
    expectLoggedErrors('billing.checkEntitlement');
    services.clock.setNow(AFTER_GRACE);
    await openJournal();

    expect(
      screen.getByRole('button', { name: 'See Premium' }),
    ).toBeOnTheScreen();
  });

  it('unlocks the Journal when reconnecting reveals a renewal', async () => {
    expectLoggedErrors('billing.checkEntitlement');
    services.clock.setNow(AFTER_GRACE);
    await openJournal();
    services.billing.behavior = 'succeed';
    await services.billing.purchase('sotto.premium.annual');
    await runAndRender(() => services.network.setIsConnected(true));

    expect(getSlider(/loudness/i)).toBeOnTheScreen();
  });
});
