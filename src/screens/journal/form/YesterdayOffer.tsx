import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { getWakingDate } from '../../../domain/dayPeriod';
import { findJournalEntry } from '../../../domain/journal/journal';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { useClockValue, useToday } from '../../../hooks/useClockValue';
import { moveJournalDraft } from '../../../state/journalActions';
import type { LocalDate } from '../../../utils/localDate';

/** Late at night, offers to continue today's form as yesterday's, if yesterday has no entry. */
export function YesterdayOffer({ formDate }: { formDate: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const wakingDate = useClockValue(getWakingDate);
  const wakingEntry = useAppData(data =>
    findJournalEntry(data.journal, wakingDate),
  );
  const runMoveJournalDraft = useAction(moveJournalDraft);
  if (formDate !== today || wakingDate === today || wakingEntry) {
    return null;
  }

  function openYesterday() {
    if (runMoveJournalDraft(today, wakingDate).isSaved) {
      navigation.navigate('JournalEntry', { date: wakingDate });
    }
  }

  return (
    <Notice
      icon="moon-outline"
      message={t('journal.lateNight')}
      action={{ label: t('journal.recordYesterday'), onPress: openYesterday }}
    />
  );
}
