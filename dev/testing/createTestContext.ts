import { createI18n } from '../../src/i18n/createI18n';
import { openAppStore } from '../../src/state/openAppStore';
import type { StateContext } from '../../src/state/StateContext';
import { createTestServices, type TestOptions } from './createTestServices';

/** Creates the context that actions take, with nothing running in it. */
export function createTestContext(options?: TestOptions) {
  const services = createTestServices(options);
  const result = openAppStore(services);
  if (result.status !== 'ready') {
    throw new Error(`Failed to open the store: cause "${result.cause}"`);
  }
  const { deviceLanguage, regionCode } = services.localization;
  return {
    services,
    store: result.store,
    i18n: createI18n(deviceLanguage, regionCode),
  } satisfies StateContext;
}
