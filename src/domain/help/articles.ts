/** In reading order. */
export const ARTICLE_IDS = [
  'newToTinnitus',
  'flareUps',
  'sleep',
  'hearingAids',
  'soundSensitivity',
  'pills',
  'usingSound',
  'appointment',
] as const;
export type ArticleId = (typeof ARTICLE_IDS)[number];
