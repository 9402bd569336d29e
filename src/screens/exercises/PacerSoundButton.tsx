import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useSourceName } from '../../hooks/playback/usePlaybackText';
import { isPlayingOrStarting } from '../../playback/PlaybackState';

/** Pauses or resumes the user's sound, since the pacer covers the mini player. */
export function PacerSoundButton() {
  const { t } = useTranslation();
  const playback = usePlayback();
  const name = useSourceName();
  const isPlaying = usePlaybackState(isPlayingOrStarting);
  const isStopped = usePlaybackState(({ status }) => status === 'stopped');
  return isStopped ? null : (
    <IconButton
      icon={isPlaying ? 'volume-medium' : 'volume-mute'}
      label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', { name })}
      onPress={isPlaying ? playback.pause : playback.resume}
    />
  );
}
