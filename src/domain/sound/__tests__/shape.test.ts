import { DEFAULT_SOUND, type Sound } from '../../schemas/sound';
import { classifyBalance, classifyShape } from '../shape';

it.each<[Partial<Sound>, string | null]>([
  [{}, null],
  [{ noiseType: 'pink', notchBase: 'brown' }, null],
  [{ noiseType: 'notched', notchBase: 'brown' }, 'soft'],
  [{ trebleDb: -6 }, 'soft'],
  [{ bassDb: -6 }, 'bright'],
  [{ bassDb: 3, trebleDb: 3 }, 'custom'],
  [{ noiseType: 'notched', notchBase: 'brown', trebleDb: 1 }, 'custom'],
  [{ balance: 0.5 }, 'custom'],
])('classifyShape maps %j to %s', (changes, expected) => {
  expect(classifyShape({ ...DEFAULT_SOUND, ...changes })).toBe(expected);
});

it.each([
  [-1, 'left.only'],
  [-0.5, 'left.mostly'],
  [-0.4, 'left.slightly'],
  [0, 'center'],
  [0.1, 'right.slightly'],
  [1, 'right.only'],
])('classifyBalance maps %d to %s', (balance, expected) => {
  expect(classifyBalance(balance)).toBe(expected);
});
