import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { IconButton } from '../../components/controls/IconButton';
import { PressableScale } from '../../components/controls/PressableScale';
import { IconDisc } from '../../components/icons/IconDisc';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { PlaybackToggle } from '../../components/playback/PlaybackToggle';
import { PlayButton } from '../../components/playback/PlayButton';
import { RowText } from '../../components/rows/RowText';
import type { Song } from '../../domain/schemas/song';
import {
  useIsCurrentOrigin,
  usePlayback,
} from '../../hooks/playback/usePlayback';
import { useReasonText } from '../../hooks/playback/usePlaybackText';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { playMusicFile } from '../../playback/musicPlayback';
import { updateSettings } from '../../state/settingsActions';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { PositionSlider } from './PositionSlider';

const PLAY_BUTTON_SIZE = 64;

export function MusicTransport({ musicFile }: { musicFile: Song }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const runPlayMusicFile = useAction(playMusicFile);
  const runUpdateSettings = useAction(updateSettings);
  const shouldRepeat = useAppData(
    data => data.settings.musicRepeatMode !== 'off',
  );
  const isActive = useIsCurrentOrigin('music');
  const reasonText = useReasonText();
  // The position that the user chose while the music was stopped.
  const [startSec, setStartSec] = useState(0);
  const seekTo = isActive ? playback.seekMusic : setStartSec;

  function restartMusic() {
    if (isActive) {
      playback.seekMusic(0);
      playback.resume();
    } else {
      runPlayMusicFile(musicFile, 0);
    }
  }

  function startMusic() {
    runPlayMusicFile(musicFile, startSec);
    setStartSec(0);
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Thumbnail subject="music" />
        <RowText
          title={musicFile.title}
          subtitle={
            (isActive && reasonText) || t('more.NotchedMusic.description')
          }
        />
      </Row>
      <PositionSlider
        durationSec={musicFile.durationSec}
        getPositionSec={
          isActive ? playback.getMusicPositionSec : () => startSec
        }
        onSeek={seekTo}
      />
      <Row isAlwaysLtr gap={spacing.xl} justify="center">
        <IconButton
          icon="play-skip-back"
          label={t('music.restart')}
          onPress={restartMusic}
        />
        {isActive ? (
          <PlaybackToggle size={PLAY_BUTTON_SIZE} />
        ) : (
          <PlayButton
            size={PLAY_BUTTON_SIZE}
            isPlaying={false}
            label={t('common.play')}
            onPress={startMusic}
          />
        )}
        <PressableScale
          role="switch"
          aria-label={t('music.repeat')}
          aria-checked={shouldRepeat}
          onPress={() =>
            runUpdateSettings({ musicRepeatMode: shouldRepeat ? 'off' : 'all' })
          }
        >
          <IconDisc
            name="repeat"
            size={sizes.touchTarget}
            color={colors.textPrimary}
            backgroundColor={shouldRepeat ? colors.primary : colors.control}
          />
        </PressableScale>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
