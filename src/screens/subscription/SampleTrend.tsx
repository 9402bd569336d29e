import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, metricColors } from '../../theme/colors';

const GRID_PATH = 'M0 24H170M0 56H170M0 88H170';
// Each line ends near its starting level, so that the picture promises no improvement.
const LOUDNESS_PATH =
  'M0 44C14 44 18 24 34 24S54 54 72 54 96 30 112 30 132 50 146 50 162 42 170 42';
const DISTRESS_PATH =
  'M0 78C16 78 22 58 38 58S60 90 78 90 100 68 116 68 134 84 148 84 164 78 170 78';
const AREA_OPACITY = 0.45;
const LINE_WIDTH = 2.5;

function TrendLine({ path, color }: { path: string; color: string }) {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={AREA_OPACITY} />
          <Stop offset={0.8} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${path}V112H0Z`} fill={`url(#${gradientId})`} />
      <Path d={path} fill="none" stroke={color} strokeWidth={LINE_WIDTH} />
    </G>
  );
}

/** An illustration of the charts in Insights. It shows no data. */
export function SampleTrend() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 170 112"
      preserveAspectRatio="none"
    >
      <Path d={GRID_PATH} stroke={colors.outline} />
      <TrendLine path={LOUDNESS_PATH} color={metricColors.loudness} />
      <TrendLine path={DISTRESS_PATH} color={metricColors.distress} />
    </Svg>
  );
}
