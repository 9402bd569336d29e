import { Circle, G, Path } from 'react-native-svg';
import type { Ear, Threshold } from '../../domain/schemas/calibration';
import { earColors } from '../../theme/colors';

const ARROW_PATHS = {
  alwaysHeard: 'M0 -8V-17M-3.5 -13.5L0 -17L3.5 -13.5',
  neverHeard: 'M0 8V17M-3.5 13.5L0 17L3.5 13.5',
};

interface ThresholdMarkerProps extends Pick<Threshold, 'outOfRange'> {
  ear: Ear;
  x: number;
  y: number;
}

/** An audiogram symbol: a cross for left, a circle for right, and an arrow when out of range. */
export function ThresholdMarker({
  ear,
  x,
  y,
  outOfRange,
}: ThresholdMarkerProps) {
  return (
    <G
      transform={`translate(${x} ${y})`}
      fill="none"
      stroke={earColors[ear]}
      strokeWidth={2}
      strokeLinecap="round"
    >
      {ear === 'left' ? (
        <Path d="M-4.5 -4.5L4.5 4.5M-4.5 4.5L4.5 -4.5" />
      ) : (
        <Circle r={5.5} />
      )}
      {outOfRange && <Path d={ARROW_PATHS[outOfRange]} />}
    </G>
  );
}
