import { memo, useId } from 'react';
import { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { NoiseSpectrum } from '../../audio/filters/noiseFilter';
import { isTunedNoiseType } from '../../domain/sound/tuning';
import {
  createResponseCurvePath,
  CURVE_WIDTH,
  type FrequencyAxis,
  PITCH_AXIS,
} from './responseCurvePath';

interface ResponseCurveTraceProps extends NoiseSpectrum {
  axis?: FrequencyAxis;
  height: number;
  color: string;
  markerColor: string;
}

/** The SVG elements of one filter response, with a marker at the pitch of a tuned type. */
export const ResponseCurveTrace = memo(function Trace({
  axis = PITCH_AXIS,
  height,
  color,
  markerColor,
  ...spectrum
}: ResponseCurveTraceProps) {
  const gradientId = useId();
  const path = createResponseCurvePath(spectrum, height, axis);
  const markerX = axis.getPosition(spectrum.centerHz) * CURVE_WIDTH;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.4} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${path}V${height}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {isTunedNoiseType(spectrum.noiseType) && (
        <Line
          x1={markerX}
          x2={markerX}
          y1={0}
          y2={height}
          stroke={markerColor}
          strokeWidth={1.5}
          strokeDasharray="3 4"
        />
      )}
    </>
  );
});
