import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/controls/TextField';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { listJournalRecords } from '../../../domain/journal/journalList';
import { searchNotes } from '../../../domain/journal/searchNotes';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppData } from '../../../hooks/useAppData';
import { useToday } from '../../../hooks/useClockValue';
import { spacing } from '../../../theme/layout';
import { getMonthRange } from '../../../utils/calendarMonth';
import { JournalEntryRow } from './JournalEntryRow';
import { MissingEntryRow } from './MissingEntryRow';
import { type CalendarSelection, MonthCalendar } from './MonthCalendar';

/** The search, the calendar, and the entries from the selected day or month backwards. */
export function PastEntriesView({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const today = useToday();
  const journal = useAppData(data => data.journal);
  const drafts = useAppData(data => data.journalDrafts);
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<CalendarSelection | null>(null);
  const { month, date } = selection ?? {
    month: getMonthRange(today),
    date: null,
  };
  const isSearching = query.trim() !== '';
  const latestDate = date ?? month.endDate;

  const records = useMemo(
    () => listJournalRecords(journal, drafts),
    [journal, drafts],
  );
  const listedRecords = useMemo(
    () =>
      isSearching
        ? searchNotes(records, query)
        : records.filter(record => record.date <= latestDate),
    [isSearching, latestDate, query, records],
  );
  useAnnouncement(
    isSearching
      ? t('journal.entryCount', { count: listedRecords.length })
      : null,
  );

  const listHeader = (
    <>
      {header}
      {records.length === 0 && !isSearching ? (
        <EmptyState
          subject="thoughtRecord"
          title={t('journal.emptyTitle')}
          message={t('journal.empty')}
        />
      ) : (
        <TextField
          isLabelHidden
          icon="search"
          inputMode="search"
          label={t('journal.search.label')}
          placeholder={t('journal.search.label')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {!isSearching && (
        <MonthCalendar
          selection={{ month, date }}
          records={records}
          onSelect={setSelection}
        />
      )}
      {!isSearching && date !== null && listedRecords[0]?.date !== date && (
        <MissingEntryRow date={date} />
      )}
      {isSearching && listedRecords.length === 0 && (
        <EmptyState
          subject="ocean"
          title={t('journal.search.emptyTitle')}
          message={t('journal.search.emptyMessage')}
        />
      )}
    </>
  );

  return (
    <Screen isScrollable={false}>
      <FlashList
        data={listedRecords}
        keyExtractor={record => record.date}
        renderItem={({ item }) => (
          <JournalEntryRow record={item} isNoteExpanded={isSearching} />
        )}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.header}
        // Anchoring to a row would move the calendar whenever the rows change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  content: { paddingHorizontal: spacing.gutter },
});
