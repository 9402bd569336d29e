import { bandpass, lowpass } from 'digital-filter/iir/biquad.js';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { GraphBuilder } from '../GraphBuilder';
import type { Ambience } from './Ambience';
import { addDroplets, type DropletVoice } from './droplets';
import { addBackgroundNoise, addRandomCurve } from './signals';

const FLOW = { centerHz: 1400, q: 0.45, lowPassHz: 6000, gain: 0.275 };

/** A bubble rings at a pitch that is inverse to its radius. */
const BUBBLE_VOICES: DropletVoice[] = [
  {
    ratePerSec: 80,
    centerHz: 1200,
    sweep: { rateHz: 23, depthHz: 700 },
    q: 16,
    impulseArea: 2e-4,
  },
  {
    ratePerSec: 80,
    centerHz: 2300,
    sweep: { rateHz: 25, depthHz: 1300 },
    q: 16,
    impulseArea: 1.26e-4,
  },
  {
    ratePerSec: 80,
    centerHz: 4300,
    sweep: { rateHz: 27, depthHz: 2400 },
    q: 16,
    impulseArea: 7.5e-5,
  },
];

/**
 * Adds a mono brook.
 *
 *     noise ────────► wide band-pass ─────────────┐
 *     3 × impulses ─► randomly swept band-passes ─┴─► output
 */
function addStream(builder: GraphBuilder): AudioNode {
  const { sampleRate } = builder;
  const flow = addBackgroundNoise(
    builder,
    [
      bandpass(FLOW.centerHz, FLOW.q, sampleRate),
      lowpass(FLOW.lowPassHz, Math.SQRT1_2, sampleRate),
    ],
    FLOW.gain,
  );
  const bubbles = BUBBLE_VOICES.map(voice =>
    addDroplets(builder, voice, addRandomCurve),
  );
  return builder.addGain([flow, ...bubbles]);
}

export const STREAM: Ambience = {
  addSignal: addStream,
  octaveLevelsDb: [-94, -88, -76, -63, -49, -40, -38, -39, -47, -62],
};
