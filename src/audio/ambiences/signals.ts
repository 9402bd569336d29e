import type { AudioNode } from '../../services/AudioNodeFactory';
import type { Filter } from '../filters/Filter';
import { calculateNoiseLoudnessGain } from '../filters/loudness';
import { COARSE_BIN_WIDTH_OCT } from '../filters/PowerSpectrum';
import type { GraphBuilder } from '../GraphBuilder';
import { SINE_FRAME_COUNT } from '../LoopCache';

/** The standard deviation of a uniform distribution on [−1, 1]. */
const UNIFORM_DEVIATION = Math.sqrt(1 / 3);

/**
 * Adds white noise of ±1. The native engine copies a buffer for each source,
 * and three short loops take a twelfth of the masking noise's memory.
 */
export function addBinaryNoise(builder: GraphBuilder): AudioNode {
  return builder.addMultiplier(
    builder.addMultiplier(
      builder.addLoop('firstShortSign'),
      builder.addLoop('secondShortSign'),
    ),
    builder.addLoop('thirdShortSign'),
  );
}

/** Returns the gain that brings binary noise through `filter` to full-volume loudness. */
export function calculateBinaryNoiseGain(
  filter: Filter,
  sampleRate: number,
): number {
  return (
    UNIFORM_DEVIATION *
    calculateNoiseLoudnessGain(filter, sampleRate, COARSE_BIN_WIDTH_OCT)
  );
}

/** Adds noise with the spectrum of `filter`, at `gain` times the full-volume level. */
export function addBackgroundNoise(
  builder: GraphBuilder,
  filter: Filter,
  gain: number,
): AudioNode {
  return builder.addScaledFilter(
    addBinaryNoise(builder),
    filter,
    gain * calculateBinaryNoiseGain(filter, builder.sampleRate),
  );
}

/**
 * Adds a low-frequency sine that starts at phase 0. A native oscillator would
 * take several times the CPU. `drift.signal` is in [−1, 1].
 */
export function addSlowSine(
  builder: GraphBuilder,
  rateHz: number,
  drift?: { signal: AudioNode; depthHz: number },
): AudioNode {
  const sine = builder.addSlowLoop('sine', rateHz * SINE_FRAME_COUNT, 0);
  if (drift) {
    const depth = (drift.depthHz * SINE_FRAME_COUNT) / builder.sampleRate;
    builder.modulateParam(
      sine.playbackRate,
      builder.addGain([drift.signal], depth),
    );
  }
  return sine.output;
}

/** Adds ramps between random values in [−1, 1], `rateHz` times a second. */
export function addRandomCurve(
  builder: GraphBuilder,
  rateHz: number,
): AudioNode {
  return builder.addSlowLoop('curve', rateHz).output;
}

/**
 * Like `addRandomCurve`, but all of a layer's curves with one `rateHz` are
 * identical. This stands in for connecting one output to several inputs.
 */
export function addSharedCurve(
  builder: GraphBuilder,
  rateHz: number,
): AudioNode {
  const offsetSec = builder.getSharedOffsetSec('curve', rateHz);
  return builder.addSlowLoop('curve', rateHz, offsetSec).output;
}
