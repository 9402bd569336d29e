import { getLayerVolume, type LayerId } from '../../domain/sound/layers';
import {
  getMasterVolume,
  type PlaybackOrigin,
} from '../../domain/sound/origins';
import { commitVolume, previewVolume } from '../../playback/soundActions';
import { useAction } from '../useAction';
import { useAppData } from '../useAppData';

/**
 * Returns the props of a `VolumeSlider` for the stored level of `origin`. A drag
 * changes the playing sound, and the release saves. `layerId` selects a layer on
 * the Sounds tab; every other origin moves all layers together.
 */
export function useVolume(origin: PlaybackOrigin, layerId: LayerId = 'noise') {
  const runPreviewVolume = useAction(previewVolume);
  const runCommitVolume = useAction(commitVolume);
  const value = useAppData(
    ({ settings }) =>
      getMasterVolume(settings, origin) ??
      getLayerVolume(settings.editorSelection.sound, layerId),
  );
  return {
    value,
    onChange: (volume: number) => runPreviewVolume(origin, layerId, volume),
    onCommit: (volume: number) => runCommitVolume(origin, layerId, volume),
  };
}
