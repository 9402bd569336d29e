/** Synchronous persistent storage. A write that fails throws. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}
