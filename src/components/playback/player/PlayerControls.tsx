import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaybackOrigin } from '../../../domain/sound/origins';
import {
  usePlayback,
  usePlaybackState,
} from '../../../hooks/playback/usePlayback';
import { useAction } from '../../../hooks/useAction';
import { changeTimer } from '../../../playback/soundActions';
import { sizes, spacing } from '../../../theme/layout';
import { IconButton } from '../../controls/IconButton';
import { Row } from '../../layout/Row';
import { PlaybackToggle } from '../PlaybackToggle';
import { TimerSheet } from '../TimerSheet';

const TOGGLE_SIZE = 76;

export function PlayerControls({ origin }: { origin: PlaybackOrigin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const runChangeTimer = useAction(changeTimer);
  const timerMin = usePlaybackState(({ request }) => request?.timerMin ?? null);
  const [isTimerVisible, setIsTimerVisible] = useState(false);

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
        <PlaybackToggle size={TOGGLE_SIZE} />
        <IconButton
          icon="stop"
          label={t('common.stop')}
          size={sizes.button}
          onPress={stopAndClose}
        />
      </Row>
      <TimerSheet
        isActive
        isVisible={isTimerVisible}
        timerMin={timerMin}
        onSelect={newTimerMin => runChangeTimer(origin, newTimerMin)}
        onDismiss={() => setIsTimerVisible(false)}
      />
    </>
  );
}
