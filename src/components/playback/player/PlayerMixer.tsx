import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { type LayerId, listLayers } from '../../../domain/sound/layers';
import type { PlaybackOrigin } from '../../../domain/sound/origins';
import { usePlaybackState } from '../../../hooks/playback/usePlayback';
import type { PlaybackState } from '../../../playback/PlaybackState';
import { colors } from '../../../theme/colors';
import { AppText } from '../../text/AppText';
import { LayerSlider } from '../LayerSlider';
import { VolumeControl } from '../VolumeControl';
import { VolumeStepper } from '../VolumeStepper';

/** One slider per layer where each has its own volume, and otherwise one for the whole sound. */
export function PlayerMixer({ origin }: { origin: PlaybackOrigin }) {
  const { t } = useTranslation();
  const layerIds = usePlaybackState(useShallow(listAdjustableLayerIds));

  if (layerIds.length <= 1) {
    return <VolumeControl origin={origin} />;
  }
  return (
    <>
      <VolumeStepper origin={origin}>
        <AppText variant="label" align="center" color={colors.textBody}>
          {t('player.allLayers')}
        </AppText>
      </VolumeStepper>
      {layerIds.map(layerId => (
        <LayerSlider key={layerId} layerId={layerId} />
      ))}
    </>
  );
}

function listAdjustableLayerIds({ request }: PlaybackState): LayerId[] {
  return request?.source.kind === 'noise' &&
    request.source.masterVolume === null
    ? listLayers(request.source.sound).map(({ id }) => id)
    : [];
}
