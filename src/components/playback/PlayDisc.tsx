import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import { IconDisc } from '../icons/IconDisc';

export interface PlayDiscProps {
  isPlaying: boolean;
  playingIcon?: 'pause' | 'stop' | 'volume-medium';
  size?: number;
}

/** The play symbol of a card or row that is itself the button. */
export function PlayDisc({
  isPlaying,
  playingIcon = 'pause',
  size = sizes.touchTarget,
}: PlayDiscProps) {
  return (
    <IconDisc
      name={isPlaying ? playingIcon : 'play'}
      size={size}
      color={isPlaying ? colors.textPrimary : colors.onInverseSurface}
      backgroundColor={isPlaying ? colors.primary : colors.inverseSurface}
    />
  );
}
