import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  usePlayback,
  usePlaybackState,
} from '../../../hooks/playback/usePlayback';
import { useAction } from '../../../hooks/useAction';
import { getNoiseSound } from '../../../playback/playbackSelectors';
import {
  getSourceVolume,
  saveSourceVolume,
  setSourceVolume,
  type VolumeField,
} from '../../../playback/sourceVolume';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { Card } from '../../layout/Card';
import { VolumeSlider } from '../VolumeSlider';

export function PlayerMixer({ color }: { color: string }) {
  const { t } = useTranslation();
  const ambience = usePlaybackState(
    state => getNoiseSound(state)?.ambience ?? 'none',
  );
  return (
    <Card style={styles.card}>
      <MixerSlider
        field="volume"
        label={t(ambience === 'none' ? 'common.volume' : 'player.noise')}
        color={color}
      />
      {ambience !== 'none' && (
        <MixerSlider
          field="ambienceVolume"
          label={t(`sound.ambienceName.${ambience}`)}
          color={color}
        />
      )}
    </Card>
  );
}

interface MixerSliderProps {
  field: VolumeField;
  label: string;
  color: string;
}

function MixerSlider({ field, ...sliderProps }: MixerSliderProps) {
  const playback = usePlayback();
  const saveVolume = useAction(saveSourceVolume);
  const value = usePlaybackState(state => getSourceVolume(state, field));

  function handleCommit(volume: number) {
    const { request } = playback.stateStore.getState();
    if (request) {
      setSourceVolume(playback, field, volume);
      saveVolume(request, field, volume);
    }
  }

  return (
    <VolumeSlider
      {...sliderProps}
      value={value}
      onChange={volume => setSourceVolume(playback, field, volume)}
      onCommit={handleCommit}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderColor: colors.track,
  },
});
