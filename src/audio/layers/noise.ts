import type { AudioNode } from '../../services/AudioNodeFactory';
import type { Filter } from '../filters/Filter';
import { calculateNoiseLoudnessGain } from '../filters/loudness';
import type { GraphBuilder } from '../GraphBuilder';

/**
 * Adds uniform white noise through `filter`, at the level that reaches full
 * volume after `laterFilter`. Flipping the signs of one loop with another
 * extends the period from seconds to over a day.
 */
export function addFilteredNoise(
  builder: GraphBuilder,
  filter: Filter,
  laterFilter: Filter = [],
): AudioNode {
  const noise = builder.addMultiplier(
    builder.addLoop('uniform'),
    builder.addLoop('sign'),
  );
  const gain = calculateNoiseLoudnessGain(
    [...filter, ...laterFilter],
    builder.sampleRate,
  );
  return builder.addScaledFilter(noise, filter, gain);
}
