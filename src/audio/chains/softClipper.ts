import type { AudioNode } from '../../services/AudioNodeFactory';
import { clamp, createRange } from '../../utils/math';
import type { GraphBuilder } from '../GraphBuilder';

/** Smaller samples pass unchanged. */
const KNEE = 0.5;
/** Leaves headroom for the binaural tone and for the phase shift of the notch. */
const CEILING = 0.7;
const CURVE_SEGMENT_COUNT = 40;

const CURVE = createRange(CURVE_SEGMENT_COUNT + 1).map(index => {
  const input = (2 * index) / CURVE_SEGMENT_COUNT - 1;
  const linearPart = clamp(input, -KNEE, KNEE);
  const range = CEILING - KNEE;
  return linearPart + range * Math.tanh((input - linearPart) / range);
});

/** Rounds off rare peaks. It adds harmonics, so it must precede the notch. */
export function addSoftClipper(
  builder: GraphBuilder,
  input: AudioNode,
): AudioNode {
  return builder.addWaveShaper(input, CURVE);
}
