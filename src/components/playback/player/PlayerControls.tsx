import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSelectionOrigin } from '../../../domain/sound/origins';
import {
  usePlayback,
  usePlaybackState,
} from '../../../hooks/playback/usePlayback';
import {
  useReasonText,
  useTimerText,
} from '../../../hooks/playback/usePlaybackText';
import { useAction } from '../../../hooks/useAction';
import { updateSelection } from '../../../state/selectionActions';
import { colors } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/layout';
import { IconButton } from '../../controls/IconButton';
import { Row } from '../../layout/Row';
import { AppText } from '../../text/AppText';
import { PlaybackToggle } from '../PlaybackToggle';
import { TimerSheet } from '../TimerSheet';

const TOGGLE_SIZE = 80;

export function PlayerControls() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const runUpdateSelection = useAction(updateSelection);
  const origin = usePlaybackState(({ request }) => request?.origin);
  const timerMin = usePlaybackState(({ request }) => request?.timerMin ?? null);
  const [isTimerVisible, setIsTimerVisible] = useState(false);

  function selectTimer(nextTimerMin: number | null) {
    playback.setTimer(nextTimerMin);
    if (origin && isSelectionOrigin(origin)) {
      runUpdateSelection(origin, { timerMin: nextTimerMin });
    }
  }

  function stopAndClose() {
    playback.stop();
    navigation.goBack();
  }

  return (
    <>
      <Row gap={spacing.xl} justify="center">
        <IconButton
          icon="timer-outline"
          label={t('player.timer.title')}
          size={sizes.button}
          onPress={() => setIsTimerVisible(true)}
        />
        <View style={styles.toggleRing}>
          <PlaybackToggle isOverArtwork size={TOGGLE_SIZE} />
        </View>
        <IconButton
          icon="stop"
          label={t('common.stop')}
          size={sizes.button}
          onPress={stopAndClose}
        />
      </Row>
      <PlayerStatus />
      <TimerSheet
        isActive
        isVisible={isTimerVisible}
        timerMin={timerMin}
        onSelect={selectTimer}
        onDismiss={() => setIsTimerVisible(false)}
      />
    </>
  );
}

function PlayerStatus() {
  const reasonText = useReasonText();
  const timerText = useTimerText('player.fadesOutIn');
  return (
    <AppText
      variant="label"
      weight="regular"
      align="center"
      color={reasonText ? colors.warning : colors.textBody}
      style={styles.status}
    >
      {reasonText ?? timerText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  toggleRing: {
    padding: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  // Reserves the line, so the buttons stay in place when a status appears.
  status: { minHeight: spacing.xl },
});
