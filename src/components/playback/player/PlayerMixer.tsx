import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { type LayerId, listLayers } from '../../../domain/sound/layers';
import type { PlaybackOrigin } from '../../../domain/sound/origins';
import { usePlaybackState } from '../../../hooks/playback/usePlayback';
import { useVolume } from '../../../hooks/playback/useVolume';
import type { PlaybackState } from '../../../playback/PlaybackState';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { Card } from '../../layout/Card';
import { VolumeSlider } from '../VolumeSlider';

/** One slider per layer where each has its own volume, and otherwise one for the whole sound. */
export function PlayerMixer({ color }: { color: string }) {
  const { t } = useTranslation();
  const origin = usePlaybackState(({ request }) => request?.origin);
  const layerIds = usePlaybackState(useShallow(listAdjustableLayerIds));

  function getLayerLabel(layerId: LayerId): string {
    switch (layerId) {
      case 'noise':
        return t(layerIds.length > 1 ? 'player.noise' : 'common.volume');
      case 'binaural':
        return t('sound.binauralBeats');
      default:
        return t(`sound.ambienceName.${layerId}`);
    }
  }

  return origin ? (
    <Card style={styles.card}>
      {layerIds.map(layerId => (
        <MixerSlider
          key={layerId}
          origin={origin}
          layerId={layerId}
          label={getLayerLabel(layerId)}
          color={color}
        />
      ))}
    </Card>
  ) : null;
}

function listAdjustableLayerIds({ request }: PlaybackState): LayerId[] {
  return request?.source.kind === 'noise' &&
    request.source.masterVolume === null
    ? listLayers(request.source.sound).map(({ id }) => id)
    : ['noise'];
}

interface MixerSliderProps {
  origin: PlaybackOrigin;
  layerId: LayerId;
  label: string;
  color: string;
}

function MixerSlider({ origin, layerId, ...sliderProps }: MixerSliderProps) {
  return <VolumeSlider {...sliderProps} {...useVolume(origin, layerId)} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderColor: colors.track,
  },
});
