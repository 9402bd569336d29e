import { isDeepStrictEqual } from 'node:util';
import {
  createBackupAppData,
  MINIMAL_BACKUP,
} from '../../../dev/testing/backups/backupFixtures';
import { allowLoggedErrors } from '../../../dev/testing/loggedErrors';
import {
  FAULT_KINDS,
  type FaultKind,
  injectFaultAtEveryCall,
} from '../../../dev/testing/storageFaults';
import {
  createStorageServices,
  openReadyStore,
} from '../../../dev/testing/storageServices';
import { createRestoredData } from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { AppData } from '../../domain/schemas/appData';
import type { Services } from '../../services/Services';

type Instances = Services['keyValueStores'];

interface Operation {
  name: string;
  methodName: 'commitChanges' | 'replaceData';
  /** Undefined for empty storage. */
  oldData?: AppData;
  changes: Partial<AppData>;
  /** Committed without faults first, which reverses the order of the instances. */
  previousChanges?: Partial<AppData>;
}

function launchStore(keyValueStores: Instances) {
  return openReadyStore({ ...createStorageServices(), keyValueStores });
}

const initialData = openReadyStore(createStorageServices()).getState();
const storedData = createBackupAppData();
const restoredData = createRestoredData(
  parseBackup(JSON.stringify(MINIMAL_BACKUP)),
  storedData,
);

describe.each<Operation>([
  {
    name: 'first save',
    methodName: 'commitChanges',
    changes: { journal: storedData.journal, plan: storedData.plan },
  },
  {
    name: 'save',
    methodName: 'commitChanges',
    oldData: storedData,
    changes: { journal: [], plan: [] },
  },
  {
    name: 'second save after launch',
    methodName: 'commitChanges',
    oldData: storedData,
    previousChanges: { presets: [...storedData.presets] },
    changes: { journal: [], plan: [] },
  },
  {
    name: 'restore',
    methodName: 'replaceData',
    oldData: storedData,
    changes: restoredData,
  },
  {
    name: 'delete',
    methodName: 'replaceData',
    oldData: storedData,
    changes: initialData,
  },
])('$name', ({ methodName, oldData, changes, previousChanges = {} }) => {
  beforeEach(() => allowLoggedErrors('storage.write', 'storage.read'));

  const expectedOldData = oldData ?? initialData;

  function prepareOperation(instances: Instances) {
    const store = launchStore(instances);
    store.commitChanges(previousChanges);
    return () => store[methodName]({ ...store.getState(), ...changes });
  }

  function interruptOperation(faultKind: FaultKind) {
    const { keyValueStores } = createStorageServices(oldData);
    return injectFaultAtEveryCall(keyValueStores, faultKind, prepareOperation);
  }

  function classifyNextLaunch(instances: Instances) {
    const data = launchStore(instances).getState();
    if (isDeepStrictEqual(data, expectedOldData)) {
      return 'old';
    }
    return isDeepStrictEqual(data, { ...expectedOldData, ...changes })
      ? 'new'
      : 'mixed';
  }

  it.each(FAULT_KINDS)(
    'leaves the whole state that it reported, with a fault of kind %s at any call',
    async faultKind => {
      const outcomes = await interruptOperation(faultKind);

      const results = outcomes.map(
        ({ instances, hasSucceeded }) =>
          `${hasSucceeded ? 'success' : 'failure'}: ${classifyNextLaunch(instances)}`,
      );
      expect(new Set(results)).toEqual(
        new Set(['failure: old', 'success: new']),
      );
    },
  );

  it.each(FAULT_KINDS)(
    'leaves a whole state when the repair at launch also has a fault of kind %s',
    async faultKind => {
      const outcomes = await interruptOperation(faultKind);

      const repairOutcomes = await Promise.all(
        outcomes.map(({ instances }) =>
          injectFaultAtEveryCall(
            instances,
            faultKind,
            faultyInstances => () => launchStore(faultyInstances),
          ),
        ),
      );

      const results = repairOutcomes
        .flat()
        .map(({ instances }) => classifyNextLaunch(instances));
      expect(new Set(results)).toEqual(new Set(['old', 'new']));
    },
  );
});
