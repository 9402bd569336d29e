import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon } from '../../components/icons/Icon';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { Backup } from '../../domain/backup/backup';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { toLocalDate } from '../../utils/localDate';

const COUNTED_COLLECTIONS = ['journal', 'sessions', 'presets', 'cbt'] as const;

export function BackupSummary({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTime, joinDetails } = useFormatters();
  const exportTime = new Date(backup.exportedAt);
  return (
    <Card style={styles.card}>
      <Row gap={spacing.sm}>
        <Icon name="document-text-outline" />
        <AppText weight="bold" style={styles.label}>
          {joinDetails([
            formatDate(toLocalDate(exportTime), 'medium'),
            formatTime(exportTime),
          ])}
        </AppText>
      </Row>
      <Divider bold style={styles.divider} />
      {COUNTED_COLLECTIONS.map(collection => (
        <Row key={collection} accessible>
          <AppText color={colors.textSecondary} style={styles.label}>
            {t(`data.collections.${collection}`)}
          </AppText>
          <AppText weight="semiBold">
            {formatNumber(backup.userData[collection].length)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  divider: { marginVertical: spacing.sm },
  label: { flex: 1 },
});
