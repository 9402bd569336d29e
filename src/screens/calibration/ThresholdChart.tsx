import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';
import { FrequencyAxisLabels } from '../../components/charts/FrequencyAxisLabels';
import { MAX_LEVEL_DB, MIN_LEVEL_DB } from '../../domain/hearing/calibration';
import type { EarCalibration } from '../../domain/schemas/calibration';
import { colors, earColors } from '../../theme/colors';
import { clamp } from '../../utils/math';
import { ThresholdMarker } from './ThresholdMarker';

const WIDTH = 320;
const HEIGHT = 170;
const INSET_X = 10;
const INSET_Y = 20;
const GRID_LEVELS_DB = [-90, -70, -50, -30, -10];
/** `getX` relies on these being one octave apart. */
const AXIS_FREQUENCIES_HZ = [500, 1000, 2000, 4000, 8000] as const;

function getX(frequencyHz: number): number {
  const position =
    Math.log2(frequencyHz / AXIS_FREQUENCIES_HZ[0]) /
    (AXIS_FREQUENCIES_HZ.length - 1);
  return INSET_X + clamp(position, 0, 1) * (WIDTH - 2 * INSET_X);
}

function getY(levelDb: number): number {
  const position = (levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB);
  return INSET_Y + clamp(position, 0, 1) * (HEIGHT - 2 * INSET_Y);
}

/** Plots both ears' thresholds, softest at the top. `ThresholdLegend` is its text equivalent. */
export function ThresholdChart({
  calibrations,
}: {
  calibrations: readonly EarCalibration[];
}) {
  return (
    <View aria-hidden>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {GRID_LEVELS_DB.map(levelDb => (
            <Line
              key={levelDb}
              x2={WIDTH}
              y1={getY(levelDb)}
              y2={getY(levelDb)}
              stroke={colors.outline}
            />
          ))}
          {calibrations.map(({ ear, thresholds }) => (
            <Fragment key={ear}>
              <Polyline
                points={thresholds
                  .map(
                    ({ freqHz, level: levelDb }) =>
                      `${getX(freqHz)},${getY(levelDb)}`,
                  )
                  .join(' ')}
                fill="none"
                stroke={earColors[ear]}
                strokeWidth={1.5}
                opacity={0.6}
              />
              {thresholds.map(({ freqHz, level: levelDb, outOfRange }) => (
                <ThresholdMarker
                  key={freqHz}
                  ear={ear}
                  x={getX(freqHz)}
                  y={getY(levelDb)}
                  outOfRange={outOfRange}
                />
              ))}
            </Fragment>
          ))}
        </Svg>
      </View>
      <FrequencyAxisLabels frequenciesHz={AXIS_FREQUENCIES_HZ} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: WIDTH / HEIGHT },
});
