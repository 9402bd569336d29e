import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import {
  addLocalDays,
  type LocalDate,
  parseLocalDate,
} from '../utils/localDate';
import { useToday } from './useClockValue';
import { useFormatters } from './useLocale';

/** Returns "Today", "Yesterday" or the date, with its year unless that is the current one. */
export function useDayLabel(date: LocalDate): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (date === today) {
    return t('journal.today');
  }
  if (date === addLocalDays(today, -1)) {
    return t('journal.yesterday');
  }
  const isThisYear = isSameYear(parseLocalDate(date), parseLocalDate(today));
  return formatDate(date, isThisYear ? 'long' : 'medium');
}
