import type { AppData } from '../domain/schemas/appData';
import type { ReadonlyStore } from './ReadonlyStore';

/**
 * The app's data. A write reaches storage before subscribers see it; a failed
 * write throws `StorageWriteError` and leaves the state unchanged.
 */
export interface AppStore extends ReadonlyStore<AppData> {
  /** Atomically writes the fields of `changes` whose reference differs from the state. */
  commitChanges(changes: Partial<AppData>): void;
  /** Atomically replaces everything, leaving no old text in the storage files. */
  replaceData(data: AppData): void;
}
