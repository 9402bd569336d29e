import type { EarGains } from '../../domain/hearing/earGains';
import { designNotchFilter, type Notch } from '../filters/bandFilters';
import type { GraphBuilder } from '../GraphBuilder';
import type { FilterGraph } from '../SoundGraph';
import { addEarBalance } from './earBalance';

/** The phase shift of the notch can double the peaks of a peak-limited recording. */
const HEADROOM_GAIN = 0.5;

/**
 * Adds the notch for music. The native engine cannot scale the channels of a
 * stereo signal separately, so unequal `earGains` make the music mono.
 */
export function addMusicChain(
  builder: GraphBuilder,
  notch: Notch,
  earGains: EarGains,
): Pick<FilterGraph, 'input' | 'output'> {
  const input = builder.addGain([], HEADROOM_GAIN);
  const filter = designNotchFilter(notch, builder.sampleRate);
  const notched = builder.addFilter(input, filter);
  const output =
    earGains.left === earGains.right
      ? builder.addGain([notched], earGains.left)
      : addEarBalance(builder, builder.addDownmix(notched), 'both', earGains);
  return { input, output };
}
