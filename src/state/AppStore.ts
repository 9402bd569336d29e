import type { StoreApi } from 'zustand/vanilla';
import type { AppData } from '../domain/schemas/appData';
import type { Settings } from '../domain/schemas/settings';

/**
 * The app's data. A write reaches storage before subscribers see it; a failed
 * write throws `StorageWriteError` and leaves the state unchanged. An invalid
 * value throws `DataValidationError` and never reaches the state.
 */
export interface AppStore extends ReadonlyStore<AppData> {
  /** Atomically writes the fields of `changes` whose reference differs from the state. */
  commitChanges(changes: Partial<AppData>): void;
  /**
   * The exception: `settings` takes effect even if its write throws, so that the sound
   * controls work on a full disk. The next successful write stores it.
   */
  applySettings(settings: Settings): void;
  /**
   * Atomically replaces everything, leaving no old text in the storage files.
   * The records in `validData` have been validated, and are not parsed again.
   */
  replaceData(data: AppData, validData?: Partial<AppData>): void;
}

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
