import { memo, useId } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import type { NoiseType } from '../../domain/schemas/sound';
import { waveStyles } from '../../theme/artwork';
import {
  type CompositionName,
  COMPOSITIONS,
  createParticles,
  createWavePath,
} from './artworkGeometry';

/** How far each wave layer's color lies from `gradientEndColor` toward `foregroundColor`. */
const LAYER_MIX_RATIOS = [0.42, 0.64, 0.83, 1];
const GLOW_RADIUS_RATIO = 3.4;

interface WaveArtworkProps {
  noiseType: NoiseType;
  composition: CompositionName;
}

/** Draws the landscape of a plain noise, whose hills have the shape of its spectrum. */
export const WaveArtwork = memo(function WaveImage({
  noiseType,
  composition,
}: WaveArtworkProps) {
  const id = useId();
  const {
    gradientStartColor,
    gradientEndColor,
    circleColor,
    foregroundColor,
    waveShape,
    hasStars,
  } = waveStyles[noiseType];
  const geometry = COMPOSITIONS[composition];
  const { width, height, circle, horizonY, layerSpacing } = geometry;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={gradientStartColor} />
          <Stop
            offset={(horizonY + 1.5 * layerSpacing) / height}
            stopColor={gradientEndColor}
          />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={circleColor} stopOpacity={0.55} />
          <Stop offset={1} stopColor={circleColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}sky)`} />
      {hasStars &&
        createParticles(geometry).map(({ x, y, weight }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={0.45 + 0.6 * weight}
            fill={circleColor}
            opacity={0.25 + 0.55 * weight}
          />
        ))}
      <Circle
        {...circle}
        r={circle.r * GLOW_RADIUS_RATIO}
        fill={`url(#${id}glow)`}
      />
      <Circle {...circle} fill={circleColor} />
      {LAYER_MIX_RATIOS.map((mixRatio, layerIndex) => (
        <Path
          key={mixRatio}
          d={createWavePath(geometry, waveShape, layerIndex)}
          fill={interpolateColor(
            mixRatio,
            [0, 1],
            [gradientEndColor, foregroundColor],
            'RGB',
            { gamma: 1 },
          )}
        />
      ))}
    </Svg>
  );
});
