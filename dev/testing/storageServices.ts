import type { AppData } from '../../src/domain/schemas/appData';
import type { KeyValueStore } from '../../src/services/deviceServices';
import type { AppStore } from '../../src/state/AppStore';
import {
  openAppStore,
  overwriteStoredData,
} from '../../src/state/openAppStore';
import { createSeededRandom } from '../fakes/createSeededRandom';
import { FakeClock } from '../fakes/FakeClock';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { fakeLogger } from '../fakes/fakeLogger';
import { allowLoggedErrors } from './loggedErrors';

/** Returns the services that `openAppStore` needs, with `data` already stored. */
export function createStorageServices(data?: AppData) {
  const services = {
    keyValueStores: [new FakeKeyValueStore(), new FakeKeyValueStore()] as const,
    clock: new FakeClock(),
    logger: fakeLogger,
    random: createSeededRandom(1),
  };
  if (data) {
    overwriteStoredData(services, data);
  }
  return services;
}

export function openReadyStore(
  services: Parameters<typeof openAppStore>[0],
): AppStore {
  const result = openAppStore(services);
  if (result.status !== 'ready') {
    throw new Error(`Expected status ready, received cause ${result.cause}`);
  }
  return result.store;
}

export function readAllValues(instance: KeyValueStore): Record<string, string> {
  return Object.fromEntries(
    instance.getAllKeys().map(key => [key, instance.getString(key) ?? '']),
  );
}

/** A full disk also allows the current test to log failed writes. */
export function setDiskFull(
  { keyValueStores }: { keyValueStores: readonly FakeKeyValueStore[] },
  isFull: boolean,
): void {
  allowLoggedErrors('storage.write');
  keyValueStores.forEach(instance => {
    instance.isFull = isFull;
  });
}
