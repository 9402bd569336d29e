import { type Period, summarizePeriod } from '../domain/insights/periodSummary';
import { type LanguageCode, LANGUAGES } from '../domain/language';
import type { UserData } from '../domain/schemas/appData';
import { createFormatters } from '../i18n/createFormatters';
import { createI18n } from '../i18n/createI18n';
import type { Localization } from '../services/Localization';
import type { PdfDocument } from '../services/PdfExporter';
import { MARK_PATH, MARK_VIEW_BOX } from '../theme/artwork';
import type { DateRange } from '../utils/dateRange';
import type { LocalDate } from '../utils/localDate';
import { type Html, html, type HtmlValue } from './html';
import { renderColumns, type ReportContext } from './layout';
import { getPageSize } from './pageSize';
import { renderStyles } from './renderStyles';
import { renderCalibrationSection } from './sections/renderCalibrationSection';
import { renderIntakeSection } from './sections/renderIntakeSection';
import { renderJournalSection } from './sections/renderJournalSection';
import { renderListeningSection } from './sections/renderListeningSection';
import { renderPatternSection } from './sections/renderPatternSection';
import { renderPitchSection } from './sections/renderPitchSection';
import { renderPracticeSection } from './sections/renderPracticeSection';
import { renderQuestionSection } from './sections/renderQuestionSection';
import { renderReliefSection } from './sections/renderReliefSection';

/** What the user chooses. */
export interface ReportRequest {
  period: Period;
  language: LanguageCode;
  questions: readonly string[];
}

interface ReportOptions extends ReportRequest {
  today: LocalDate;
  localization: Localization;
}

/** Creates the clinician report. Of the user's own text, it holds only the questions and the names of tags and presets. */
export function createReport(
  data: UserData,
  options: ReportOptions,
): PdfDocument {
  const { today, language, localization } = options;
  const regionCode = localization.getRegionCode();
  const i18n = createI18n(language, regionCode);
  const context = { t: i18n.t, ...createFormatters(i18n, localization) };
  const pageSize = getPageSize(regionCode);
  const { tag, direction } = LANGUAGES[language];
  const { markup } = html`<!doctype html>
    <html lang="${tag}" dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <title>${context.t('report.title')}</title>
        ${renderStyles(pageSize)}
      </head>
      <body>
        ${renderBody(context, data, options)}
      </body>
    </html>`;
  return { html: markup, fileName: `sotto-report-${today}.pdf`, ...pageSize };
}

function renderBody(
  context: ReportContext,
  data: UserData,
  { period, questions, today }: ReportOptions,
): HtmlValue {
  const summary = summarizePeriod(data, period, today);
  return [
    renderHeader(context, summary.range),
    renderQuestionSection(context, questions),
    renderColumns(renderIntakeSection(context, data.profile), [
      renderPitchSection(context, data.profile),
      renderCalibrationSection(context, data.calibrations),
    ]),
    renderJournalSection(context, summary),
    summary.entries.length > 0
      ? renderPatternSection(context, summary.patterns)
      : null,
    renderColumns(
      [
        renderListeningSection(context, summary),
        renderPracticeSection(context, data, summary.range),
      ],
      renderReliefSection(context, data),
    ),
    html`<footer>${context.t('report.disclaimer')}</footer>`,
  ];
}

function renderHeader(
  { t, formatDate, joinDetails }: ReportContext,
  range: DateRange,
): Html {
  const period = t('report.period', {
    startDate: formatDate(range.startDate, 'medium'),
    endDate: formatDate(range.endDate, 'medium'),
  });
  return renderColumns(
    html`<h1>${t('report.title')}</h1>
      <svg width="18" height="10" viewBox="${MARK_VIEW_BOX}" aria-hidden="true">
        <path
          d="${MARK_PATH}"
          fill="none"
          stroke="currentColor"
          stroke-width="5"
        />
      </svg>
      ${joinDetails([t('common.appName'), period])}`,
    // The app stores no name, so the clinic fills this line in by hand.
    html`<div class="name note">${t('report.name')}</div>`,
  );
}
