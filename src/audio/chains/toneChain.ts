import type { Tone } from '../../domain/hearing/tone';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { clamp, createRange } from '../../utils/math';
import { designNarrowbandFilter } from '../filters/bandFilters';
import { calculateSineLoudnessGain } from '../filters/loudness';
import type { GraphBuilder } from '../GraphBuilder';
import { addFilteredNoise } from '../layers/noise';
import type { ToneGraph } from '../SoundGraph';

type ToneChain = Pick<ToneGraph, 'output' | 'setFrequency'>;

const PULSE_RATE_HZ = 2;
/** The sine value at which the gate is fully open, 30 ms after its zero crossing. */
const GATE_OPEN_THRESHOLD = 0.375;
const GATE_SEGMENT_COUNT = 128;

function addPureTone(builder: GraphBuilder, initialHz: number): ToneChain {
  const { output, frequency } = builder.addSine(
    initialHz,
    calculateSineLoudnessGain(initialHz),
  );
  return {
    output,
    setFrequency(frequencyHz) {
      builder.glideParam(frequency, frequencyHz);
      builder.glideParam(output.gain, calculateSineLoudnessGain(frequencyHz));
    },
  };
}

function addNarrowbandTone(builder: GraphBuilder, centerHz: number): ToneChain {
  const filter = designNarrowbandFilter(centerHz, builder.sampleRate);
  return { output: addFilteredNoise(builder, filter), setFrequency: null };
}

/** Passes `input` during the positive half of a slow sine, with raised-cosine edges. */
function addPulseGate(builder: GraphBuilder, input: AudioNode): AudioNode {
  const curve = createRange(GATE_SEGMENT_COUNT + 1).map(index => {
    const sineValue = (2 * index) / GATE_SEGMENT_COUNT - 1;
    const progress = clamp(sineValue / GATE_OPEN_THRESHOLD, 0, 1);
    return (1 - Math.cos(Math.PI * progress)) / 2;
  });
  const sine = builder.addSine(PULSE_RATE_HZ).output;
  return builder.addMultiplier(input, builder.addWaveShaper(sine, curve));
}

/** Adds a mono tone at full-volume loudness. */
export function addToneChain(builder: GraphBuilder, tone: Tone): ToneChain {
  const chain =
    tone.toneType === 'pure'
      ? addPureTone(builder, tone.frequencyHz)
      : addNarrowbandTone(builder, tone.frequencyHz);
  return tone.isPulsed
    ? { ...chain, output: addPulseGate(builder, chain.output) }
    : chain;
}
