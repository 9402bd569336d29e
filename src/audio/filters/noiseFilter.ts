import type { NoiseType, Sound } from '../../domain/schemas/sound';
import { designNarrowbandFilter, designNotchFilter } from './bandFilters';
import { designBrownFilter, designPinkFilter } from './colorFilters';
import type { Filter } from './Filter';
import { designToneFilter } from './toneFilter';

export type NoiseSpectrum = Pick<
  Sound,
  'noiseType' | 'centerHz' | 'notchWidthOct'
> &
  Partial<Pick<Sound, 'notchBase' | 'bassDb' | 'trebleDb'>>;

/** The stages that turn white noise into a spectrum, in signal order. */
export interface NoiseFilters {
  /** Applies to the noise alone. */
  source: Filter;
  tone: Filter;
  /** Empty unless the noise is notched. */
  notch: Filter;
}

/** Returns the type of the noise before any notch. */
export function getSourceType({
  noiseType,
  notchBase = 'white',
}: NoiseSpectrum): Exclude<NoiseType, 'notched'> {
  return noiseType === 'notched' ? notchBase : noiseType;
}

function designSourceFilter(
  spectrum: NoiseSpectrum,
  sampleRate: number,
): Filter {
  switch (getSourceType(spectrum)) {
    case 'white':
      return [];
    case 'pink':
      return designPinkFilter(sampleRate);
    case 'brown':
      return designBrownFilter(sampleRate);
    case 'narrowband':
      return designNarrowbandFilter(spectrum.centerHz, sampleRate);
  }
}

export function designNoiseFilters(
  spectrum: NoiseSpectrum,
  sampleRate: number,
): NoiseFilters {
  return {
    source: designSourceFilter(spectrum, sampleRate),
    tone: designToneFilter(spectrum, sampleRate),
    notch:
      spectrum.noiseType === 'notched'
        ? designNotchFilter(spectrum, sampleRate)
        : [],
  };
}
