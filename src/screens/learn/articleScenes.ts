import type { ArticleId } from '../../domain/help/articles';
import type { SceneName } from '../../theme/artwork';

export const ARTICLE_SCENES: Record<ArticleId, SceneName> = {
  newToTinnitus: 'habituation',
  flareUps: 'wind',
  sleep: 'sleepReset',
  hearingAids: 'chimes',
  soundSensitivity: 'relaxedBreathing',
  pills: 'focus',
  usingSound: 'stream',
  appointment: 'thoughtRecord',
};
