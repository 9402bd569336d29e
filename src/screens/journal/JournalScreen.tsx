import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { PageTitle } from '../../components/text/PageTitle';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useFormatters } from '../../hooks/useLocale';
import { useJournalForm } from './form/useJournalForm';
import { PastEntriesView } from './pastEntries/PastEntriesView';
import { TodayView } from './TodayView';

const VIEWS = ['today', 'pastEntries'] as const;
type JournalView = (typeof VIEWS)[number];

/** It holds the form's state, so that a draft that could not be stored survives a change of view. */
export function JournalScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isVisible = useIsScreenVisible();
  const entryCount = useAppData(data => data.journal.length);
  const [view, setView] = useState<JournalView>('today');
  const [date, setDate] = useState(today);
  const form = useJournalForm(date);
  const isFormShown = view === 'today';

  // Midnight must not replace the form while it is being filled in.
  const shouldKeepDate =
    form.hasUnstoredChanges || (form.hasChanges && isVisible && isFormShown);
  if (date !== today && !shouldKeepDate) {
    setDate(today);
  }

  const header = (
    <>
      <PageTitle
        title={t('tabs.Journal')}
        subtitle={
          isFormShown
            ? formatDate(date, 'long')
            : t('journal.entryCount', { count: entryCount })
        }
      />
      <SegmentedControl<JournalView>
        label={t('tabs.Journal')}
        options={VIEWS.map(value => ({ value, label: t(`journal.${value}`) }))}
        selectedValue={view}
        onSelect={setView}
      />
    </>
  );
  return isFormShown ? (
    <TodayView header={header} form={form} />
  ) : (
    <PastEntriesView header={header} />
  );
}
