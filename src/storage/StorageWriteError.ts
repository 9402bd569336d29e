/** A write did not reach storage, typically because the disk is full. */
export class StorageWriteError extends Error {
  constructor(keys: readonly string[], cause: unknown) {
    super(`Failed to write keys [${keys.join(', ')}]: ${String(cause)}`);
    this.name = 'StorageWriteError';
  }
}
