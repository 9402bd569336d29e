import type { Sound } from '../../domain/schemas/sound';
import { designNarrowbandFilter, designNotchFilter } from './bandFilters';
import { designBrownFilter, designPinkFilter } from './colorFilters';
import type { Filter } from './Filter';

export type NoiseSpectrum = Pick<
  Sound,
  'noiseType' | 'centerHz' | 'notchWidthOct'
>;

/** Designs the filter that turns white noise into `spectrum`. */
export function designNoiseFilter(
  spectrum: NoiseSpectrum,
  sampleRate: number,
): Filter {
  switch (spectrum.noiseType) {
    case 'white':
      return [];
    case 'pink':
      return designPinkFilter(sampleRate);
    case 'brown':
      return designBrownFilter(sampleRate);
    case 'narrowband':
      return designNarrowbandFilter(spectrum.centerHz, sampleRate);
    case 'notched':
      return designNotchFilter(spectrum, sampleRate);
  }
}
