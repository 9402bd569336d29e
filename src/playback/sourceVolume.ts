import type { Settings } from '../domain/schemas/settings';
import { isSelectionOrigin } from '../domain/sound/soundSelection';
import { updateSelectedSound } from '../state/selectionActions';
import { updateSettings } from '../state/settingsActions';
import type { StateContext } from '../state/StateContext';
import type { Playback } from './Playback';
import type { PlaybackRequest, PlaybackState } from './PlaybackState';

/** Music has only `volume`. */
export type VolumeField = 'volume' | 'ambienceVolume';

export function getSourceVolume(
  { request }: PlaybackState,
  field: VolumeField,
): number {
  switch (request?.source.kind) {
    case 'noise':
      return request.source.sound[field];
    case 'music':
      return request.source.music.volume;
    default:
      return 0;
  }
}

/** Changes the level of the current noise or music without writing to storage. */
export function setSourceVolume(
  playback: Playback,
  field: VolumeField,
  volume: number,
): void {
  const source = playback.stateStore.getState().request?.source;
  if (source?.kind === 'noise') {
    playback.updateSource({
      ...source,
      sound: { ...source.sound, [field]: volume },
    });
  } else if (source?.kind === 'music') {
    playback.updateSource({ ...source, music: { ...source.music, volume } });
  }
}

/** Returns null when the volume came from no setting, as for a preset in Quick Relief. */
function getVolumeSettingKey({
  origin,
  source,
}: PlaybackRequest): keyof Settings | null {
  switch (origin) {
    case 'music':
      return 'musicVolume';
    case 'program':
      return 'programVolume';
    case 'quickRelief':
    case 'reliefEngine':
      return source.kind === 'noise' && source.presetId === null
        ? 'reliefVolume'
        : null;
    default:
      return null;
  }
}

/** Stores `volume` where the request's volume came from. */
export function saveSourceVolume(
  context: StateContext,
  request: PlaybackRequest,
  field: VolumeField,
  volume: number,
): void {
  const settingKey = getVolumeSettingKey(request);
  if (isSelectionOrigin(request.origin)) {
    updateSelectedSound(context, request.origin, { [field]: volume });
  } else if (settingKey && field === 'volume') {
    updateSettings(context, { [settingKey]: volume });
  }
}
