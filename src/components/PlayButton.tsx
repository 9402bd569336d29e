import { PlayDisc, type PlayDiscProps } from './PlayDisc';
import { PressableScale } from './PressableScale';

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
