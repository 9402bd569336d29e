import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function PitchValue({ frequencyHz }: { frequencyHz: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row gap={0} justify="center" style={styles.row}>
      <AppText variant="display">
        {formatNumber(Math.round(frequencyHz))}
      </AppText>
      <AppText
        variant="label"
        weight="regular"
        color={colors.textSecondary}
        style={styles.unit}
      >
        {t('units.hertzSymbol')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignItems: 'baseline' },
  unit: { paddingStart: spacing.xs },
});
