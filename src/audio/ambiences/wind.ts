import { bandpass2, highpass, lowpass } from 'digital-filter/iir/biquad.js';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { convertDbToGain } from '../../utils/math';
import type { GraphBuilder } from '../GraphBuilder';
import type { Ambience } from './Ambience';
import {
  addBackgroundNoise,
  addBinaryNoise,
  addRandomCurve,
  addSharedCurve,
  calculateBinaryNoiseGain,
} from './signals';

/** One random curve moves the pitch and the level in both ears. */
const GUSTS = { rateHz: 0.41, depthOct: 0.45, depthDb: 3 };
const WHISTLE = { centerHz: 550, q: 3.2, gain: 0.215, flutterDb: 2 };
const RUMBLE = { highPassHz: 40, lowPassHz: 120, gain: 0.257, flutterDb: 8 };
const FLUTTER_RATE_HZ = 8;

const CURVE_POSITIONS = [-1, -0.5, 0, 0.5, 1];

/** Scales `input` by ±`depthDb` as `modulator` moves over [−1, 1]. */
function addLevelModulation(
  builder: GraphBuilder,
  input: AudioNode,
  modulator: AudioNode,
  depthDb: number,
): AudioNode {
  const gains = CURVE_POSITIONS.map(position =>
    convertDbToGain(position * depthDb),
  );
  return builder.addMultiplier(input, builder.addWaveShaper(modulator, gains));
}

function addFlutter(
  builder: GraphBuilder,
  input: AudioNode,
  depthDb: number,
): AudioNode {
  const flutter = addRandomCurve(builder, FLUTTER_RATE_HZ);
  return addLevelModulation(builder, input, flutter, depthDb);
}

/** Air that passes an obstacle sounds a band whose pitch rises with its speed. */
function addWhistle(builder: GraphBuilder): AudioNode {
  const { sampleRate } = builder;
  const { centerHz, q, gain } = WHISTLE;
  const loudnessGain = calculateBinaryNoiseGain(
    [bandpass2(centerHz, q, sampleRate)],
    sampleRate,
  );
  const noise = builder.addGain([addBinaryNoise(builder)], gain * loudnessGain);
  const resonator = builder.addBiquad(noise, 'bandpass', centerHz);
  resonator.Q.value = q;
  const offsetsHz = CURVE_POSITIONS.map(
    position => centerHz * (2 ** (position * GUSTS.depthOct) - 1),
  );
  builder.modulateParam(
    resonator.frequency,
    builder.addWaveShaper(addSharedCurve(builder, GUSTS.rateHz), offsetsHz),
  );
  return addFlutter(builder, resonator, WHISTLE.flutterDb);
}

/** Turbulence at the ear. */
function addRumble(builder: GraphBuilder): AudioNode {
  const noise = addBackgroundNoise(
    builder,
    [
      highpass(RUMBLE.highPassHz, Math.SQRT1_2, builder.sampleRate),
      lowpass(RUMBLE.lowPassHz, Math.SQRT1_2, builder.sampleRate),
    ],
    RUMBLE.gain,
  );
  return addFlutter(builder, noise, RUMBLE.flutterDb);
}

/**
 * Adds mono wind.
 *
 *     noise ─► low-pass ──► flutter ─┐
 *     noise ─► band-pass ─► flutter ─┴─► level ─► output
 *                  ▲                       ▲
 *                gusts                   gusts
 */
function addWind(builder: GraphBuilder): AudioNode {
  const air = builder.addGain([addWhistle(builder), addRumble(builder)]);
  const gusts = addSharedCurve(builder, GUSTS.rateHz);
  return addLevelModulation(builder, air, gusts, GUSTS.depthDb);
}

export const WIND: Ambience = {
  addSignal: addWind,
  octaveLevelsDb: [-42, -35, -34, -40, -37, -42, -49, -52, -56, -63],
};
