import type { NoiseSpectrum } from '../../audio/filters/noiseFilter';
import { calculateResponseCurve } from '../../audio/responseCurve';
import { convertPositionToFrequency } from '../../domain/hearing/frequency';
import { createRange } from '../../utils/math';

export const CURVE_WIDTH = 320;
export const CURVE_HEIGHT = 72;

const SEGMENT_COUNT = 160;
const PEAK_Y = 10;
const BOTTOM_MARGIN = 2;
const FLOOR_DB = -60;

const FREQUENCIES_HZ = createRange(SEGMENT_COUNT + 1).map(index =>
  convertPositionToFrequency(index / SEGMENT_COUNT),
);

/** Returns the filter response of `spectrum` as an open SVG path on the logarithmic pitch axis. */
export function createResponseCurvePath(
  spectrum: NoiseSpectrum,
  height: number,
): string {
  const floorY = height - BOTTOM_MARGIN;
  const points = calculateResponseCurve(spectrum, FREQUENCIES_HZ).map(
    (levelDb, index) => {
      const x = (index * CURVE_WIDTH) / SEGMENT_COUNT;
      const y = PEAK_Y + Math.min(levelDb / FLOOR_DB, 1) * (floorY - PEAK_Y);
      return `${x} ${y.toFixed(1)}`;
    },
  );
  return `M${points.join('L')}`;
}
