import type { KeyValueStore } from '../../src/services/deviceServices';

export class LocalStorageStore implements KeyValueStore {
  constructor(private readonly keyPrefix: string) {}

  getString(key: string) {
    return localStorage.getItem(this.keyPrefix + key) ?? undefined;
  }

  getAllKeys() {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(this.keyPrefix))
      .map(key => key.slice(this.keyPrefix.length));
  }

  set(key: string, value: string) {
    localStorage.setItem(this.keyPrefix + key, value);
  }

  remove(key: string) {
    localStorage.removeItem(this.keyPrefix + key);
  }

  clearAll() {
    this.getAllKeys().forEach(key => this.remove(key));
  }
}
