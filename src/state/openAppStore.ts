import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createInitialData } from '../domain/appData/initialData';
import type { AppData } from '../domain/schemas/appData';
import type { Services } from '../services/Services';
import {
  AppDataStorage,
  type StorageServices,
} from '../storage/AppDataStorage';
import { validateChanges } from '../storage/validateChanges';
import type { AppStore } from './AppStore';

export type UnreadableCause = 'corrupt' | 'newerVersion' | 'readFailed';

type OpenAppStoreResult =
  | { status: 'ready'; store: AppStore }
  | { status: 'unreadable'; cause: UnreadableCause };

/** Loads the stored data. Never throws, and never writes over unreadable data. */
export function openAppStore(
  services: StorageServices & Pick<Services, 'clock' | 'random'>,
): OpenAppStoreResult {
  try {
    const storage = new AppDataStorage(services);
    const result = storage.loadData();
    if (result.status === 'corrupt' || result.status === 'newerVersion') {
      return { status: 'unreadable', cause: result.status };
    }
    const data =
      result.status === 'loaded'
        ? result.data
        : createInitialData(services.clock.getNow(), services.random);
    return { status: 'ready', store: createAppStore(storage, data) };
  } catch (error) {
    services.logger.logError('storage.read', error);
    return { status: 'unreadable', cause: 'readFailed' };
  }
}

/** Replaces whatever is stored, readable or not. No `AppStore` may be open. */
export function overwriteStoredData(
  services: StorageServices,
  data: AppData,
): void {
  new AppDataStorage(services).replaceData(data);
}

function createAppStore(
  storage: AppDataStorage,
  initialData: AppData,
): AppStore {
  const { setState, ...readonlyStore } = createStore(() => initialData);
  return {
    ...readonlyStore,
    commitChanges(changes) {
      const previousData = readonlyStore.getState();
      const data = { ...previousData, ...changes };
      if (!shallow(data, previousData)) {
        storage.saveData(data);
        setState(data, true);
      }
    },
    applySettings(settings) {
      validateChanges({ settings }, {});
      setState({ settings });
      storage.saveData(readonlyStore.getState());
    },
    replaceData(data, validData) {
      storage.replaceData(data, validData);
      setState(data, true);
    },
  };
}
