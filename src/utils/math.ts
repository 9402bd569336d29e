export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** Returns `[0, 1, …, count - 1]`. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
