import { Bar } from 'react-native-progress';
import { usePaletteColor } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';

interface ProgressBarProps {
  /** In [0, 1]. */
  progress: number;
  color?: string;
}

/** Decorative: put the same information in text beside it. */
export function ProgressBar({
  progress,
  color = colors.accent,
}: ProgressBarProps) {
  const trackColor = usePaletteColor(colors.track, 'outline');
  return (
    <Bar
      animated={false}
      progress={progress}
      width={null}
      borderWidth={0}
      color={color}
      unfilledColor={trackColor}
    />
  );
}
