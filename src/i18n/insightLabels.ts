import type { TFunction } from 'i18next';
import { isNoiseType, type SoundKind } from '../domain/insights/listening';
import {
  getDistressDifference,
  type Pattern,
} from '../domain/insights/patterns';

export function getSoundKindName(t: TFunction, soundKind: SoundKind): string {
  return isNoiseType(soundKind)
    ? t(`sound.noiseName.${soundKind}`)
    : t(`sound.ambienceName.${soundKind}`);
}

export function getPatternTitle(t: TFunction, pattern: Pattern): string {
  const { factor } = pattern;
  const direction = getDistressDifference(pattern) > 0 ? 'higher' : 'lower';
  switch (factor.kind) {
    case 'tag':
      return t(`insights.pattern.${direction}.tag`, {
        tag: t(`journal.tag.${factor.tag}`),
      });
    case 'customTag':
      return t(`insights.pattern.${direction}.tag`, { tag: factor.name });
    default:
      return t(`insights.pattern.${direction}.${factor.kind}`);
  }
}
