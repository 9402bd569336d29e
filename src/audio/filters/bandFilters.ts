import elliptic from 'digital-filter/iir/elliptic.js';
import type { Sound } from '../../domain/schemas/sound';
import { createRange } from '../../utils/math';
import type { Filter } from './Filter';

export type Notch = Pick<Sound, 'centerHz' | 'notchWidthOct'>;

/** Stays 80 dB under its surroundings when treble or an ambience raises the stop band. */
const NOTCH_DESIGN = { order: 18, rippleDb: 0.01, attenuationDb: 105 };
/** The distance from each edge of the stop band to its pass edge. */
const NOTCH_TRANSITION_OCT = 1 / 24;

const NARROWBAND_DESIGN = { order: 8, rippleDb: 0.1, attenuationDb: 80 };
/** Puts the half-power points a third of an octave apart. */
const NARROWBAND_PASS_WIDTH_OCT = 0.32;

const MAX_AUDIBLE_HZ = 20_000;
const MAX_EDGE_TO_NYQUIST_RATIO = 0.95;

function getMaxEdgeHz(sampleRate: number): number {
  return Math.min(MAX_AUDIBLE_HZ, (MAX_EDGE_TO_NYQUIST_RATIO * sampleRate) / 2);
}

/** Returns the pass edges of `notch`, each moved outwards by `marginOct`. */
export function getNotchEdgesHz(
  { centerHz, notchWidthOct }: Notch,
  marginOct = 0,
): [lowerHz: number, upperHz: number] {
  const ratio = 2 ** (notchWidthOct / 2 + NOTCH_TRANSITION_OCT + marginOct);
  return [centerHz / ratio, centerHz * ratio];
}

/**
 * A band-stop design lists (lower edge, upper edge) pairs from least to most
 * resonant. With the most resonant pair first, the zeros of the later pairs
 * remove its 32-bit rounding noise from the stop band.
 */
function reverseSectionPairs(filter: Filter): Filter {
  return createRange(filter.length / 2)
    .reverse()
    .flatMap(pairIndex => filter.slice(2 * pairIndex, 2 * pairIndex + 2));
}

/**
 * Designs a filter that removes `centerHz · 2^(±notchWidthOct / 2)`. It is a
 * low-pass when no usable band remains above the notch.
 */
export function designNotchFilter(notch: Notch, sampleRate: number): Filter {
  const { order, rippleDb, attenuationDb } = NOTCH_DESIGN;
  const maxEdgeHz = getMaxEdgeHz(sampleRate);
  const [unclampedLowerEdgeHz, upperEdgeHz] = getNotchEdgesHz(notch);
  const lowerEdgeHz = Math.min(unclampedLowerEdgeHz, maxEdgeHz);
  const hasUpperBand = upperEdgeHz <= maxEdgeHz;
  const sections = elliptic(
    order,
    hasUpperBand ? [lowerEdgeHz, upperEdgeHz] : lowerEdgeHz,
    sampleRate,
    rippleDb,
    attenuationDb,
    hasUpperBand ? 'bandstop' : 'lowpass',
  );
  return hasUpperBand ? reverseSectionPairs(sections) : sections;
}

/**
 * Designs a third-octave band-pass. A band that `sampleRate` cannot represent
 * moves down to the highest one that it can.
 */
export function designNarrowbandFilter(
  centerHz: number,
  sampleRate: number,
): Filter {
  const { order, rippleDb, attenuationDb } = NARROWBAND_DESIGN;
  const upperEdgeHz = Math.min(
    centerHz * 2 ** (NARROWBAND_PASS_WIDTH_OCT / 2),
    getMaxEdgeHz(sampleRate),
  );
  const lowerEdgeHz = upperEdgeHz / 2 ** NARROWBAND_PASS_WIDTH_OCT;
  return elliptic(
    order,
    [lowerEdgeHz, upperEdgeHz],
    sampleRate,
    rippleDb,
    attenuationDb,
    'bandpass',
  );
}
