import type { Backup } from '../../domain/backup/backup';
import { useFormatters } from '../../hooks/useLocale';
import { toLocalDate } from '../../utils/localDate';
import { RecordCountCard } from './RecordCountCard';

const COUNTED_KINDS = ['journal', 'sessions', 'presets', 'cbt'] as const;

export function BackupSummary({ backup }: { backup: Backup }) {
  const { formatDate, formatTime, joinDetails } = useFormatters();
  const exportTime = new Date(backup.exportedAt);
  return (
    <RecordCountCard
      title={joinDetails([
        formatDate(toLocalDate(exportTime), 'medium'),
        formatTime(exportTime),
      ])}
      counts={COUNTED_KINDS.map(kind => ({
        kind,
        count: backup.userData[kind].length,
      }))}
    />
  );
}
