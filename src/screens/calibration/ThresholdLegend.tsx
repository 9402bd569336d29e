import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type {
  EarCalibration,
  Threshold,
} from '../../domain/schemas/calibration';
import { useFormatters } from '../../hooks/useLocale';
import { earColors } from '../../theme/colors';
import { iconSizes, spacing } from '../../theme/layout';
import { ThresholdMarker } from './ThresholdMarker';

/** Names each ear's symbol, and reads that ear's thresholds to screen readers. */
export function ThresholdLegend({
  calibrations,
}: {
  calibrations: readonly EarCalibration[];
}) {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();

  function describeThreshold({
    freqHz,
    level: levelDb,
    outOfRange,
  }: Threshold): string {
    return t('calibration.chartPoint', {
      frequency: formatFrequency(freqHz),
      level: outOfRange
        ? t('calibration.outOfRange')
        : t('calibration.level', { value: levelDb }),
    });
  }

  return (
    <Row isAlwaysLtr gap={spacing.lg} justify="center" style={styles.legend}>
      {calibrations.map(({ ear, thresholds }) => (
        <Row
          key={ear}
          accessible
          role="img"
          aria-label={joinDetails([
            t(`intake.side.${ear}`),
            ...thresholds.map(describeThreshold),
          ])}
          gap={spacing.xs}
        >
          <Svg width={iconSizes.sm} height={iconSizes.sm}>
            <ThresholdMarker
              ear={ear}
              x={iconSizes.sm / 2}
              y={iconSizes.sm / 2}
              outOfRange={null}
            />
          </Svg>
          <AppText variant="label" color={earColors[ear]}>
            {t(`intake.side.${ear}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap' },
});
