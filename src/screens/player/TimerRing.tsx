import { secondsInMinute } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/layout';
import { useRemainingSec } from './useRemainingSec';

const RING_SIZE = 152;

interface TimerRingProps {
  timerMin: number | null;
  /** Shows the time left instead of the full duration. */
  isStarted: boolean;
}

export function TimerRing({ timerMin, isStarted }: TimerRingProps) {
  const { formatTimecode } = useFormatters();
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
    isStarted && remainingSec !== null ? remainingSec : durationSec;
  return (
    <ProgressRing
      size={RING_SIZE}
      progress={shownSec / durationSec}
      color={colors.accent}
    >
      <AppText
        role="timer"
        variant="title"
        language="en"
        maxScale={1}
        style={styles.digits}
      >
        {formatTimecode(shownSec)}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
