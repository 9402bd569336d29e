import { DEFAULT_SOUND, type Sound } from '../schemas/sound';

export const DEFAULT_SHAPE = {
  notchBase: DEFAULT_SOUND.notchBase,
  bassDb: DEFAULT_SOUND.bassDb,
  trebleDb: DEFAULT_SOUND.trebleDb,
  balance: DEFAULT_SOUND.balance,
};

const MAX_SLIGHT_BALANCE = 0.4;

/** Summarizes the shape of `sound`. Returns null when no field of the shape affects it. */
export function classifyShape(sound: Sound) {
  const { noiseType, notchBase, bassDb, trebleDb, balance } = sound;
  const hasSoftBase = noiseType === 'notched' && notchBase !== 'white';
  if (trebleDb > bassDb) {
    return hasSoftBase ? 'custom' : 'bright';
  }
  if (trebleDb < bassDb || hasSoftBase) {
    return 'soft';
  }
  return bassDb === 0 && balance === 0 ? null : 'custom';
}

export function classifyBalance(balance: number) {
  if (balance === 0) {
    return 'center';
  }
  const side = balance < 0 ? 'left' : 'right';
  const magnitude = Math.abs(balance);
  if (magnitude === 1) {
    return `${side}.only` as const;
  }
  const degree = magnitude > MAX_SLIGHT_BALANCE ? 'mostly' : 'slightly';
  return `${side}.${degree}` as const;
}
