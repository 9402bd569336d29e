import type { LanguageCode } from '../../src/domain/language';
import type { AppData } from '../../src/domain/schemas/appData';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {
  createScenarioData,
  type ScenarioName,
} from '../scenarios/createScenarioData';
import { seedServices } from '../scenarios/seedServices';

export interface TestOptions {
  scenario?: ScenarioName;
  /** Replaces fields of the scenario's data. */
  data?: Partial<AppData>;
  deviceLanguage?: LanguageCode;
}

/** Creates fake services whose storage holds a scenario. */
export function createTestServices({
  scenario = 'free',
  data,
  deviceLanguage,
}: TestOptions = {}): FakeServices {
  const services = createFakeServices(deviceLanguage);
  seedServices(services, {
    ...createScenarioData(scenario, services.clock.getNow()),
    ...data,
  });
  return services;
}
