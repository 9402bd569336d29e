import { highpass, lowpass } from 'digital-filter/iir/biquad.js';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { designOnePoleLowPass } from '../filters/colorFilters';
import type { GraphBuilder } from '../GraphBuilder';
import type { Ambience } from './Ambience';
import { addBackgroundNoise, addRandomCurve, addSlowSine } from './signals';

/** A high shelf whose gain rises and falls with each wave. */
interface ModulatedShelf {
  frequencyHz: number;
  /** The corners of the one-pole filters that slow the rise and the fall. */
  smoothingHz: number[];
  /** The shelf gain at evenly spaced envelope values from 0 to 1. */
  gainCurveDb: number[];
}

const BASE_NOISE = {
  highPassHz: 100,
  cornerHz: 110,
  lowPassHz: 7500,
  gain: 0.72,
};

const BROADBAND_SHELF: ModulatedShelf = {
  frequencyHz: 80,
  smoothingHz: [0.07],
  gainCurveDb: [-14, -5.5, -1.5, 0, 1],
};

/** Lags `BROADBAND_SHELF`, which leaves a hiss as the wave recedes. */
const TREBLE_SHELF: ModulatedShelf = {
  frequencyHz: 1600,
  smoothingHz: [0.08, 0.12],
  gainCurveDb: [-7, 1, 3.5, 4, 4],
};

const WAVE_RATE_HZ = 0.1;
/** Unrelated to WAVE_RATE_HZ by any simple ratio, so the wave intervals vary. */
const WAVE_RATE_MODULATION = { rateHz: 0.02763, depthHz: 0.028 };
/** Passes the top of each sine cycle as a pulse. */
const PULSE_CURVE = [0, 0, 0, 0, 1];

/** Roughens the envelope. */
const GAIN_JITTER = { rateHz: 12, depthDb: 2 };

function addWavePulses(builder: GraphBuilder): AudioNode {
  const { rateHz, depthHz } = WAVE_RATE_MODULATION;
  const wave = addSlowSine(builder, WAVE_RATE_HZ, {
    signal: addSlowSine(builder, rateHz),
    depthHz,
  });
  return builder.addWaveShaper(wave, PULSE_CURVE);
}

function addModulatedShelf(
  builder: GraphBuilder,
  input: AudioNode,
  { frequencyHz, smoothingHz, gainCurveDb }: ModulatedShelf,
) {
  const envelope = builder.addFilter(
    addWavePulses(builder),
    smoothingHz.map(cornerHz =>
      designOnePoleLowPass(cornerHz, builder.sampleRate),
    ),
  );
  // A curve spans [−1, 1]; the envelope never reaches its negative half.
  const curve = [...gainCurveDb.slice(1).reverse(), ...gainCurveDb];
  const shelf = builder.addBiquad(input, 'highshelf', frequencyHz);
  builder.modulateParam(shelf.gain, builder.addWaveShaper(envelope, curve));
  return shelf;
}

/**
 * Adds mono surf. Every wave generator starts in phase, so the two shelves and
 * the two ears stay synchronized without sharing a node.
 *
 *     base noise ─► broadband shelf ─► treble shelf ─► output
 *                     ▲         ▲           ▲
 *                gain jitter  waves       waves
 */
function addOcean(builder: GraphBuilder): AudioNode {
  const { sampleRate } = builder;
  const baseNoise = addBackgroundNoise(
    builder,
    [
      highpass(BASE_NOISE.highPassHz, Math.SQRT1_2, sampleRate),
      designOnePoleLowPass(BASE_NOISE.cornerHz, sampleRate),
      lowpass(BASE_NOISE.lowPassHz, Math.SQRT1_2, sampleRate),
    ],
    BASE_NOISE.gain,
  );
  const broadbandShelf = addModulatedShelf(builder, baseNoise, BROADBAND_SHELF);
  const jitter = addRandomCurve(builder, GAIN_JITTER.rateHz);
  builder.modulateParam(
    broadbandShelf.gain,
    builder.addGain([jitter], GAIN_JITTER.depthDb),
  );
  return addModulatedShelf(builder, broadbandShelf, TREBLE_SHELF);
}

export const OCEAN: Ambience = {
  addSignal: addOcean,
  octaveLevelsDb: [-47, -40, -35, -36, -39, -41, -43, -46, -52, -69],
};
