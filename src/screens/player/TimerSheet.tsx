import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import type { OverlayControlProps } from '../../components/Overlay';
import { RadioGroup } from '../../components/RadioGroup';
import { TIMER_OPTIONS_MIN } from '../../domain/schemas/sound';
import { colors } from '../../theme/colors';
import { useSoundLabels } from './useSoundLabels';

interface TimerSheetProps extends OverlayControlProps {
  timerMin: number | null;
  onSelect(timerMin: number | null): void;
}

export function TimerSheet({
  timerMin,
  onSelect,
  ...overlayProps
}: TimerSheetProps) {
  const { t } = useTranslation();
  const { getTimerLabel } = useSoundLabels();
  return (
    <BottomSheet {...overlayProps} title={t('player.timer.title')}>
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {t('player.timer.note')}
      </AppText>
      <RadioGroup
        label={t('player.timer.title')}
        options={[null, ...TIMER_OPTIONS_MIN].map(value => ({
          value,
          title: getTimerLabel(value) ?? t('common.off'),
        }))}
        selectedValue={timerMin}
        onSelect={onSelect}
      />
    </BottomSheet>
  );
}
