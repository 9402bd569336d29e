import type { Services } from '../../src/services/Services';
import type { FakeBilling } from '../FakeBilling';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { fakeLogger } from '../fakes/fakeLogger';
import { createScenarioData } from '../scenarios/createScenarioData';
import { seedServices } from '../scenarios/seedServices';
import { LocalStorageStore } from './LocalStorageStore';
import type { PreviewOptions } from './previewOptions';

const SUBSCRIPTION_KEY = 'sotto.subscription';

/**
 * A scenario lives in memory and starts over on reload. Without one, the data
 * and the subscription in `billing` persist in `localStorage`.
 */
export function createBrowserStores(
  { scenario, storage }: PreviewOptions,
  billing: FakeBilling,
  now: Date,
): Services['keyValueStores'] {
  if (!scenario) {
    persistSubscription(billing);
    return [
      new LocalStorageStore('sotto.primary.'),
      new LocalStorageStore('sotto.mirror.'),
    ];
  }

  const keyValueStores = [
    new FakeKeyValueStore(),
    new FakeKeyValueStore(),
  ] as const;
  seedServices(
    { billing, keyValueStores, logger: fakeLogger },
    createScenarioData(scenario, now),
  );
  for (const keyValueStore of keyValueStores) {
    keyValueStore.isFull = storage === 'full';
    if (storage === 'corrupt') {
      keyValueStore.set('profile', '{');
    }
  }
  return keyValueStores;
}

function persistSubscription(billing: FakeBilling): void {
  const storedSubscription = localStorage.getItem(SUBSCRIPTION_KEY);
  if (storedSubscription) {
    billing.entitlement = JSON.parse(storedSubscription);
  }
  window.addEventListener('pagehide', () =>
    localStorage.setItem(SUBSCRIPTION_KEY, JSON.stringify(billing.entitlement)),
  );
}
