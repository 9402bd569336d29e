import { useTranslation } from 'react-i18next';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import {
  isPlayingOrStarting,
  type PlaybackState,
} from '../../playback/PlaybackState';
import { colors } from '../../theme/colors';
import { IconButton } from '../controls/IconButton';

const COMMAND_ICONS = {
  pause: 'pause',
  play: 'play',
  retry: 'refresh',
} as const;

function getCommand(state: PlaybackState): keyof typeof COMMAND_ICONS {
  if (isPlayingOrStarting(state)) {
    return 'pause';
  }
  return state.status === 'failed' ? 'retry' : 'play';
}

/** Pauses, resumes or retries the current sound. */
export function PlaybackToggle({ size }: { size?: number }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const command = usePlaybackState(getCommand);
  const isPrimary = command === 'pause';
  return (
    <IconButton
      icon={COMMAND_ICONS[command]}
      label={t(`common.${command}`)}
      size={size}
      color={isPrimary ? colors.textPrimary : colors.onInverseSurface}
      backgroundColor={isPrimary ? colors.primary : colors.inverseSurface}
      onPress={command === 'pause' ? playback.pause : playback.resume}
    />
  );
}
