import { bandpass } from 'digital-filter/iir/biquad.js';
import type { Ear } from '../../domain/schemas/calibration';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { getNotchEdgesHz, type Notch } from '../filters/bandFilters';
import { calculateSineLoudnessGain } from '../filters/loudness';
import type { GraphBuilder } from '../GraphBuilder';
import type { Ambience, AmbienceChannel } from './Ambience';
import { addBackgroundNoise, addRandomCurve, addSlowSine } from './signals';

interface Cricket {
  pitchHz: number;
  /** Wing strokes per second. */
  strokeRateHz: number;
  chirpRateHz: number;
  gain: number;
}

const CRICKETS_BY_EAR: Record<Ear, Cricket[]> = {
  left: [
    { pitchHz: 3050, strokeRateHz: 73.1, chirpRateHz: 2.71, gain: 0.76 },
    { pitchHz: 4350, strokeRateHz: 41.3, chirpRateHz: 1.13, gain: 0.41 },
  ],
  right: [
    { pitchHz: 3400, strokeRateHz: 82.7, chirpRateHz: 1.69, gain: 0.34 },
    { pitchHz: 4950, strokeRateHz: 55.9, chirpRateHz: 0.97, gain: 0.79 },
  ],
};

const NIGHT_AIR = { centerHz: 200, q: 0.4, gain: 0.045 };
/** A narrow band of noise sounds distant, and less like tinnitus than a sine does. */
const CARRIER_Q = 14;
/** Makes the crickets drift in and out of step. */
const CHIRP_DRIFT = { rateHz: 0.37, depthFraction: 0.15 };

// These map a sine to the gain of each wing stroke and of each chirp.
const STROKE_CURVE = [0.05, 0.55, 1];
const CHIRP_CURVE = [0.14, 0.14, 0.9, 1, 1];
/** The mean square of the product of both curves. */
const ENVELOPE_POWER = 0.22;

/** Keeps the sidebands of the strokes outside the notch. */
const NOTCH_MARGIN_OCT = 1 / 8;
/** How much of a pitch's distance from the nearer edge remains after the move. */
const NOTCH_REFLECTION = 0.25;

/** Reflects a pitch inside `notch` at the nearer edge, so that pitches stay distinct. */
function movePitchOutOfNotch(pitchHz: number, notch: Notch): number {
  const [lowerHz, upperHz] = getNotchEdgesHz(notch, NOTCH_MARGIN_OCT);
  if (pitchHz <= lowerHz || pitchHz >= upperHz) {
    return pitchHz;
  }
  const edgeHz = pitchHz <= notch.centerHz ? lowerHz : upperHz;
  return edgeHz * (edgeHz / pitchHz) ** NOTCH_REFLECTION;
}

function listCrickets(
  { ear, notch }: AmbienceChannel,
  sampleRate: number,
): Cricket[] {
  return CRICKETS_BY_EAR[ear]
    .map(cricket =>
      notch
        ? { ...cricket, pitchHz: movePitchOutOfNotch(cricket.pitchHz, notch) }
        : cricket,
    )
    .filter(({ pitchHz }) => pitchHz < sampleRate / 2);
}

function addCricket(builder: GraphBuilder, cricket: Cricket): AudioNode {
  const section = bandpass(cricket.pitchHz, CARRIER_Q, builder.sampleRate);
  const carrier = addBackgroundNoise(builder, [section, section], cricket.gain);
  const strokes = addSlowSine(builder, cricket.strokeRateHz);
  const chirps = addSlowSine(builder, cricket.chirpRateHz, {
    signal: addRandomCurve(builder, CHIRP_DRIFT.rateHz),
    depthHz: CHIRP_DRIFT.depthFraction * cricket.chirpRateHz,
  });
  const envelope = builder.addMultiplier(
    builder.addWaveShaper(strokes, STROKE_CURVE),
    builder.addWaveShaper(chirps, CHIRP_CURVE),
  );
  return builder.addMultiplier(carrier, envelope);
}

/**
 * Adds the crickets on one side.
 *
 *     noise ─────► wide band-pass ─────────────────────────┐
 *     2 × noise ─► narrow band-pass ─► × strokes × chirps ─┴─► output
 */
function addCrickets(
  builder: GraphBuilder,
  channel: AmbienceChannel,
): AudioNode {
  const air = addBackgroundNoise(
    builder,
    [bandpass(NIGHT_AIR.centerHz, NIGHT_AIR.q, builder.sampleRate)],
    NIGHT_AIR.gain,
  );
  const crickets = listCrickets(channel, builder.sampleRate).map(cricket =>
    addCricket(builder, cricket),
  );
  return builder.addGain([air, ...crickets]);
}

export const CRICKETS: Ambience = {
  addSignal: addCrickets,
  octaveLevelsDb: [-74, -66, -60, -57, -56, -57, -60, -63, -66, -73],
  listPartials: (channel, sampleRate) =>
    listCrickets(channel, sampleRate).map(cricket => ({
      frequencyHz: cricket.pitchHz,
      power:
        (ENVELOPE_POWER *
          (cricket.gain * calculateSineLoudnessGain(cricket.pitchHz)) ** 2) /
        2,
    })),
};
