import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import type { RejectedRecord } from '../../domain/backup/identifyRecord';
import { useFormatters } from '../../hooks/useLocale';

/** Names a refused record, such as "Journal entries · Jan 4, 2027". */
export function RejectedRecordNotice({ record }: { record: RejectedRecord }) {
  const { t } = useTranslation();
  const { formatDate, isolateText, joinDetails } = useFormatters();
  const { key, name, date } = record;
  const details: string[] = [t(`data.collections.${key}`)];
  if (name !== undefined) {
    details.push(isolateText(name));
  } else if (date !== undefined) {
    details.push(formatDate(date, 'medium'));
  }
  return <Notice variant="error" message={joinDetails(details)} />;
}
