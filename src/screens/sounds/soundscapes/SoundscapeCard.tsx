import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { SceneCard } from '../../../components/artwork/SceneCard';
import { BADGE_SIZE, LockBadge } from '../../../components/icons/LockBadge';
import { PlayDisc } from '../../../components/playback/PlayDisc';
import type { Soundscape } from '../../../domain/sound/soundscapes';
import {
  usePlayback,
  usePlaybackState,
} from '../../../hooks/playback/usePlayback';
import { useSoundLabels } from '../../../hooks/playback/useSoundLabels';
import { useFormatters } from '../../../hooks/useLocale';
import { isPlayingOrStarting } from '../../../playback/PlaybackState';
import type { SoundscapePlayback } from './useSoundscapePlayback';

const CARD_HEIGHT = 156;

interface SoundscapeCardProps extends SoundscapePlayback {
  soundscape: Soundscape;
  style?: StyleProp<ViewStyle>;
}

export function SoundscapeCard({
  soundscape,
  isLocked,
  style,
  onPlay,
}: SoundscapeCardProps) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const { joinDetails } = useFormatters();
  const { listLayerNames } = useSoundLabels();
  const isActive = usePlaybackState(
    ({ request }) =>
      request?.origin === 'sounds' &&
      request.source.kind === 'noise' &&
      request.source.presetId === soundscape.presetId,
  );
  const isPlaying = usePlaybackState(
    state => isActive && isPlayingOrStarting(state),
  );
  // A lapse does not lock the soundscape that is playing or paused.
  const needsPremium = isLocked && !isActive;
  const name = t(`sound.soundscapeName.${soundscape.id}`);
  const details = joinDetails(listLayerNames(soundscape.sound));
  const label = t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
    name,
  });

  function togglePlayback() {
    if (isPlaying) {
      playback.pause();
    } else if (isActive) {
      playback.resume();
    } else {
      onPlay(soundscape);
    }
  }

  return (
    <SceneCard
      variant="tile"
      subject={soundscape.scene}
      title={name}
      subtitle={details}
      aria-label={needsPremium ? `${label}, ${t('common.premium')}` : label}
      accessibilityHint={details}
      isActive={isActive}
      badge={
        needsPremium ? (
          <LockBadge />
        ) : (
          <PlayDisc isPlaying={isPlaying} size={BADGE_SIZE} />
        )
      }
      style={[styles.card, style]}
      onPress={togglePlayback}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: CARD_HEIGHT },
});
