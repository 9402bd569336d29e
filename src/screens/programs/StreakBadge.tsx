import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/text/Badge';

/** Renders nothing for a `dayCount` of 0, so a missed day is never pointed out. */
export function StreakBadge({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  return dayCount > 0 ? (
    <Badge icon="flame" label={t('programs.streak', { count: dayCount })} />
  ) : null;
}
