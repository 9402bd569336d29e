import { Fragment } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, metricColors } from '../../theme/colors';

const GRID_PATH = 'M0 24H170M0 56H170M0 88H170';
/** Each line ends near its starting level, so that the picture promises no improvement. */
const LINES = [
  {
    color: metricColors.loudness,
    path: 'M0 44C14 44 18 24 34 24S54 54 72 54 96 30 112 30 132 50 146 50 162 42 170 42',
  },
  {
    color: metricColors.distress,
    path: 'M0 78C16 78 22 58 38 58S60 90 78 90 100 68 116 68 134 84 148 84 164 78 170 78',
  },
];
const AREA_OPACITY = 0.16;
const LINE_WIDTH = 2.5;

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
      {LINES.map(({ color, path }) => (
        <Fragment key={color}>
          <Path d={`${path}V112H0Z`} fill={color} opacity={AREA_OPACITY} />
          <Path d={path} fill="none" stroke={color} strokeWidth={LINE_WIDTH} />
        </Fragment>
      ))}
    </Svg>
  );
}
