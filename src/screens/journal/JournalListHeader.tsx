import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconDisc } from '../../components/icons/IconDisc';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import { SectionHeader } from '../../components/text/SectionHeader';
import { omitDate } from '../../domain/journal/journal';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AddDayButton } from './AddDayButton';
import { JournalEntryRow } from './JournalEntryRow';
import { JournalForm } from './JournalForm';
import type { FormScrollHandlers } from './useFormAutoScroll';
import { useJournalForm } from './useJournalForm';

interface JournalListHeaderProps {
  scrollHandlers: FormScrollHandlers;
}

/** Today's form and the drafts of other dates. Typing re-renders this, not the list. */
export function JournalListHeader({ scrollHandlers }: JournalListHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isVisible = useIsScreenVisible();
  const [date, setDate] = useState(today);
  const form = useJournalForm(date);
  const drafts = useAppData(data => data.journalDrafts);
  const hasEntries = useAppData(data => data.journal.length > 0);

  // Midnight must not replace the form while it is being filled in.
  const shouldKeepDate =
    form.hasUnstoredChanges || (form.hasChanges && isVisible);
  if (date !== today && !shouldKeepDate) {
    setDate(today);
  }

  const otherDrafts = omitDate(drafts, date);
  const isUpToDate = form.hasEntry && !form.hasChanges;
  const saveLabel =
    date === today
      ? t('journal.saveToday')
      : t('journal.saveForDate', { date: formatDate(date, 'short') });

  return (
    <View style={styles.header}>
      <PageTitle
        title={t('tabs.Journal')}
        subtitle={formatDate(date, 'long')}
      />
      <JournalForm
        draft={form.draft}
        scrollHandlers={scrollHandlers}
        onChange={form.updateDraft}
      >
        <Button
          label={isUpToDate ? t('journal.upToDate') : saveLabel}
          icon={isUpToDate ? 'checkmark' : undefined}
          isDisabled={isUpToDate}
          onPress={form.saveEntry}
        />
      </JournalForm>
      <SectionHeader
        title={t('journal.pastEntries')}
        action={<AddDayButton />}
      />
      <View>
        {otherDrafts.map(draft => (
          <JournalEntryRow key={draft.date} isDraft entry={draft} />
        ))}
        {!hasEntries && otherDrafts.length === 0 && (
          <Card style={styles.emptyCard}>
            <IconDisc name="book-outline" />
            <AppText align="center" color={colors.textSecondary}>
              {t('journal.empty')}
            </AppText>
          </Card>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  emptyCard: { alignItems: 'center', marginBottom: spacing.md },
});
