import { calculateEarGains, type EarGains } from '../domain/hearing/earGains';
import type { AppData } from '../domain/schemas/appData';
import { ORIGINS } from '../domain/sound/origins';
import type { OutputConfig } from './engine/OutputConfig';
import type { PlaybackRequest } from './PlaybackState';

function getEarGains(
  { origin, source }: PlaybackRequest,
  { calibrations }: AppData,
): EarGains {
  if (source.kind === 'noise' && source.earGains) {
    return source.earGains;
  }
  return calculateEarGains(ORIGINS[origin].isCalibrated ? calibrations : []);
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
