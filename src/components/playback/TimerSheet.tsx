import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TIMER_OPTIONS_MIN } from '../../domain/schemas/sound';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { PressableCard } from '../layout/Card';
import { BottomSheet } from '../overlays/BottomSheet';
import type { OverlayControlProps } from '../overlays/Overlay';
import { AppText } from '../text/AppText';
import { TimerRing } from './TimerRing';

interface TimerSheetProps extends OverlayControlProps {
  timerMin: number | null;
  /** Whether `timerMin` belongs to the current sound. */
  isActive: boolean;
  /** Not called for the selected option, which must not restart the countdown. */
  onSelect(timerMin: number | null): void;
}

export function TimerSheet({
  timerMin,
  isActive,
  onSelect,
  ...overlayProps
}: TimerSheetProps) {
  const { t } = useTranslation();
  const { getTimerLabel } = useSoundLabels();
  const isLargeText = useIsLargeText();

  function selectTimer(newTimerMin: number | null) {
    if (newTimerMin !== timerMin) {
      onSelect(newTimerMin);
    }
  }

  return (
    <BottomSheet {...overlayProps} title={t('player.timer.title')}>
      <View style={styles.ring}>
        <TimerRing timerMin={timerMin} isActive={isActive} />
      </View>
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {t(timerMin === null ? 'player.untilStopped' : 'player.timer.note')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('player.timer.title')}
        style={styles.options}
      >
        {[...TIMER_OPTIONS_MIN, null].map(value => (
          <PressableCard
            key={String(value)}
            role="radio"
            aria-checked={value === timerMin}
            isActive={value === timerMin}
            style={[styles.option, isLargeText && styles.wideOption]}
            onPress={() => selectTimer(value)}
          >
            <AppText variant="label" weight="bold" align="center">
              {getTimerLabel(value) ?? t('common.off')}
            </AppText>
          </PressableCard>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    flexBasis: '30%',
    minHeight: sizes.button,
    padding: spacing.xxs,
  },
  wideOption: { flexBasis: '45%' },
});
