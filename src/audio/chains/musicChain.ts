import type { EarGains } from '../../domain/hearing/earGains';
import {
  listNotchCentersHz,
  type MusicNotch,
} from '../../domain/music/musicNotch';
import { designNotchFilter } from '../filters/bandFilters';
import type { Filter } from '../filters/Filter';
import type { GraphBuilder } from '../GraphBuilder';
import type { FilterGraph } from '../SoundGraph';
import { addEarBalance } from './earBalance';

/** The phase shift of the notch can double the peaks of a peak-limited recording. */
const HEADROOM_GAIN = 0.5;

/** The lower notch has more rounding noise. It comes first, so that none lands in the higher one. */
function designMusicFilter(notch: MusicNotch, sampleRate: number): Filter {
  return listNotchCentersHz(notch).flatMap(centerHz =>
    designNotchFilter({ ...notch, centerHz }, sampleRate),
  );
}

/**
 * Adds the notches for music. The native engine cannot process the channels of
 * a stereo signal separately, so both ears' pitches are removed from both
 * channels, and unequal `earGains` make the music mono.
 */
export function addMusicChain(
  builder: GraphBuilder,
  notch: MusicNotch,
  earGains: EarGains,
): Pick<FilterGraph, 'input' | 'output'> {
  const input = builder.addGain([], HEADROOM_GAIN);
  const filter = designMusicFilter(notch, builder.sampleRate);
  const notched = builder.addFilter(input, filter);
  const output =
    earGains.left === earGains.right
      ? builder.addGain([notched], earGains.left)
      : addEarBalance(builder, builder.addDownmix(notched), 'both', earGains);
  return { input, output };
}
