import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../../components/artwork/Thumbnail';
import { LinkRow } from '../../../components/rows/LinkRow';
import { findJournalEntry } from '../../../domain/journal/journal';
import { useAppData } from '../../../hooks/useAppData';
import { useToday } from '../../../hooks/useClockValue';

export function JournalTaskRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const journal = useAppData(data => data.journal);
  const hasEntry = findJournalEntry(journal, today) !== undefined;
  return (
    <LinkRow
      title={t('programs.task.journal')}
      subtitle={t(
        hasEntry ? 'exercises.savedToday' : 'programs.task.journalDescription',
      )}
      leading={<Thumbnail subject="thoughtRecord" />}
      onPress={() => navigation.navigate('JournalEntry', { date: today })}
    />
  );
}
