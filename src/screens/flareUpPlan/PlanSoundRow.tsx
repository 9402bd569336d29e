import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { PlayButton } from '../../components/playback/PlayButton';
import { AppText } from '../../components/text/AppText';
import type { SoundChoice, SoundKey } from '../../domain/schemas/sound';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import {
  isCurrentOrigin,
  usePlayback,
  usePlaybackState,
  usePlayingValue,
} from '../../hooks/playback/usePlayback';
import { useVolume } from '../../hooks/playback/useVolume';
import { useVolumeFormatter } from '../../hooks/playback/useVolumeFormatter';
import { useAppDataReader } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { createOriginSource } from '../../playback/soundActions';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { usePlanSound } from './usePlanSound';

interface PlanSoundRowProps {
  soundKey: SoundKey;
  origin: PlaybackOrigin;
}

export function PlanSoundRow({ soundKey, origin }: PlanSoundRowProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const formatVolume = useVolumeFormatter();
  const playback = usePlayback();
  const readAppData = useAppDataReader();
  const { value: volume } = useVolume(origin);
  const planSound = usePlanSound(soundKey);
  const playingSoundKey = usePlayingValue(origin, source =>
    source.kind === 'noise' ? getSoundKey(source) : null,
  );
  const hasOtherSound = usePlaybackState(
    ({ request }) => request !== null && request.origin !== origin,
  );
  const isPlaying = playingSoundKey === soundKey;

  /** Within a session of `origin`, changes the sound and keeps the timer. */
  function playChoice(choice: SoundChoice) {
    const source = createOriginSource(readAppData().settings, origin, choice);
    if (isCurrentOrigin(playback, origin)) {
      playback.updateSource(source);
      playback.resume();
    } else {
      playback.play({ origin, source, timerMin: null });
    }
  }

  if (planSound === null) {
    return (
      <AppText variant="caption" color={colors.textSecondary}>
        {t('flareUpPlan.sound.unavailable')}
      </AppText>
    );
  }
  const { choice, name } = planSound;
  return (
    <Row style={styles.row}>
      <Icon name="musical-notes-outline" />
      <View style={styles.name}>
        <AppText>{joinDetails([name, formatVolume(volume)])}</AppText>
        {hasOtherSound && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('help.sound.replaces')}
          </AppText>
        )}
      </View>
      <PlayButton
        label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
          name,
        })}
        isPlaying={isPlaying}
        onPress={isPlaying ? playback.pause : () => playChoice(choice)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button is taller than a line of text, which would otherwise space this row apart.
  row: { marginVertical: -spacing.sm },
  name: { flex: 1, paddingVertical: spacing.sm },
});
