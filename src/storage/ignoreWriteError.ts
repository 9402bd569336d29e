import { StorageWriteError } from './StorageWriteError';

/** Runs a `write` whose failure must not fail the caller's operation. */
export function ignoreWriteError(write: () => void): void {
  try {
    write();
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
  }
}
