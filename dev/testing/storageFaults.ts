import type { KeyValueStore } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/Services';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { readAllValues } from './storageServices';

type Instances = Services['keyValueStores'];

/**
 * - `error`: one call throws and the process continues.
 * - `crash`: that call and every later one throws.
 * - `crashWithDataLoss`: a crash that also empties the instance being written.
 */
export const FAULT_KINDS = ['error', 'crash', 'crashWithDataLoss'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

interface FaultOutcome {
  /** What the next launch finds. */
  instances: Instances;
  hasSucceeded: boolean;
}

/**
 * Runs an operation on copies of `instances`: once with a fault at each of its
 * storage calls, then once without. Calls that `prepareOperation` makes itself
 * never fail. Returns the distinct outcomes.
 */
export async function injectFaultAtEveryCall(
  instances: Instances,
  faultKind: FaultKind,
  prepareOperation: (faultyInstances: Instances) => () => unknown,
): Promise<FaultOutcome[]> {
  const outcomes = new Map<string, FaultOutcome>();
  let callIndex = 0;
  let injector: FaultInjector;
  do {
    const copies = [
      copyInstance(instances[0]),
      copyInstance(instances[1]),
    ] as const;
    injector = new FaultInjector(faultKind);
    const runOperation = prepareOperation([
      injector.wrapInstance(copies[0]),
      injector.wrapInstance(copies[1]),
    ]);
    injector.remainingCallCount = callIndex++;
    const [result] = await Promise.allSettled([
      Promise.resolve().then(runOperation),
    ]);
    const hasSucceeded = result.status === 'fulfilled';
    const outcomeKey = JSON.stringify([
      hasSucceeded,
      copies.map(readAllValues),
    ]);
    outcomes.set(outcomeKey, { instances: copies, hasSucceeded });
  } while (injector.hasFaulted);
  return [...outcomes.values()];
}

class FaultInjector {
  /** The number of calls that succeed before the fault. */
  remainingCallCount = Infinity;
  hasFaulted = false;

  constructor(private readonly faultKind: FaultKind) {}

  wrapInstance(instance: KeyValueStore): KeyValueStore {
    return {
      getString: key => this.interceptCall(instance, 'read').getString(key),
      getAllKeys: () => this.interceptCall(instance, 'read').getAllKeys(),
      set: (key, value) =>
        this.interceptCall(instance, 'write').set(key, value),
      remove: key => this.interceptCall(instance, 'write').remove(key),
      clearAll: () => this.interceptCall(instance, 'write').clearAll(),
    };
  }

  private interceptCall(instance: KeyValueStore, access: 'read' | 'write') {
    if (this.hasFaulted && this.faultKind !== 'error') {
      throw new Error('Storage call after an injected crash');
    }
    if (this.remainingCallCount-- !== 0) {
      return instance;
    }
    this.hasFaulted = true;
    if (this.faultKind === 'crashWithDataLoss' && access === 'write') {
      instance.clearAll();
    }
    throw new Error(`Injected fault of kind ${this.faultKind}`);
  }
}

function copyInstance(instance: KeyValueStore): KeyValueStore {
  const copy = new FakeKeyValueStore();
  Object.entries(readAllValues(instance)).forEach(([key, value]) =>
    copy.set(key, value),
  );
  return copy;
}
