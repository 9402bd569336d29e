import { PressableScale } from '../controls/PressableScale';
import { PlayDisc, type PlayDiscProps } from './PlayDisc';

interface PlayButtonProps extends PlayDiscProps {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

export function PlayButton({ label, onPress, ...discProps }: PlayButtonProps) {
  return (
    <PressableScale role="button" aria-label={label} onPress={onPress}>
      <PlayDisc {...discProps} />
    </PressableScale>
  );
}
