import {
  INSIGHT_METRICS,
  type MetricSummary,
  summarizeMetric,
  type Trend,
} from '../../domain/insights/journalTrends';
import type { PeriodSummary } from '../../domain/insights/periodSummary';
import { countDays } from '../../utils/dateRange';
import { type Html, html, type HtmlValue } from '../html';
import {
  renderNote,
  renderParagraph,
  renderSection,
  renderTitle,
  type ReportContext,
} from '../layout';
import { renderRatingChart } from '../renderRatingChart';

export function renderJournalSection(
  context: ReportContext,
  summary: PeriodSummary,
): Html {
  const { t } = context;
  const title = t('report.journal.title');
  const entryCount = summary.entries.length;
  if (entryCount === 0) {
    return renderSection(
      renderTitle(title, t('report.journal.noEntries')),
      renderParagraph(t('report.journal.noEntriesMessage')),
    );
  }
  return renderSection(
    renderTitle(title, t('journal.entryCount', { count: entryCount })),
    [renderMetricTable(context, summary), renderNote(t('report.journal.note'))],
  );
}

function renderMetricTable(
  context: ReportContext,
  { range, entries }: PeriodSummary,
): Html {
  const { t, formatDate } = context;
  const rows = INSIGHT_METRICS.map(metric =>
    renderMetricRow(
      context,
      summarizeMetric(entries, metric, range.startDate),
      countDays(range),
    ),
  );
  return html`<table>
    <thead>
      <tr>
        <td></td>
        <th>${t('report.journal.ratedDays')}</th>
        <th>${t('report.journal.mean')}</th>
        <th>${t('report.journal.trend')}</th>
        <th class="chart">
          <div dir="ltr">
            <bdi class="end-date">${formatDate(range.endDate, 'medium')}</bdi>
            <bdi>${formatDate(range.startDate, 'medium')}</bdi>
          </div>
        </th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderMetricRow(
  context: ReportContext,
  { metric, mean, trend, points }: MetricSummary,
  dayCount: number,
): Html {
  const { t, formatDecimal, formatNumber } = context;
  const scale = t('report.journal.scale', {
    low: t(`journal.metric.${metric}.low`),
    high: t(`journal.metric.${metric}.high`),
  });
  return html`<tr>
    <th scope="row">
      <b>${t(`journal.metric.${metric}.name`)}</b>
      <div class="note">${scale}</div>
    </th>
    <td>${formatNumber(points.length)}</td>
    <td class="mean">${mean === null ? '–' : formatDecimal(mean)}</td>
    <td>${renderTrend(context, trend)}</td>
    <td class="chart">${renderRatingChart(context, points, dayCount)}</td>
  </tr>`;
}

function renderTrend(
  { t, formatDecimal }: ReportContext,
  trend: Trend,
): HtmlValue {
  if (trend.kind === 'insufficient') {
    return t('report.journal.noTrend');
  }
  if (trend.kind === 'unclear') {
    return t('insights.trend.unclear');
  }
  const change = t('report.journal.change', {
    earlierMean: formatDecimal(trend.earlierMean),
    laterMean: formatDecimal(trend.laterMean),
  });
  return html`<b>${t(`report.journal.direction.${trend.kind}`)}</b>
    <div class="note">${change}</div>`;
}
