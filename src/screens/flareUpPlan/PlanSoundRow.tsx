import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { PlayButton } from '../../components/playback/PlayButton';
import { AppText } from '../../components/text/AppText';
import type { SoundChoice, SoundKey } from '../../domain/schemas/sound';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { isCurrentOrigin, usePlayback } from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useVolume } from '../../hooks/playback/useVolume';
import { useVolumeFormatter } from '../../hooks/playback/useVolumeFormatter';
import { useAction } from '../../hooks/useAction';
import { useAppDataReader } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { createOriginSource } from '../../playback/soundActions';
import { selectSleepSound } from '../../state/sleepActions';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { usePlanSound } from './usePlanSound';
import { useSoundStatus } from './useSoundStatus';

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
  const { isPlaying, hasOtherOrigin } = useSoundStatus(origin, soundKey);
  const runSelectSleepSound = useAction(selectSleepSound);
  const sleepControls = useSelectionControls('sleep');

  /** Within a session of `origin`, changes the sound and keeps the timer. */
  function playChoice(choice: SoundChoice) {
    // Sleep Mode plays and names its stored selection.
    if (origin === 'sleep') {
      runSelectSleepSound(choice);
      sleepControls.startPlayback();
      return;
    }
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
        {origin === 'sleep' && !isPlaying && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('flareUpPlan.sound.becomesSleepSound')}
          </AppText>
        )}
        {hasOtherOrigin && (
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
  row: { marginTop: -spacing.sm },
  name: { flex: 1, paddingVertical: spacing.sm },
});
