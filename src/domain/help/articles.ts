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

/** Stored rather than counted, so that a list of articles loads no text. A test keeps it true. */
export const READING_MINUTES: Record<ArticleId, number> = {
  newToTinnitus: 2,
  flareUps: 2,
  sleep: 2,
  hearingAids: 2,
  soundSensitivity: 2,
  pills: 2,
  usingSound: 2,
  appointment: 2,
};
