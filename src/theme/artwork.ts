import type { NoiseType } from '../domain/schemas/sound';

/** The color of the nearest hill in the artwork of each plain noise. */
export const waveColors: Record<NoiseType, string> = {
  notched: '#07202A',
  narrowband: '#101542',
  white: '#1E2438',
  pink: '#2A1033',
  brown: '#1F0F0A',
};

/** The color of the plain lower half of each illustration. */
export const sceneColors = {
  attentionShift: '#101542',
  chimes: '#170F33',
  crickets: '#06161F',
  focus: '#071A16',
  habituation: '#120D36',
  help: '#0F0C2E',
  muscleRelaxation: '#1E0F1E',
  music: '#110D33',
  ocean: '#06142C',
  rain: '#0D1430',
  rainyShore: '#0A1D24',
  reframing: '#131226',
  relaxedBreathing: '#061F27',
  riverAtDusk: '#150E2C',
  sleepReset: '#080B24',
  stream: '#071E21',
  thoughtRecord: '#12163F',
  wind: '#150E27',
};

export type SceneName = keyof typeof sceneColors;
export type ArtworkSubject = NoiseType | SceneName;

export function isSceneName(subject: ArtworkSubject): subject is SceneName {
  return subject in sceneColors;
}

/** Returns the dark color at the bottom of the artwork, for scrims. */
export function getArtworkBaseColor(subject: ArtworkSubject): string {
  return isSceneName(subject) ? sceneColors[subject] : waveColors[subject];
}

/** Sotto's mark, a wave that decays to a flat line. Stroke it with round caps. */
export const MARK_PATH =
  'M3 20C4.5 12 5.5 3 8 3C12 3 13 36 17.5 36C22 36 22.5 9.5 26.5 9.5C30.5 9.5 31 27 35 27C39 27 39.5 16.5 43.5 16.5C47 16.5 48 21.5 51.5 21.5C54 21.5 55 20 57.5 20H63';
export const MARK_VIEW_BOX = '0 0 66 40';
