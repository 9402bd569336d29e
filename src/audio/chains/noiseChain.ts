import type { Ear } from '../../domain/schemas/calibration';
import type { Sound } from '../../domain/schemas/sound';
import { getEarCenterHz } from '../../domain/sound/tuning';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { Filter } from '../filters/Filter';
import { calculateNoiseLoudnessGain } from '../filters/loudness';
import { designNoiseFilter } from '../filters/noiseFilter';
import type { GraphBuilder } from '../GraphBuilder';
import { addBinauralTone } from '../layers/binaural';
import { addFilteredNoise, addWhiteNoise } from '../layers/noise';
import { addOcean } from '../layers/ocean';
import { addRain } from '../layers/rain';
import type { VolumeControls } from '../VolumeControls';

const AMBIENCE_LAYERS = { rain: addRain, ocean: addOcean };
const CLAMP_CURVE = [-1, 1];

/** Notched noise stays white here, because its filter follows the ambience mix. */
function addMaskingNoise(
  builder: GraphBuilder,
  { noiseType }: Sound,
  filter: Filter,
): AudioNode {
  if (noiseType === 'notched') {
    const gain = calculateNoiseLoudnessGain(filter, builder.sampleRate);
    return addWhiteNoise(builder, gain);
  }
  const noise = addFilteredNoise(builder, filter);
  return noiseType === 'brown'
    ? builder.addWaveShaper(noise, CLAMP_CURVE)
    : noise;
}

/**
 * Adds the mono signal of one ear.
 *
 *     noise ────► volume ─────────┐
 *     ambience ─► ambienceVolume ─┴─► notch, if notched ─┐
 *     binaural ─► volume ────────────────────────────────┴─► output
 */
export function addNoiseChain(
  builder: GraphBuilder,
  volumeControls: VolumeControls,
  sound: Sound,
  ear: Ear,
): AudioNode {
  const filter = designNoiseFilter(
    { ...sound, centerHz: getEarCenterHz(sound, ear) },
    builder.sampleRate,
  );
  const noise = addMaskingNoise(builder, sound, filter);
  let output = volumeControls.addControl(noise, 'volume');
  if (sound.ambience !== 'none') {
    const ambience = AMBIENCE_LAYERS[sound.ambience](builder);
    const layer = volumeControls.addControl(ambience, 'ambienceVolume');
    output = builder.addGain([output, layer]);
  }
  if (sound.noiseType === 'notched') {
    output = builder.addFilter(output, filter);
  }
  if (sound.binaural !== 'none') {
    const tone = addBinauralTone(builder, sound.binaural, ear);
    const layer = volumeControls.addControl(tone, 'volume');
    output = builder.addGain([output, layer]);
  }
  return output;
}
