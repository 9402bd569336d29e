import type { KeyValueStore } from '../services/deviceServices';

export type Entries = Record<string, string>;

/** The commit count. It is absent during a write, so it also marks an instance as complete. */
const GENERATION_KEY = 'generation';

/** The generation of an empty or partly written instance. */
export const NO_GENERATION = -1;

const PADDING_KEY = 'padding';
const PADDING_LENGTH = 32 * 1024;

export function readGeneration(instance: KeyValueStore): number {
  const text = instance.getString(GENERATION_KEY) ?? '';
  return /^\d+$/.test(text) ? Number(text) : NO_GENERATION;
}

export function readEntries(instance: KeyValueStore): Entries {
  return Object.fromEntries(
    instance
      .getAllKeys()
      .filter(key => key !== GENERATION_KEY)
      .map(key => [key, instance.getString(key) ?? '']),
  );
}

export function hasSameContents(
  first: KeyValueStore,
  second: KeyValueStore,
): boolean {
  const keys = first.getAllKeys();
  return (
    keys.length === second.getAllKeys().length &&
    keys.every(key => first.getString(key) === second.getString(key))
  );
}

export function updateInstance(
  instance: KeyValueStore,
  changes: Entries,
  generation: number,
): void {
  instance.remove(GENERATION_KEY);
  Object.entries(changes).forEach(([key, value]) => instance.set(key, value));
  instance.set(GENERATION_KEY, String(generation));
}

export function rewriteInstance(
  instance: KeyValueStore,
  entries: Entries,
  generation: number,
): void {
  eraseInstance(instance);
  updateInstance(instance, entries, generation);
}

/** MMKV's `clearAll` leaves old text in the file's first page; the padding overwrites it. */
function eraseInstance(instance: KeyValueStore) {
  instance.clearAll();
  instance.set(PADDING_KEY, '0'.repeat(PADDING_LENGTH));
  instance.clearAll();
}
