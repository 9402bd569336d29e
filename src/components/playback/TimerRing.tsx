import { secondsInMinute } from 'date-fns/constants';
import { useRemainingSec } from '../../hooks/playback/useRemainingSec';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/layout';
import { ProgressRing } from '../feedback/ProgressRing';
import { Icon } from '../icons/Icon';
import { CountdownText } from './CountdownText';

const RING_SIZE = 152;

interface TimerRingProps {
  timerMin: number | null;
  /** Shows the time left instead of the full duration. */
  isActive: boolean;
}

export function TimerRing({ timerMin, isActive }: TimerRingProps) {
  const remainingSec = useRemainingSec(1);

  if (timerMin === null) {
    return (
      <ProgressRing size={RING_SIZE} progress={0}>
        <Icon name="infinite-outline" size={iconSizes.xl} />
      </ProgressRing>
    );
  }
  const durationSec = timerMin * secondsInMinute;
  const shownSec =
    isActive && remainingSec !== null ? remainingSec : durationSec;
  return (
    <ProgressRing
      size={RING_SIZE}
      progress={shownSec / durationSec}
      color={colors.accent}
    >
      <CountdownText variant="title" remainingSec={shownSec} />
    </ProgressRing>
  );
}
