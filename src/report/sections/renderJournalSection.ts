import type {
  JournalSummary,
  MetricSummary,
  Trend,
} from '../../domain/insights/journalTrends';
import { type Html, html } from '../html';
import {
  renderNote,
  renderParagraph,
  renderSection,
  type ReportContext,
} from '../layout';
import { renderRatingChart } from '../renderRatingChart';

export function renderJournalSection(
  context: ReportContext,
  summary: JournalSummary,
): Html {
  const { t, joinDetails } = context;
  const title = t('report.journal.title');
  if (summary.entryCount === 0) {
    return renderSection(
      joinDetails([title, t('report.journal.noEntries')]),
      renderParagraph(t('report.journal.noEntriesMessage')),
    );
  }
  return renderSection(
    joinDetails([
      title,
      t('report.journal.entries', { count: summary.entryCount }),
    ]),
    [renderMetricTable(context, summary), renderNote(t('report.journal.note'))],
  );
}

function renderMetricTable(
  context: ReportContext,
  { range, metrics }: JournalSummary,
): Html {
  const { t, formatDate } = context;
  return html`<table>
    <thead>
      <tr>
        <td></td>
        <th>${t('report.journal.mean')}</th>
        <th>${t('report.journal.trend')}</th>
        <th class="chart">
          <div dir="ltr">
            <bdi class="end-date">${formatDate(range.endDate, 'short')}</bdi>
            <bdi>${formatDate(range.startDate, 'short')}</bdi>
          </div>
        </th>
      </tr>
    </thead>
    <tbody>
      ${metrics.map(metric => renderMetricRow(context, metric))}
    </tbody>
  </table>`;
}

function renderMetricRow(
  context: ReportContext,
  { metric, mean, trend, dailyRatings }: MetricSummary,
): Html {
  const { t, formatDecimal } = context;
  const scale = t('report.journal.scale', {
    low: t(`journal.metric.${metric}.low`),
    high: t(`journal.metric.${metric}.high`),
  });
  return html`<tr>
    <th scope="row">
      <b>${t(`journal.metric.${metric}.name`)}</b>
      <div class="note">${scale}</div>
    </th>
    <td class="mean">${formatDecimal(mean)}</td>
    <td>
      ${trend ? renderTrend(context, trend) : t('report.journal.noTrend')}
    </td>
    <td class="chart">${renderRatingChart(context, dailyRatings)}</td>
  </tr>`;
}

function renderTrend({ t, formatDecimal }: ReportContext, trend: Trend): Html {
  const change = t('report.journal.change', {
    earlierMean: formatDecimal(trend.earlierMean),
    laterMean: formatDecimal(trend.laterMean),
  });
  return html`<b>${t(`report.journal.direction.${trend.direction}`)}</b>
    <div class="note">${change}</div>`;
}
