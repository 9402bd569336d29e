import { calculateTotalDurationSec } from '../../domain/insights/listening';
import type { PeriodSummary } from '../../domain/insights/periodSummary';
import { getSoundKindName } from '../../i18n/insightLabels';
import type { Html } from '../html';
import { renderSection, renderValueTable, type ReportContext } from '../layout';

export function renderListeningSection(
  { t, formatDuration, formatNumber }: ReportContext,
  { sessions, mostUsedSound }: PeriodSummary,
): Html {
  const totalSec = calculateTotalDurationSec(sessions);
  const sleepSec = calculateTotalDurationSec(
    sessions.filter(({ mode }) => mode === 'sleep'),
  );
  const dayCount = new Set(sessions.map(({ date }) => date)).size;
  return renderSection(
    t('report.listening.title'),
    renderValueTable([
      [t('report.listening.total'), formatDuration(totalSec)],
      [t('lockScreen.mode.sleep'), formatDuration(sleepSec)],
      [t('report.listening.sessions'), formatNumber(sessions.length)],
      [t('report.listening.days'), formatNumber(dayCount)],
      [
        t('insights.mostUsed'),
        mostUsedSound ? getSoundKindName(t, mostUsedSound) : t('report.noData'),
      ],
    ]),
  );
}
