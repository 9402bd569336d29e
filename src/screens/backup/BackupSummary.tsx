import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import { useFormatters } from '../../hooks/useLocale';
import { toLocalDate } from '../../utils/localDate';
import { RecordCountCard } from './RecordCountCard';

const COUNTED_KINDS = ['journal', 'sessions', 'presets', 'cbt'] as const;

export function BackupSummary({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const exportTime = new Date(backup.exportedAt);
  return (
    <RecordCountCard
      title={t('data.restore.backupDate', {
        date: formatDate(toLocalDate(exportTime), 'medium'),
      })}
      subtitle={formatTime(exportTime)}
      counts={COUNTED_KINDS.map(kind => ({
        kind,
        count: backup.userData[kind].length,
      }))}
    />
  );
}
