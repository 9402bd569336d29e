import { Bar } from 'react-native-progress';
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
  return (
    <Bar
      animated={false}
      progress={progress}
      width={null}
      borderWidth={0}
      color={color}
      unfilledColor={colors.track}
    />
  );
}
