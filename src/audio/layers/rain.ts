import { bandpass } from 'digital-filter/iir/biquad.js';
import { createRange } from '../../domain/math';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { GraphBuilder } from '../GraphBuilder';
import { addFilteredNoise } from './noise';

const BASE = { centerHz: 1200, q: 0.5, gain: 0.25 };
const DROPLETS = { ratePerSec: 40, centerHz: 3800, q: 12, gain: 4 };
const PITCH_SWEEPS = [
  { rateHz: 3.1, depthHz: 1100 },
  { rateHz: 7.3, depthHz: 700 },
];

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

export function addRain(builder: GraphBuilder): AudioNode {
  const base = addFilteredNoise(builder, [
    bandpass(BASE.centerHz, BASE.q, builder.sampleRate),
  ]);
  const droplets = builder.addBiquad(
    addImpulses(builder, DROPLETS.ratePerSec),
    'bandpass',
    DROPLETS.centerHz,
  );
  droplets.Q.value = DROPLETS.q;
  for (const { rateHz, depthHz } of PITCH_SWEEPS) {
    builder.modulateParam(
      droplets.frequency,
      builder.addSine(rateHz, depthHz).output,
    );
  }
  return builder.addGain([
    builder.addGain([base], BASE.gain),
    builder.addGain([droplets], DROPLETS.gain),
  ]);
}
