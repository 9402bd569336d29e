/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Creates a record id from the creation time and a random suffix. */
export function createId(now: Date, random: RandomSource): string {
  const suffix = Math.floor(random() * 2 ** 40).toString(36);
  return `${now.getTime().toString(36)}-${suffix}`;
}
