import type { NoiseType } from '../../src/domain/schemas/sound';
import { waveColors } from '../../src/theme/artwork';
import {
  type Composition,
  createParticles,
  createWavePath,
  type WaveShape,
} from './waveGeometry';

/** How far each wave layer's color lies from `gradientEndColor` toward the nearest layer's. */
const LAYER_MIX_RATIOS = [0.42, 0.64, 0.83, 1];
const GLOW_RADIUS_RATIO = 3.4;

interface WaveStyle {
  gradientStartColor: string;
  gradientEndColor: string;
  circleColor: string;
  waveShape: WaveShape;
  hasStars: boolean;
}

const WAVE_STYLES: Record<NoiseType, WaveStyle> = {
  notched: {
    gradientStartColor: '#0B3340',
    gradientEndColor: '#4ECDC4',
    circleColor: '#E2FFF8',
    waveShape: 'valley',
    hasStars: true,
  },
  narrowband: {
    gradientStartColor: '#1B2468',
    gradientEndColor: '#6FA0F5',
    circleColor: '#E0ECFF',
    waveShape: 'peak',
    hasStars: true,
  },
  white: {
    gradientStartColor: '#39425E',
    gradientEndColor: '#C9D3E8',
    circleColor: '#FFFFFF',
    waveShape: 'ripples',
    hasStars: false,
  },
  pink: {
    gradientStartColor: '#4A1D52',
    gradientEndColor: '#F08BA8',
    circleColor: '#FFE3D6',
    waveShape: 'slope',
    hasStars: false,
  },
  brown: {
    gradientStartColor: '#35190F',
    gradientEndColor: '#D98A4B',
    circleColor: '#FFE2B0',
    waveShape: 'dunes',
    hasStars: false,
  },
};

/** Interpolates between two #RRGGBB colors. */
function mixColors(
  startColor: string,
  endColor: string,
  ratio: number,
): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (color: string) =>
      parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(
      (1 - ratio) * readChannel(startColor) + ratio * readChannel(endColor),
    );
  });
  return `rgb(${channels.join(',')})`;
}

/** Draws the landscape of a plain noise, whose hills have the shape of its spectrum. */
export function createWaveSvg(
  noiseType: NoiseType,
  composition: Composition,
): string {
  const {
    gradientStartColor,
    gradientEndColor,
    circleColor,
    waveShape,
    hasStars,
  } = WAVE_STYLES[noiseType];
  const { width, height, circle, horizonY, layerSpacing } = composition;
  const stars = createParticles(composition).map(
    ({ x, y, weight }) =>
      `<circle cx="${x}" cy="${y}" r="${0.45 + 0.6 * weight}" fill="${circleColor}" opacity="${0.25 + 0.55 * weight}"/>`,
  );
  const layers = LAYER_MIX_RATIOS.map((mixRatio, layerIndex) => {
    const path = createWavePath(composition, waveShape, layerIndex);
    const color = mixColors(gradientEndColor, waveColors[noiseType], mixRatio);
    return `<path d="${path}" fill="${color}"/>`;
  });

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${gradientStartColor}"/>
      <stop offset="${(horizonY + 1.5 * layerSpacing) / height}" stop-color="${gradientEndColor}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${circleColor}" stop-opacity="0.55"/>
      <stop offset="1" stop-color="${circleColor}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    ${hasStars ? stars.join('') : ''}
    <circle cx="${circle.cx}" cy="${circle.cy}" r="${circle.r * GLOW_RADIUS_RATIO}" fill="url(#glow)"/>
    <circle cx="${circle.cx}" cy="${circle.cy}" r="${circle.r}" fill="${circleColor}"/>
    ${layers.join('')}
  </svg>`;
}
