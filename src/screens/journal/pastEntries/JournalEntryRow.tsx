import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DisclosureIcon } from '../../../components/icons/DisclosureIcon';
import { PressableCard } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { RowText } from '../../../components/rows/RowText';
import { AppText } from '../../../components/text/AppText';
import { hasAnyRating } from '../../../domain/journal/journal';
import {
  isDraft,
  type JournalRecord,
} from '../../../domain/journal/journalList';
import { useDayLabel } from '../../../hooks/useDayLabel';
import { useFormatters } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { EntryRatings } from './EntryRatings';

const COLLAPSED_NOTE_LINE_COUNT = 2;

interface JournalEntryRowProps {
  record: JournalRecord;
  isNoteExpanded: boolean;
}

function JournalEntryRowView({ record, isNoteExpanded }: JournalEntryRowProps) {
  const { t } = useTranslation();
  const { isolateText, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const { date, note, tags, customTags } = record;
  const dayLabel = useDayLabel(date);
  const tagNames = [...tags.map(tag => t(`journal.tag.${tag}`)), ...customTags];
  return (
    <PressableCard
      role="button"
      isActive={isDraft(record)}
      style={styles.card}
      onPress={() => navigation.navigate('JournalEntry', { date })}
    >
      <Row>
        <RowText
          title={dayLabel}
          subtitle={isDraft(record) ? t('journal.draft') : undefined}
        />
        <DisclosureIcon />
      </Row>
      {hasAnyRating(record) && <EntryRatings ratings={record} />}
      {tagNames.length > 0 && (
        <AppText variant="caption" weight="semiBold" color={colors.accent}>
          {joinDetails(tagNames)}
        </AppText>
      )}
      {note !== '' && (
        <AppText
          color={colors.textBody}
          numberOfLines={isNoteExpanded ? undefined : COLLAPSED_NOTE_LINE_COUNT}
        >
          {isolateText(note)}
        </AppText>
      )}
    </PressableCard>
  );
}

export const JournalEntryRow = memo(JournalEntryRowView);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
});
