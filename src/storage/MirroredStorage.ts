import type { KeyValueStore } from '../services/deviceServices';
import type { Logger } from '../services/Logger';
import { StorageWriteError } from './storageErrors';
import {
  type Entries,
  hasSameContents,
  NO_GENERATION,
  readEntries,
  readGeneration,
  rewriteInstance,
  updateInstance,
} from './storageInstance';

const INITIAL_GENERATION = 0;

/**
 * Atomic multi-key writes on two key-value instances.
 *
 * A process that is killed during a write can leave that instance partly
 * written or empty. Therefore only `mirror` is ever written, while `primary`
 * holds a complete state. Once the mirror is complete the two swap roles, and
 * the same write is applied to the new mirror.
 */
export class MirroredStorage {
  private primary: KeyValueStore;
  private mirror: KeyValueStore;
  private isMirrorVerified = false;

  constructor(
    instances: readonly [KeyValueStore, KeyValueStore],
    private readonly logger: Logger,
  ) {
    [this.primary, this.mirror] = instances;
    if (readGeneration(this.mirror) > readGeneration(this.primary)) {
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
    const mirrorResult = parseInstance(this.mirror);
    if (mirrorResult !== null) {
      this.swapRoles();
    }
    return mirrorResult;
  }

  /** Writes `changes` and keeps every other key. */
  commitChanges(changes: Entries): void {
    this.commitWrite(changes, generation => {
      this.repairMirror();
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

  /** Makes the mirror a copy of the primary if it differs. Never throws. */
  tryRepairMirror(): void {
    try {
      this.repairMirror();
    } catch (error) {
      // The primary is intact, and the next commit repeats the repair.
      this.logger.logError('storage.write', error);
    }
  }

  private commitWrite(entries: Entries, write: (generation: number) => void) {
    try {
      if (!this.hasKeys()) {
        // Distinguishes an interrupted first commit from damaged data.
        updateInstance(this.primary, {}, INITIAL_GENERATION);
        updateInstance(this.mirror, {}, INITIAL_GENERATION);
      }
      write(
        Math.max(
          readGeneration(this.primary),
          readGeneration(this.mirror),
          INITIAL_GENERATION,
        ) + 1,
      );
    } catch (error) {
      this.tryRepairMirror();
      throw new StorageWriteError(Object.keys(entries), error);
    }
  }

  private writeBothInstances(write: (instance: KeyValueStore) => void) {
    this.isMirrorVerified = false;
    write(this.mirror);
    this.swapRoles();
    try {
      write(this.mirror);
      this.isMirrorVerified = true;
    } catch (error) {
      // The next launch loads the new primary, so the commit has succeeded.
      this.logger.logError('storage.write', error);
      this.tryRepairMirror();
    }
  }

  private repairMirror() {
    if (!this.isMirrorVerified && !hasSameContents(this.primary, this.mirror)) {
      rewriteInstance(
        this.mirror,
        readEntries(this.primary),
        readGeneration(this.primary),
      );
    }
    this.isMirrorVerified = true;
  }

  private hasKeys() {
    return [this.primary, this.mirror].some(
      instance => instance.getAllKeys().length > 0,
    );
  }

  private swapRoles() {
    [this.primary, this.mirror] = [this.mirror, this.primary];
  }
}
