import {
  calculateTotalDurationSec,
  getMostUsedNoiseType,
} from '../../domain/insights/listening';
import type { Session } from '../../domain/schemas/session';
import type { Html } from '../html';
import { renderSection, renderValueTable, type ReportContext } from '../layout';

export function renderListeningSection(
  { t, formatDuration, formatNumber }: ReportContext,
  sessions: readonly Session[],
): Html {
  const totalSec = calculateTotalDurationSec(sessions);
  const sleepSec = calculateTotalDurationSec(
    sessions.filter(({ mode }) => mode === 'sleep'),
  );
  const dayCount = new Set(sessions.map(({ date }) => date)).size;
  const noiseType = getMostUsedNoiseType(sessions);
  return renderSection(
    t('report.listening.title'),
    renderValueTable([
      [t('report.listening.total'), formatDuration(totalSec)],
      [t('lockScreen.mode.sleep'), formatDuration(sleepSec)],
      [t('report.listening.sessions'), formatNumber(sessions.length)],
      [t('report.listening.days'), formatNumber(dayCount)],
      [
        t('insights.mostUsed'),
        noiseType ? t(`sound.noiseName.${noiseType}`) : t('report.noData'),
      ],
    ]),
  );
}
