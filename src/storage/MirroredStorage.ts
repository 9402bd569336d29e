import type { KeyValueStore } from '../services/KeyValueStore';
import {
  type Entries,
  hasSameContents,
  NO_GENERATION,
  readEntries,
  readGeneration,
  rewriteInstance,
  updateInstance,
} from './storageInstance';
import { StorageWriteError } from './StorageWriteError';

const INITIAL_GENERATION = 0;

/**
 * Atomic multi-key writes on two key-value instances.
 *
 * A process that is killed during a write can leave that instance partly
 * written or empty. Therefore only `replica` is ever written, while `primary`
 * holds a complete state. Once the replica is complete the two swap roles, and
 * the same write is applied to the new replica.
 */
export class MirroredStorage {
  private primary: KeyValueStore;
  private replica: KeyValueStore;
  private isReplicaVerified = false;

  constructor(instances: readonly [KeyValueStore, KeyValueStore]) {
    [this.primary, this.replica] = instances;
    if (readGeneration(this.replica) > readGeneration(this.primary)) {
      this.swapRoles();
    }
  }

  /** Returns whether no commit has ever completed. */
  isEmpty(): boolean {
    return (
      !this.hasKeys() || readGeneration(this.primary) === INITIAL_GENERATION
    );
  }

  /**
   * Returns the result of `parseEntries` for the newest complete instance where
   * it is not null, and makes that instance the primary. Writes nothing.
   */
  loadEntries<Result>(
    parseEntries: (entries: Entries) => Result | null,
  ): Result | null {
    const parseInstance = (instance: KeyValueStore) =>
      readGeneration(instance) === NO_GENERATION
        ? null
        : parseEntries(readEntries(instance));

    const primaryResult = parseInstance(this.primary);
    if (primaryResult !== null) {
      return primaryResult;
    }
    const replicaResult = parseInstance(this.replica);
    if (replicaResult !== null) {
      this.swapRoles();
    }
    return replicaResult;
  }

  /** Writes `changes` and keeps every other key. */
  commitChanges(changes: Entries): void {
    this.commitWrite(changes, generation => {
      this.repairReplica();
      this.writeBothInstances(instance =>
        updateInstance(instance, changes, generation),
      );
    });
  }

  /** Erases both instances and writes `entries`. */
  replaceEntries(entries: Entries): void {
    this.commitWrite(entries, generation =>
      this.writeBothInstances(instance =>
        rewriteInstance(instance, entries, generation),
      ),
    );
  }

  /** Makes the replica a copy of the primary if it differs. Never throws. */
  tryRepairReplica(): void {
    try {
      this.repairReplica();
    } catch {
      // The primary is intact, and the next commit repeats the repair.
    }
  }

  private commitWrite(entries: Entries, write: (generation: number) => void) {
    try {
      if (!this.hasKeys()) {
        // Distinguishes an interrupted first commit from damaged data.
        updateInstance(this.primary, {}, INITIAL_GENERATION);
        updateInstance(this.replica, {}, INITIAL_GENERATION);
      }
      write(
        Math.max(
          readGeneration(this.primary),
          readGeneration(this.replica),
          INITIAL_GENERATION,
        ) + 1,
      );
    } catch (error) {
      this.tryRepairReplica();
      throw new StorageWriteError(Object.keys(entries), error);
    }
  }

  private writeBothInstances(write: (instance: KeyValueStore) => void) {
    this.isReplicaVerified = false;
    write(this.replica);
    this.swapRoles();
    try {
      write(this.replica);
      this.isReplicaVerified = true;
    } catch {
      // The next launch loads the new primary, so the commit has succeeded.
      this.tryRepairReplica();
    }
  }

  private repairReplica() {
    if (
      !this.isReplicaVerified &&
      !hasSameContents(this.primary, this.replica)
    ) {
      rewriteInstance(
        this.replica,
        readEntries(this.primary),
        readGeneration(this.primary),
      );
    }
    this.isReplicaVerified = true;
  }

  private hasKeys() {
    return [this.primary, this.replica].some(
      instance => instance.getAllKeys().length > 0,
    );
  }

  private swapRoles() {
    [this.primary, this.replica] = [this.replica, this.primary];
  }
}
