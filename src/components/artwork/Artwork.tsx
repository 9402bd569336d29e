import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useIsRtl } from '../../hooks/useLocale';
import { artworkStyles, type ArtworkSubject } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import {
  type CompositionName,
  COMPOSITIONS,
  createParticles,
  createWavePath,
} from './artworkGeometry';
import { BottomFade } from './BottomFade';

/** How far each wave layer's color lies from `gradientEndColor` toward `foregroundColor`. */
const LAYER_MIX_RATIOS = [0.42, 0.64, 0.83, 1];
const GLOW_RADIUS_RATIO = 3.4;

interface ArtworkProps {
  subject: ArtworkSubject;
  /** `header` fades into the screen's background at its bottom edge. */
  composition: CompositionName;
}

/** Draws a decorative landscape that covers its parent. */
export const Artwork = memo(function ArtworkImage({
  subject,
  composition,
}: ArtworkProps) {
  const id = useId();
  const isRtl = useIsRtl();
  const {
    gradientStartColor,
    gradientEndColor,
    circleColor,
    foregroundColor,
    waveShape,
    particles,
  } = artworkStyles[subject];
  const geometry = COMPOSITIONS[composition];
  const { width, height, circle, horizonY, layerSpacing, waveAmplitude } =
    geometry;

  return (
    <View aria-hidden style={[styles.container, isRtl && styles.mirrored]}>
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
        {particles === 'stars' &&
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
        {particles === 'streaks' &&
          createParticles(geometry).map(({ x, y, weight }) => (
            <Line
              key={x}
              x1={x}
              y1={y}
              x2={x - waveAmplitude}
              y2={y + 3 * waveAmplitude}
              stroke={circleColor}
              strokeLinecap="round"
              strokeWidth={1.4}
              opacity={0.35 + 0.45 * weight}
            />
          ))}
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
      {composition === 'header' && (
        <View style={styles.fade}>
          <BottomFade color={colors.background} startOffset={0.5} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // Overlaps the bottom edge, which would otherwise show as a line after rounding.
  fade: { ...StyleSheet.absoluteFill, bottom: -1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
