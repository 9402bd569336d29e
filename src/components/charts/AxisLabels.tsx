import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

/** Spreads `labels` from left to right under a slider or a chart. */
export function AxisLabels({ labels }: { labels: readonly string[] }) {
  return (
    <Row aria-hidden isAlwaysLtr justify="space-between" style={styles.row}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="caption"
          color={colors.textSecondary}
          style={styles.label}
        >
          {label}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flexShrink: 1 },
});
