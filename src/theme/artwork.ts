export type WaveShape =
  'hills' | 'valley' | 'peak' | 'ripples' | 'slope' | 'dunes' | 'crests';

interface ArtworkStyle {
  gradientStartColor: string;
  gradientEndColor: string;
  circleColor: string;
  foregroundColor: string;
  waveShape: WaveShape;
  particles: 'none' | 'stars' | 'streaks';
}

export const artworkStyles = {
  relief: {
    gradientStartColor: '#2B2170',
    gradientEndColor: '#8E6FE8',
    circleColor: '#FFD9C7',
    foregroundColor: '#17123F',
    waveShape: 'hills',
    particles: 'stars',
  },
  sleep: {
    gradientStartColor: '#070B26',
    gradientEndColor: '#2A3A8C',
    circleColor: '#E8ECFF',
    foregroundColor: '#0F1540',
    waveShape: 'hills',
    particles: 'stars',
  },
  focus: {
    gradientStartColor: '#12352B',
    gradientEndColor: '#7CCB8F',
    circleColor: '#F4FFD9',
    foregroundColor: '#0A2019',
    waveShape: 'slope',
    particles: 'none',
  },
  notched: {
    gradientStartColor: '#0B3340',
    gradientEndColor: '#4ECDC4',
    circleColor: '#E2FFF8',
    foregroundColor: '#07202A',
    waveShape: 'valley',
    particles: 'stars',
  },
  narrowband: {
    gradientStartColor: '#1B2468',
    gradientEndColor: '#6FA0F5',
    circleColor: '#E0ECFF',
    foregroundColor: '#101542',
    waveShape: 'peak',
    particles: 'stars',
  },
  white: {
    gradientStartColor: '#39425E',
    gradientEndColor: '#C9D3E8',
    circleColor: '#FFFFFF',
    foregroundColor: '#1E2438',
    waveShape: 'ripples',
    particles: 'none',
  },
  pink: {
    gradientStartColor: '#4A1D52',
    gradientEndColor: '#F08BA8',
    circleColor: '#FFE3D6',
    foregroundColor: '#2A1033',
    waveShape: 'slope',
    particles: 'none',
  },
  brown: {
    gradientStartColor: '#35190F',
    gradientEndColor: '#D98A4B',
    circleColor: '#FFE2B0',
    foregroundColor: '#1F0F0A',
    waveShape: 'dunes',
    particles: 'none',
  },
  rain: {
    gradientStartColor: '#18233A',
    gradientEndColor: '#5F7FA8',
    circleColor: '#D5E2F5',
    foregroundColor: '#0C1322',
    waveShape: 'hills',
    particles: 'streaks',
  },
  ocean: {
    gradientStartColor: '#0A2A4A',
    gradientEndColor: '#3FA7D6',
    circleColor: '#E3F6FF',
    foregroundColor: '#061829',
    waveShape: 'crests',
    particles: 'none',
  },
  music: {
    gradientStartColor: '#251A5E',
    gradientEndColor: '#7F8CF0',
    circleColor: '#EEE8FF',
    foregroundColor: '#120E38',
    waveShape: 'ripples',
    particles: 'stars',
  },
} satisfies Record<string, ArtworkStyle>;

export type ArtworkSubject = keyof typeof artworkStyles;

/** Sotto's mark, a wave that decays to a flat line. Stroke it with round caps. */
export const MARK_PATH =
  'M3 20C4.5 12 5.5 3 8 3C12 3 13 36 17.5 36C22 36 22.5 9.5 26.5 9.5C30.5 9.5 31 27 35 27C39 27 39.5 16.5 43.5 16.5C47 16.5 48 21.5 51.5 21.5C54 21.5 55 20 57.5 20H63';
export const MARK_VIEW_BOX = '0 0 66 40';
