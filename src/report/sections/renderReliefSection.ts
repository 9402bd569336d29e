import { rankReliefScores } from '../../domain/relief/relief';
import type { ReliefScore } from '../../domain/schemas/relief';
import type { Html } from '../html';
import {
  renderParagraph,
  renderSection,
  renderValueTable,
  type ReportContext,
  type ValueRow,
} from '../layout';

export function renderReliefSection(
  { t, formatNumber }: ReportContext,
  scores: readonly ReliefScore[],
): Html {
  const rankedRows = rankReliefScores(scores).map(
    ({ soundKey, wins, trials }, index): ValueRow => [
      `${formatNumber(index + 1)}. ${t(`sound.noiseName.${soundKey}`)}`,
      t('report.relief.result', { winCount: wins, trialCount: trials }),
    ],
  );
  const excludedRows = scores
    .filter(({ isExcluded }) => isExcluded)
    .map(({ soundKey }): ValueRow => [
      t(`sound.noiseName.${soundKey}`),
      t('report.relief.worse'),
    ]);
  const rows = [...rankedRows, ...excludedRows];
  return renderSection(
    t('report.relief.title'),
    rows.length > 0
      ? renderValueTable(rows)
      : renderParagraph(t('report.noData')),
  );
}
