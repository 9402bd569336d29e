import { createBackupAppData } from '../../../dev/testing/backups/backupFixtures';
import {
  createStorageServices,
  openReadyStore,
  setDiskFull,
} from '../../../dev/testing/storageServices';
import type { AppData } from '../../domain/schemas/appData';
import {
  DataValidationError,
  StorageWriteError,
} from '../../storage/storageErrors';

const data = createBackupAppData();

function openStoreWithData() {
  const services = createStorageServices(data);
  return { services, store: openReadyStore(services) };
}

describe('commitChanges', () => {
  it('stores the initial data with the first change', () => {
    const services = createStorageServices();
    const store = openReadyStore(services);

    store.commitChanges({ intakeDraft: { side: 'left' } });

    expect(openReadyStore(services).getState()).toEqual(store.getState());
  });

  it('reaches storage before it notifies subscribers', () => {
    const { services, store } = openStoreWithData();
    const storedValues: unknown[] = [];
    store.subscribe(() =>
      storedValues.push(services.keyValueStores[0].getString('journal')),
    );

    store.commitChanges({ journal: [] });

    expect(storedValues).toEqual(['[]']);
  });

  it('writes only the keys that changed', () => {
    const { services, store } = openStoreWithData();
    const setSpy = jest.spyOn(services.keyValueStores[0], 'set');

    store.commitChanges({ ...store.getState(), journal: [] });

    expect(setSpy.mock.calls.map(([key]) => key)).toEqual([
      'journal',
      'generation',
    ]);
  });

  it('notifies no subscriber when nothing changed', () => {
    const { store } = openStoreWithData();
    const listener = jest.fn();
    store.subscribe(listener);

    store.commitChanges({ journal: store.getState().journal });

    expect(listener).not.toHaveBeenCalled();
  });

  it.each<[string, Partial<AppData>]>([
    [
      'a value out of range',
      { settings: { ...data.settings, musicVolume: 2 } },
    ],
    ['NaN', { profile: { ...data.profile, matchedFreqHz: NaN } }],
    ['an undefined field', { plan: undefined }],
    [
      'an invalid record',
      { journal: data.journal.map(entry => ({ ...entry, mood: 1.5 })) },
    ],
    ['a repeated id', { sessions: [...data.sessions, ...data.sessions] }],
  ])(
    'rejects %s, so the next launch has the old data',
    (_description, changes) => {
      const { services, store } = openStoreWithData();

      expect(() => store.commitChanges(changes)).toThrow(DataValidationError);
      expect(openReadyStore(services).getState()).toEqual(data);
    },
  );
});

describe.each(['commitChanges', 'replaceData'] as const)(
  '%s on a full disk',
  methodName => {
    function failWrite() {
      const { services, store } = openStoreWithData();
      setDiskFull(services, true);
      expect(() => store[methodName]({ ...data, journal: [] })).toThrow(
        StorageWriteError,
      );
      setDiskFull(services, false);
      return { services, store };
    }

    it('leaves the state unchanged', () => {
      expect(failWrite().store.getState()).toEqual(data);
    });

    it('leaves the stored data unchanged', () => {
      expect(openReadyStore(failWrite().services).getState()).toEqual(data);
    });

    it.each([0, 1] as const)(
      'has a complete copy outside instance %i after the next commit',
      index => {
        const { services, store } = failWrite();

        store.commitChanges({ presets: [] });
        services.keyValueStores[index].clearAll();

        expect(openReadyStore(services).getState()).toEqual({
          ...data,
          presets: [],
        });
      },
    );
  },
);
