import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { RecordKind } from '../../domain/backup/lostRecords';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';

/** The user has one of each, so a count would say nothing. */
const UNCOUNTED_KINDS: readonly RecordKind[] = [
  'flareUpPlan',
  'calibrations',
  'profile',
  'settings',
];

interface RecordCountRowProps {
  kind: RecordKind;
  count: number;
}

export function RecordCountRow({ kind, count }: RecordCountRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row accessible>
      <AppText
        variant="label"
        weight="regular"
        color={colors.textBody}
        style={styles.label}
      >
        {t(`data.collections.${kind}`)}
      </AppText>
      {!UNCOUNTED_KINDS.includes(kind) && (
        <AppText variant="label" weight="bold">
          {formatNumber(count)}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
