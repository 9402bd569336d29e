import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressRing } from '../../components/feedback/ProgressRing';
import { Icon } from '../../components/icons/Icon';
import { CountdownText } from '../../components/playback/CountdownText';
import { AppText } from '../../components/text/AppText';
import { usePlaybackState } from '../../hooks/playback/usePlayback';
import { useReasonText } from '../../hooks/playback/usePlaybackText';
import { useRemainingSec } from '../../hooks/playback/useRemainingSec';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { sleepColors } from '../../theme/colors';
import { iconSizes, spacing } from '../../theme/layout';
import { clamp } from '../../utils/math';

const FULL_SIZE = 252;
const MIN_SIZE = 132;
/** The window height that the header and the controls take. */
const RESERVED_HEIGHT = 470;

interface SleepRingProps {
  isActive: boolean;
  hasSound: boolean;
}

/** The countdown. It is the only component that re-renders each second. */
export function SleepRing({ isActive, hasSound }: SleepRingProps) {
  const { t } = useTranslation();
  const remainingSec = useRemainingSec(1);
  const reasonText = useReasonText();
  const timerMin = usePlaybackState(({ request }) => request?.timerMin ?? null);
  const size = clamp(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MIN_SIZE,
    FULL_SIZE,
  );
  const isCaptionInside = !useIsLargeText() && size === FULL_SIZE;
  const hasCountdown = isActive && remainingSec !== null && timerMin !== null;
  const activeText =
    reasonText ?? t(hasCountdown ? 'sleep.fadesOut' : 'player.untilStopped');
  const inactiveText = t(hasSound ? 'player.ended' : 'relief.noSound');

  const caption = (
    <AppText
      variant="label"
      weight="regular"
      align="center"
      style={styles.caption}
    >
      {isActive ? activeText : inactiveText}
    </AppText>
  );

  return (
    <View accessible style={styles.container}>
      <ProgressRing
        size={size}
        progress={
          hasCountdown ? remainingSec / (timerMin * secondsInMinute) : 1
        }
        color={isActive ? sleepColors.textSecondary : sleepColors.outline}
        trackColor={sleepColors.surface}
      >
        {hasCountdown ? (
          <CountdownText
            variant={size === FULL_SIZE ? 'display' : 'title'}
            weight="regular"
            remainingSec={remainingSec}
          />
        ) : (
          <Icon
            name={isActive ? 'infinite-outline' : 'cloudy-night-outline'}
            size={iconSizes.xl}
          />
        )}
        {isCaptionInside && caption}
      </ProgressRing>
      {!isCaptionInside && caption}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  caption: { marginTop: spacing.xxs, paddingHorizontal: spacing.xxl },
});
