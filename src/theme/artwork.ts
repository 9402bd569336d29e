import type { NoiseType } from '../domain/schemas/sound';

export type WaveShape = 'valley' | 'peak' | 'ripples' | 'slope' | 'dunes';

interface WaveStyle {
  gradientStartColor: string;
  gradientEndColor: string;
  circleColor: string;
  foregroundColor: string;
  waveShape: WaveShape;
  hasStars: boolean;
}

/** The abstract artwork of the plain noises. */
export const waveStyles = {
  notched: {
    gradientStartColor: '#0B3340',
    gradientEndColor: '#4ECDC4',
    circleColor: '#E2FFF8',
    foregroundColor: '#07202A',
    waveShape: 'valley',
    hasStars: true,
  },
  narrowband: {
    gradientStartColor: '#1B2468',
    gradientEndColor: '#6FA0F5',
    circleColor: '#E0ECFF',
    foregroundColor: '#101542',
    waveShape: 'peak',
    hasStars: true,
  },
  white: {
    gradientStartColor: '#39425E',
    gradientEndColor: '#C9D3E8',
    circleColor: '#FFFFFF',
    foregroundColor: '#1E2438',
    waveShape: 'ripples',
    hasStars: false,
  },
  pink: {
    gradientStartColor: '#4A1D52',
    gradientEndColor: '#F08BA8',
    circleColor: '#FFE3D6',
    foregroundColor: '#2A1033',
    waveShape: 'slope',
    hasStars: false,
  },
  brown: {
    gradientStartColor: '#35190F',
    gradientEndColor: '#D98A4B',
    circleColor: '#FFE2B0',
    foregroundColor: '#1F0F0A',
    waveShape: 'dunes',
    hasStars: false,
  },
} satisfies Record<NoiseType, WaveStyle>;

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
  return isSceneName(subject)
    ? sceneColors[subject]
    : waveStyles[subject].foregroundColor;
}

/** Sotto's mark, a wave that decays to a flat line. Stroke it with round caps. */
export const MARK_PATH =
  'M3 20C4.5 12 5.5 3 8 3C12 3 13 36 17.5 36C22 36 22.5 9.5 26.5 9.5C30.5 9.5 31 27 35 27C39 27 39.5 16.5 43.5 16.5C47 16.5 48 21.5 51.5 21.5C54 21.5 55 20 57.5 20H63';
export const MARK_VIEW_BOX = '0 0 66 40';
