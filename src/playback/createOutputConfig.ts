import { calculateEarGains, type EarGains } from '../domain/hearing/earGains';
import type { AppData } from '../domain/schemas/appData';
import type { OutputConfig } from './engine/OutputConfig';
import type { PlaybackRequest } from './PlaybackState';

function getEarGains(
  { origin, source }: PlaybackRequest,
  { calibrations }: AppData,
): EarGains {
  if (source.kind === 'noise' && source.earGains) {
    return source.earGains;
  }
  // An earlier calibration must not bias the tones that measure a new one.
  const isCalibrationTone = origin === 'calibration' && source.kind === 'tone';
  return calculateEarGains(isCalibrationTone ? [] : calibrations);
}

export function createOutputConfig(
  request: PlaybackRequest,
  data: AppData,
): OutputConfig {
  return {
    source: request.source,
    earGains: getEarGains(request, data),
    shouldMixWithOtherAudio: data.settings.shouldMixWithOtherAudio,
  };
}
