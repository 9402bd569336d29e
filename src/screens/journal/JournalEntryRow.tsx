import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DisclosureIcon } from '../../components/icons/DisclosureIcon';
import { PressableCard } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { RowText } from '../../components/rows/RowText';
import { AppText } from '../../components/text/AppText';
import {
  JOURNAL_METRICS,
  type JournalDraft,
} from '../../domain/schemas/journal';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useFormatters } from '../../hooks/useLocale';
import { colors, metricColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const NOTE_LINE_COUNT = 2;

interface JournalEntryRowProps {
  entry: JournalDraft;
  isDraft?: boolean;
}

export function JournalEntryRow({
  entry,
  isDraft = false,
}: JournalEntryRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { date, note } = entry;
  const dayLabel = useDayLabel(date);
  return (
    <PressableCard
      role="button"
      isActive={isDraft}
      style={styles.card}
      onPress={() => navigation.navigate('JournalEntry', { date })}
    >
      <Row>
        <RowText
          title={dayLabel}
          subtitle={isDraft ? t('journal.draft') : undefined}
        />
        <DisclosureIcon />
      </Row>
      <View style={styles.ratings}>
        {JOURNAL_METRICS.map(metric => (
          <Row key={metric} gap={spacing.xs} style={styles.rating}>
            <AppText
              variant="caption"
              color={colors.textSecondary}
              style={styles.metricName}
            >
              {t(`journal.metric.${metric}.name`)}
            </AppText>
            <AppText variant="label" weight="bold" color={metricColors[metric]}>
              {formatNumber(entry[metric])}
            </AppText>
          </Row>
        ))}
      </View>
      {note !== '' && (
        <AppText color={colors.textBody} numberOfLines={NOTE_LINE_COUNT}>
          {note}
        </AppText>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  rating: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  metricName: { flexShrink: 1 },
});
