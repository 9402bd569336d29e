import type { AudioNode } from '../../services/AudioNodeFactory';
import { createRange } from '../../utils/math';
import type { GraphBuilder } from '../GraphBuilder';

export interface DropletVoice {
  ratePerSec: number;
  centerHz: number;
  /** Sweeps the resonance quickly, so that each droplet gets its own pitch. */
  sweep: { rateHz: number; depthHz: number };
  q: number;
  /** The largest impulse, as amplitude × seconds, so it suits any sample rate. */
  impulseArea: number;
}

/**
 * Adds impulses of random time and height. The mean of two uniform loops
 * reaches the last of n curve segments with probability 2 / n².
 */
function addImpulses(
  builder: GraphBuilder,
  { ratePerSec, impulseArea }: DropletVoice,
): AudioNode {
  const loops = [
    builder.addLoop('firstTrigger'),
    builder.addLoop('secondTrigger'),
  ];
  const segmentCount = Math.round(
    Math.sqrt((2 * builder.sampleRate) / ratePerSec),
  );
  const maxHeight = impulseArea * builder.sampleRate;
  const curve = [...createRange(segmentCount).fill(0), maxHeight];
  return builder.addWaveShaper(builder.addGain(loops, 1 / loops.length), curve);
}

/** Adds random impulses through a resonator, whose pitch follows the signal from `addSweep`. */
export function addDroplets(
  builder: GraphBuilder,
  voice: DropletVoice,
  addSweep: (builder: GraphBuilder, rateHz: number) => AudioNode,
): AudioNode {
  const impulses = addImpulses(builder, voice);
  const resonator = builder.addBiquad(impulses, 'bandpass', voice.centerHz);
  resonator.Q.value = voice.q;
  const sweep = addSweep(builder, voice.sweep.rateHz);
  builder.modulateParam(
    resonator.frequency,
    builder.addGain([sweep], voice.sweep.depthHz),
  );
  return resonator;
}
