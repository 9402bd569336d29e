import { createI18n } from '../../src/i18n/createI18n';
import { createStateContext } from '../../src/state/StateContext';
import { createTestServices, type TestOptions } from './createTestServices';
import { openReadyStore } from './storageServices';

/** Creates the context that actions take, with nothing running in it. */
export function createTestContext(options?: TestOptions) {
  const services = createTestServices(options);
  const { deviceLanguage, regionCode } = services.localization;
  const i18n = createI18n(deviceLanguage, regionCode);
  return {
    ...createStateContext(openReadyStore(services), services, i18n),
    services,
  };
}
