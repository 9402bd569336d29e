import type { NoiseSpectrum } from '../../audio/filters/noiseFilter';
import { calculateResponseCurve } from '../../audio/responseCurve';
import {
  MAX_FREQUENCY_HZ,
  MIN_FREQUENCY_HZ,
} from '../../domain/hearing/frequency';
import { createRange } from '../../utils/math';

export const CURVE_WIDTH = 320;
export const CURVE_HEIGHT = 72;

const SEGMENT_COUNT = 160;
const OCTAVES_PER_LABEL = 2;
const PEAK_Y = 10;
const BOTTOM_MARGIN = 2;
const FLOOR_DB = -60;

/** Creates a logarithmic axis from `minFrequencyHz` to `MAX_FREQUENCY_HZ`. Positions are in [0, 1]. */
function createAxis(minFrequencyHz: number) {
  const octaveCount = Math.log2(MAX_FREQUENCY_HZ / minFrequencyHz);

  function divideAxis(segmentCount: number): number[] {
    return createRange(segmentCount + 1).map(
      index => minFrequencyHz * 2 ** ((index * octaveCount) / segmentCount),
    );
  }

  return {
    sampleFrequenciesHz: divideAxis(SEGMENT_COUNT),
    labelFrequenciesHz: divideAxis(octaveCount / OCTAVES_PER_LABEL).map(
      Math.round,
    ),
    getPosition: (frequencyHz: number) =>
      Math.log2(frequencyHz / minFrequencyHz) / octaveCount,
  };
}
export type FrequencyAxis = ReturnType<typeof createAxis>;

export const PITCH_AXIS = createAxis(MIN_FREQUENCY_HZ);
/** Starts two octaves lower, where the bass control acts. */
export const FULL_RANGE_AXIS = createAxis(MIN_FREQUENCY_HZ / 4);

/** Returns the filter response of `spectrum` as an open SVG path. */
export function createResponseCurvePath(
  spectrum: NoiseSpectrum,
  height: number,
  axis = PITCH_AXIS,
): string {
  const floorY = height - BOTTOM_MARGIN;
  const points = calculateResponseCurve(spectrum, axis.sampleFrequenciesHz).map(
    (levelDb, index) => {
      const x = (index * CURVE_WIDTH) / SEGMENT_COUNT;
      const y = PEAK_Y + Math.min(levelDb / FLOOR_DB, 1) * (floorY - PEAK_Y);
      return `${x} ${y.toFixed(1)}`;
    },
  );
  return `M${points.join('L')}`;
}
