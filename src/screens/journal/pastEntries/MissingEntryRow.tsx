import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../components/icons/IconDisc';
import { LinkRow } from '../../../components/rows/LinkRow';
import { useDayLabel } from '../../../hooks/useDayLabel';
import type { LocalDate } from '../../../utils/localDate';

export function MissingEntryRow({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      title={useDayLabel(date)}
      subtitle={t('journal.addEntry')}
      leading={<IconDisc name="add" />}
      onPress={() => navigation.navigate('JournalEntry', { date })}
    />
  );
}
