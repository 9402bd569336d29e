import { bandpass } from 'digital-filter/iir/biquad.js';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { getNotchEdgesHz, type Notch } from '../filters/bandFilters';
import { calculateSineLoudnessGain } from '../filters/loudness';
import {
  calculateModeAmplitude,
  designModalFilter,
  type Mode,
} from '../filters/modalFilter';
import type { PowerSpectrum } from '../filters/PowerSpectrum';
import type { GraphBuilder } from '../GraphBuilder';
import type { Ambience, AmbienceChannel } from './Ambience';
import { addBackgroundNoise, addSharedCurve } from './signals';

interface Tube {
  pitchHz: number;
  /** The clapper's changes of direction per second. Half of them end in a strike. */
  swingRateHz: number;
  /** From −1 (left) to 1 (right). */
  pan: number;
}

/** A tube as one ear hears it. */
interface TubeVoice {
  modes: Mode[];
  /** The height of the step that strikes the modal filter. */
  stepHeight: number;
  swingRateHz: number;
}

/** An E major pentatonic scale. */
const TUBES: Tube[] = [
  { pitchHz: 1318.5, swingRateHz: 0.3803, pan: -0.3 },
  { pitchHz: 1480, swingRateHz: 0.4091, pan: 0.6 },
  { pitchHz: 1661.2, swingRateHz: 0.3967, pan: -0.6 },
  { pitchHz: 1975.5, swingRateHz: 0.3637, pan: 0.3 },
  { pitchHz: 2217.5, swingRateHz: 0.3359, pan: -0.45 },
  { pitchHz: 2637, swingRateHz: 0.3109, pan: 0.45 },
];

const FUNDAMENTAL = { decaySec: 2.2, gain: 0.345 };
/** The next two bending modes of a free tube. */
const OVERTONES = [
  { ratio: 2.76, decaySec: 0.5 },
  { ratio: 5.4, decaySec: 0.2 },
];
const BREEZE = { centerHz: 400, q: 0.5, gain: 0.05 };

/** Decorrelates the ears. At 1 cent, it is heard as a slow shimmer. */
const RIGHT_EAR_DETUNE_RATIO = 1.0006;
/** Makes each zero crossing of the clapper's curve a step within one frame. */
const COMPARATOR_GAIN = 1e6;
/** The gain of a resonator grows without bound toward the Nyquist frequency. */
const MAX_OVERTONE_TO_SAMPLE_RATE_RATIO = 1 / 3;
const NOTCH_MARGIN_OCT = 1 / 24;

function isInsideNotch(frequencyHz: number, notch: Notch | null): boolean {
  if (!notch) {
    return false;
  }
  const [lowerHz, upperHz] = getNotchEdgesHz(notch, NOTCH_MARGIN_OCT);
  return frequencyHz > lowerHz && frequencyHz < upperHz;
}

/** Transposes by octaves, which keeps the scale. */
function lowerPitchOutOfNotch(pitchHz: number, notch: Notch | null): number {
  return isInsideNotch(pitchHz, notch)
    ? lowerPitchOutOfNotch(pitchHz / 2, notch)
    : pitchHz;
}

function designTubeVoice(
  { pitchHz, swingRateHz, pan }: Tube,
  { ear, notch }: AmbienceChannel,
  sampleRate: number,
): TubeVoice {
  const frequencyHz =
    lowerPitchOutOfNotch(pitchHz, notch) *
    (ear === 'right' ? RIGHT_EAR_DETUNE_RATIO : 1);
  const fundamental = { frequencyHz, decaySec: FUNDAMENTAL.decaySec };
  const overtones = OVERTONES.map(({ ratio, decaySec }) => ({
    frequencyHz: ratio * frequencyHz,
    decaySec,
  })).filter(
    mode =>
      mode.frequencyHz < MAX_OVERTONE_TO_SAMPLE_RATE_RATIO * sampleRate &&
      !isInsideNotch(mode.frequencyHz, notch),
  );
  const modes = [fundamental, ...overtones];
  const amplitude =
    FUNDAMENTAL.gain *
    calculateSineLoudnessGain(frequencyHz) *
    Math.sqrt(ear === 'right' ? 1 + pan : 1 - pan);
  const stepHeight =
    amplitude / calculateModeAmplitude(fundamental, modes, sampleRate);
  return { modes, stepHeight, swingRateHz };
}

function addTube(builder: GraphBuilder, voice: TubeVoice): AudioNode {
  const clapper = addSharedCurve(builder, voice.swingRateHz);
  const steps = builder.addWaveShaper(
    builder.addGain([clapper], COMPARATOR_GAIN),
    [-voice.stepHeight / 2, voice.stepHeight / 2],
  );
  return builder.addFilter(
    steps,
    designModalFilter(voice.modes, builder.sampleRate),
  );
}

/**
 * Adds wind chimes as one ear hears them. Both ears get the same strikes.
 *
 *     noise ────────────► wide band-pass ───────┐
 *     6 × random curve ─► sign ─► modal filter ─┴─► output
 */
function addChimes(builder: GraphBuilder, channel: AmbienceChannel): AudioNode {
  const { sampleRate } = builder;
  const breeze = addBackgroundNoise(
    builder,
    [bandpass(BREEZE.centerHz, BREEZE.q, sampleRate)],
    BREEZE.gain,
  );
  const tubes = TUBES.map(tube =>
    addTube(builder, designTubeVoice(tube, channel, sampleRate)),
  );
  return builder.addGain([breeze, ...tubes]);
}

function listPartials(
  channel: AmbienceChannel,
  sampleRate: number,
): PowerSpectrum {
  return TUBES.flatMap(tube => {
    const { modes, stepHeight } = designTubeVoice(tube, channel, sampleRate);
    const strikesPerSec = tube.swingRateHz / 2;
    return modes.map(mode => {
      const amplitude =
        stepHeight * calculateModeAmplitude(mode, modes, sampleRate);
      const strikeEnergy = (amplitude ** 2 * mode.decaySec) / 4;
      return {
        frequencyHz: mode.frequencyHz,
        power: strikesPerSec * strikeEnergy,
      };
    });
  });
}

export const CHIMES: Ambience = {
  addSignal: addChimes,
  octaveLevelsDb: [-83, -74, -66, -59, -56, -56, -58, -60, -64, -70],
  listPartials,
};
