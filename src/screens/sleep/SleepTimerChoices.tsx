import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../components/controls/PressableScale';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { TIMER_OPTIONS_MIN } from '../../domain/schemas/sound';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { sleepColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';

export function SleepTimerChoices() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getTimerLabel } = useSoundLabels();
  const { changeTimer } = useSelectionControls('sleep');
  const selectedTimerMin = useAppData(
    data => data.settings.sleepSelection.timerMin,
  );

  /** The selected option must not restart the countdown. */
  function selectTimer(timerMin: number | null) {
    if (timerMin !== selectedTimerMin) {
      changeTimer(timerMin);
    }
  }

  return (
    <Row
      role="radiogroup"
      aria-label={t('player.timer.title')}
      gap={spacing.xs}
      style={styles.group}
    >
      {[...TIMER_OPTIONS_MIN, null].map(timerMin => {
        const isSelected = timerMin === selectedTimerMin;
        return (
          <PressableScale
            key={String(timerMin)}
            role="radio"
            aria-label={getTimerLabel(timerMin) ?? t('sleep.allNight')}
            aria-checked={isSelected}
            style={[styles.choice, isSelected && styles.selected]}
            onPress={() => selectTimer(timerMin)}
          >
            <AppText
              variant="label"
              weight={isSelected ? 'bold' : 'regular'}
              align="center"
            >
              {timerMin === null ? t('sleep.allNight') : formatNumber(timerMin)}
            </AppText>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', marginBottom: spacing.sm },
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: sleepColors.outline,
  },
  selected: {
    borderColor: sleepColors.textPrimary,
    backgroundColor: sleepColors.surface,
  },
});
