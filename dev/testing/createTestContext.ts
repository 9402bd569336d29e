import { createI18n } from '../../src/i18n/createI18n';
import type { StateContext } from '../../src/state/StateContext';
import { createTestServices, type TestOptions } from './createTestServices';
import { openReadyStore } from './storageServices';

/** Creates the context that actions take, with nothing running in it. */
export function createTestContext(options?: TestOptions) {
  const services = createTestServices(options);
  const { deviceLanguage, regionCode } = services.localization;
  return {
    services,
    store: openReadyStore(services),
    i18n: createI18n(deviceLanguage, regionCode),
  } satisfies StateContext;
}
