import { highpass } from 'digital-filter/iir/biquad.js';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { designOnePoleLowPass } from '../filters/colorFilters';
import type { GraphBuilder } from '../GraphBuilder';
import { addFilteredNoise } from './noise';

const BASE = { lowPassHz: 180, highPassHz: 100, gain: 0.25 };
const SHELF = { frequencyHz: 120, troughDb: -14, swellDb: 30 };
const WAVE_RATE_HZ = 0.1;
const SMOOTHING_HZ = 0.064;
const RATE_MODULATORS = [
  { rateHz: 0.0171, depthHz: 0.02 },
  { rateHz: 0.0413, depthHz: 0.015 },
];

export function addOcean(builder: GraphBuilder): AudioNode {
  const { sampleRate } = builder;
  const base = addFilteredNoise(builder, [
    designOnePoleLowPass(BASE.lowPassHz, sampleRate),
    highpass(BASE.highPassHz, Math.SQRT1_2, sampleRate),
  ]);
  const wave = builder.addSine(WAVE_RATE_HZ);
  for (const { rateHz, depthHz } of RATE_MODULATORS) {
    builder.modulateParam(
      wave.frequency,
      builder.addSine(rateHz, depthHz).output,
    );
  }
  const crests = builder.addWaveShaper(wave.output, [
    0,
    0,
    0,
    0,
    SHELF.swellDb,
  ]);
  const shelf = builder.addBiquad(base, 'highshelf', SHELF.frequencyHz);
  shelf.gain.value = SHELF.troughDb;
  builder.modulateParam(
    shelf.gain,
    builder.addFilter(crests, [designOnePoleLowPass(SMOOTHING_HZ, sampleRate)]),
  );
  return builder.addGain([shelf], BASE.gain);
}
