import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { PressableScale } from '../../components/controls/PressableScale';
import { IconDisc } from '../../components/icons/IconDisc';
import { Row } from '../../components/layout/Row';
import { PlayButton } from '../../components/playback/PlayButton';
import { AppText } from '../../components/text/AppText';
import { useIsPlaying, usePlayback } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import {
  playMusic,
  setMusicShuffled,
  skipToNextSong,
  skipToPreviousSong,
} from '../../playback/musicPlayback';
import { updateSettings } from '../../state/settingsActions';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';

const PLAY_BUTTON_SIZE = 68;
const BADGE_SIZE = 18;
const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' } as const;

export function MusicTransport() {
  const { t } = useTranslation();
  const playback = usePlayback();
  const isPlaying = useIsPlaying('music');
  const runPlayMusic = useAction(playMusic);
  const runSkipToPreviousSong = useAction(skipToPreviousSong);
  const runSkipToNextSong = useAction(skipToNextSong);
  return (
    <Row isAlwaysLtr gap={0} justify="space-between">
      <ShuffleSwitch />
      <IconButton
        icon="play-skip-back"
        label={t('music.previous')}
        onPress={runSkipToPreviousSong}
      />
      <PlayButton
        size={PLAY_BUTTON_SIZE}
        isPlaying={isPlaying}
        label={t(isPlaying ? 'common.pause' : 'common.play')}
        onPress={isPlaying ? playback.pause : runPlayMusic}
      />
      <IconButton
        icon="play-skip-forward"
        label={t('music.next')}
        onPress={runSkipToNextSong}
      />
      <RepeatButton />
    </Row>
  );
}

function ModeDisc({
  name,
  isOn,
}: {
  name: 'shuffle' | 'repeat';
  isOn: boolean;
}) {
  return (
    <IconDisc
      name={name}
      size={sizes.touchTarget}
      color={isOn ? colors.onInverseSurface : colors.textPrimary}
      backgroundColor={isOn ? colors.accent : colors.control}
    />
  );
}

function ShuffleSwitch() {
  const { t } = useTranslation();
  const isShuffled = useAppData(data => data.settings.isMusicShuffled);
  const runSetMusicShuffled = useAction(setMusicShuffled);
  return (
    <PressableScale
      role="switch"
      aria-label={t('music.shuffle')}
      aria-checked={isShuffled}
      onPress={() => runSetMusicShuffled(!isShuffled)}
    >
      <ModeDisc name="shuffle" isOn={isShuffled} />
    </PressableScale>
  );
}

function RepeatButton() {
  const { t } = useTranslation();
  const repeatMode = useAppData(data => data.settings.musicRepeatMode);
  const runUpdateSettings = useAction(updateSettings);

  function selectNextMode() {
    const musicRepeatMode = NEXT_REPEAT_MODES[repeatMode];
    runUpdateSettings({ musicRepeatMode });
    AccessibilityInfo.announceForAccessibility(
      t(`music.repeat.${musicRepeatMode}`),
    );
  }

  return (
    <PressableScale
      role="button"
      aria-label={t(`music.repeat.${repeatMode}`)}
      onPress={selectNextMode}
    >
      <ModeDisc name="repeat" isOn={repeatMode !== 'off'} />
      {repeatMode === 'one' && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="tab"
            weight="bold"
            language="en"
            maxScale={1}
            color={colors.onInverseSurface}
          >
            1
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
});
