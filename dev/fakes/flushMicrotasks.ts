/** Exceeds the depth of the longest promise chain that a burst of playback commands creates. */
const MICROTASK_TURN_COUNT = 200;

/** Lets promise chains settle without a timer, since tests freeze all timers. */
export async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) {
    await Promise.resolve();
  }
}
