import { bandpass } from 'digital-filter/iir/biquad.js';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { createRange } from '../../utils/math';
import type { GraphBuilder } from '../GraphBuilder';
import { addFilteredNoise } from './noise';

interface DropletVoice {
  ratePerSec: number;
  centerHz: number;
  /** Sweeps the resonance quickly, so that each droplet gets its own pitch. */
  sweep: { rateHz: number; depthHz: number };
  q: number;
  /** The largest impulse, as amplitude × seconds, so it suits any sample rate. */
  impulseArea: number;
}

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
 * Adds impulses of random time and height in (0, 1]. The mean of two uniform
 * loops reaches the last of n curve segments with probability 2 / n².
 */
function addImpulses(builder: GraphBuilder, ratePerSec: number): AudioNode {
  const loops = [
    builder.addLoop('firstTrigger'),
    builder.addLoop('secondTrigger'),
  ];
  const segmentCount = Math.round(
    Math.sqrt((2 * builder.sampleRate) / ratePerSec),
  );
  const curve = [...createRange(segmentCount).fill(0), 1];
  return builder.addWaveShaper(builder.addGain(loops, 1 / loops.length), curve);
}

function addDroplets(builder: GraphBuilder, voice: DropletVoice): AudioNode {
  const impulses = addImpulses(builder, voice.ratePerSec);
  const resonator = builder.addBiquad(impulses, 'bandpass', voice.centerHz);
  resonator.Q.value = voice.q;
  const sweep = builder.addSine(voice.sweep.rateHz, voice.sweep.depthHz);
  builder.modulateParam(resonator.frequency, sweep.output);
  return builder.addGain([resonator], voice.impulseArea * builder.sampleRate);
}

/**
 * Adds mono rain.
 *
 *     noise ───────────► wide band-pass ──┐
 *     dense impulses ──► swept band-pass ─┼─► output
 *     sparse impulses ─► swept band-pass ─┘
 */
export function addRain(builder: GraphBuilder): AudioNode {
  const background = addFilteredNoise(
    builder,
    [bandpass(BACKGROUND.centerHz, BACKGROUND.q, builder.sampleRate)],
    BACKGROUND.gain,
  );
  return builder.addGain([
    background,
    addDroplets(builder, SMALL_DROPLETS),
    addDroplets(builder, LARGE_DROPLETS),
  ]);
}
