import { bandpass } from 'digital-filter/iir/biquad.js';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { GraphBuilder } from '../GraphBuilder';
import type { Ambience } from './Ambience';
import { addDroplets, type DropletVoice } from './droplets';
import { addBackgroundNoise, addSlowSine } from './signals';

const BACKGROUND = { centerHz: 700, q: 0.28, gain: 0.3 };

/** Dense, broadband impacts. */
const SMALL_DROPLETS: DropletVoice = {
  ratePerSec: 220,
  centerHz: 3500,
  sweep: { rateHz: 31.7, depthHz: 1500 },
  q: 3,
  impulseArea: 3.4e-5,
};

/** Sparse, resonant impacts. */
const LARGE_DROPLETS: DropletVoice = {
  ratePerSec: 14,
  centerHz: 1900,
  sweep: { rateHz: 7.31, depthHz: 1000 },
  q: 11,
  impulseArea: 1.9e-4,
};

/**
 * Adds mono rain.
 *
 *     noise ───────────► wide band-pass ──┐
 *     dense impulses ──► swept band-pass ─┼─► output
 *     sparse impulses ─► swept band-pass ─┘
 */
function addRain(builder: GraphBuilder): AudioNode {
  const background = addBackgroundNoise(
    builder,
    [bandpass(BACKGROUND.centerHz, BACKGROUND.q, builder.sampleRate)],
    BACKGROUND.gain,
  );
  return builder.addGain([
    background,
    addDroplets(builder, SMALL_DROPLETS, addSlowSine),
    addDroplets(builder, LARGE_DROPLETS, addSlowSine),
  ]);
}

export const RAIN: Ambience = {
  addSignal: addRain,
  octaveLevelsDb: [-73, -65, -56, -50, -46, -42, -39, -38, -43, -50],
};
