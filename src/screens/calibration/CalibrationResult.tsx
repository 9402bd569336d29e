import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { AppText } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { resetCalibration } from '../../state/calibrationActions';
import { colors } from '../../theme/colors';
import { BalanceComparison } from './BalanceComparison';
import { ThresholdChart } from './ThresholdChart';
import { ThresholdLegend } from './ThresholdLegend';

export function CalibrationResult({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const calibrations = useAppData(data => data.calibrations);
  const runResetCalibration = useAction(resetCalibration);
  const [isResetVisible, setIsResetVisible] = useState(false);
  const hasOutOfRangeResult = calibrations.some(({ thresholds }) =>
    thresholds.some(({ outOfRange }) => outOfRange),
  );

  function handleReset() {
    if (runResetCalibration().isSaved) {
      onRestart();
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('more.Calibration.title')} />}>
      <Card>
        <AppText role="heading" variant="heading">
          {t('calibration.resultTitle')}
        </AppText>
        <ThresholdChart calibrations={calibrations} />
        <ThresholdLegend calibrations={calibrations} />
        <AppText variant="caption" color={colors.textSecondary}>
          {t('calibration.chartHint')}
        </AppText>
        {hasOutOfRangeResult && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('calibration.outOfRangeHint')}
          </AppText>
        )}
      </Card>
      <BalanceComparison />
      <Button
        variant="secondary"
        label={t('calibration.repeat')}
        onPress={onRestart}
      />
      <Button
        variant="text"
        label={t('calibration.reset')}
        onPress={() => setIsResetVisible(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isResetVisible}
        title={t('calibration.resetTitle')}
        message={t('calibration.resetMessage')}
        confirmLabel={t('calibration.reset')}
        onConfirm={handleReset}
        onDismiss={() => setIsResetVisible(false)}
      />
    </Screen>
  );
}
