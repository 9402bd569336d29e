import type { KeyValueStore } from '../../src/services/deviceServices';

export class FakeKeyValueStore implements KeyValueStore {
  /** Makes `set` throw, as on a full disk. */
  isFull = false;
  private readonly values = new Map<string, string>();

  getString(key: string) {
    return this.values.get(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }

  set(key: string, value: string) {
    if (this.isFull) {
      throw new Error(`Failed to set key "${key}": no space left on device`);
    }
    this.values.set(key, value);
  }

  remove(key: string) {
    this.values.delete(key);
  }

  clearAll() {
    this.values.clear();
  }
}
