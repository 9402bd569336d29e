import type { AmbienceId } from '../../domain/schemas/sound';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { Ambience, AmbienceChannel } from '../ambiences/Ambience';
import { CHIMES } from '../ambiences/chimes';
import { CRICKETS } from '../ambiences/crickets';
import { OCEAN } from '../ambiences/ocean';
import { RAIN } from '../ambiences/rain';
import { STREAM } from '../ambiences/stream';
import { WIND } from '../ambiences/wind';
import { calculateWeightedPower } from '../filters/loudness';
import type { NoiseFilters } from '../filters/noiseFilter';
import { interpolateOctaveLevels } from '../filters/PowerSpectrum';
import type { GraphBuilder } from '../GraphBuilder';

const AMBIENCES: Record<AmbienceId, Ambience> = {
  rain: RAIN,
  ocean: OCEAN,
  stream: STREAM,
  wind: WIND,
  crickets: CRICKETS,
  chimes: CHIMES,
};

/** Adds an ambience, scaled so that the `tone` filter after it does not change its loudness. */
export function addAmbience(
  builder: GraphBuilder,
  id: AmbienceId,
  channel: AmbienceChannel,
  { tone, notch }: NoiseFilters,
): AudioNode {
  const ambience = AMBIENCES[id];
  const signal = ambience.addSignal(builder, channel);
  if (tone.length === 0) {
    return signal;
  }
  const spectrum = [
    ...interpolateOctaveLevels(ambience.octaveLevelsDb),
    ...(ambience.listPartials?.(channel, builder.sampleRate) ?? []),
  ];
  const powerRatio =
    calculateWeightedPower(spectrum, notch, builder.sampleRate) /
    calculateWeightedPower(spectrum, [...tone, ...notch], builder.sampleRate);
  return builder.addGain([signal], Math.sqrt(powerRatio));
}
