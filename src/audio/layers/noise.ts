import type { AudioNode } from '../../services/AudioNodeFactory';
import type { Filter } from '../filters/Filter';
import { calculateNoiseLoudnessGain } from '../filters/loudness';
import type { GraphBuilder } from '../GraphBuilder';

/**
 * Adds white noise, uniform on [−amplitude, amplitude]. Flipping the signs of
 * one loop with another extends the period from seconds to over a day.
 */
export function addWhiteNoise(
  builder: GraphBuilder,
  amplitude: number,
): AudioNode {
  const noise = builder.addMultiplier(
    builder.addLoop('uniform'),
    builder.addLoop('sign'),
  );
  return builder.addGain([noise], amplitude);
}

/** Adds noise with the spectrum of `filter`, at `gain` times the full-volume level. */
export function addFilteredNoise(
  builder: GraphBuilder,
  filter: Filter,
  gain = 1,
): AudioNode {
  const loudnessGain = calculateNoiseLoudnessGain(filter, builder.sampleRate);
  return builder.addFilter(addWhiteNoise(builder, gain * loudnessGain), filter);
}
