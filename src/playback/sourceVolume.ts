import { isSelectionOrigin } from '../domain/soundSelection';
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

/**
 * Stores `volume` in the setting that the request's volume came from. A program's
 * sound and a preset in Quick Relief have no such setting.
 */
export function saveSourceVolume(
  context: StateContext,
  { origin, source }: PlaybackRequest,
  field: VolumeField,
  volume: number,
): void {
  const isRelief = origin === 'quickRelief' || origin === 'reliefEngine';
  if (source.kind === 'music') {
    updateSettings(context, { musicVolume: volume });
  } else if (isSelectionOrigin(origin)) {
    updateSelectedSound(context, origin, { [field]: volume });
  } else if (isRelief && source.kind === 'noise' && source.presetId === null) {
    updateSettings(context, { reliefVolume: volume });
  }
}
