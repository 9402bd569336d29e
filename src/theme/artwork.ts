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
