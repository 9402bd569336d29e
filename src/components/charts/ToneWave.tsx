import Svg, { Polyline } from 'react-native-svg';
import { convertFrequencyToPosition } from '../../domain/hearing/frequency';
import { colors } from '../../theme/colors';
import { createRange } from '../../utils/math';

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 84;
const AMPLITUDE = 39;
const ENVELOPE_WIDTH = 0.26;
const MIN_CYCLE_COUNT = 3;
const MAX_CYCLE_COUNT = 16;

/** The main wave and two fainter copies behind it. */
const TRACES = [
  { phaseRad: 2.2, scale: 0.45, opacity: 0.2, strokeWidth: 1.2 },
  { phaseRad: 1.1, scale: 0.7, opacity: 0.3, strokeWidth: 1.2 },
  { phaseRad: 0, scale: 1, opacity: 1, strokeWidth: 2.4 },
];

function createPoints(
  cycleCount: number,
  phaseRad: number,
  scale: number,
): string {
  return createRange(VIEW_WIDTH + 1)
    .map(x => {
      const offset = x / VIEW_WIDTH - 0.5;
      const envelope = Math.exp(-((offset / ENVELOPE_WIDTH) ** 2));
      const y =
        VIEW_HEIGHT / 2 -
        AMPLITUDE *
          scale *
          envelope *
          Math.cos(2 * Math.PI * cycleCount * offset + phaseRad);
      return `${x},${y.toFixed(1)}`;
    })
    .join(' ');
}

interface ToneWaveProps {
  frequencyHz: number;
  color?: string;
  height?: number;
}

/** A wave whose cycle count follows `frequencyHz`. */
export function ToneWave({
  frequencyHz,
  color = colors.accent,
  height = VIEW_HEIGHT,
}: ToneWaveProps) {
  const cycleCount =
    MIN_CYCLE_COUNT +
    (MAX_CYCLE_COUNT - MIN_CYCLE_COUNT) *
      convertFrequencyToPosition(frequencyHz);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {TRACES.map(({ phaseRad, scale, ...strokeProps }) => (
        <Polyline
          key={phaseRad}
          points={createPoints(cycleCount, phaseRad, scale)}
          fill="none"
          stroke={color}
          strokeLinejoin="round"
          {...strokeProps}
        />
      ))}
    </Svg>
  );
}
