import { type Html, html } from '../html';
import { renderSection, type ReportContext } from '../layout';

/** Returns null when every question is blank. */
export function renderQuestionSection(
  { t }: ReportContext,
  questions: readonly string[],
): Html | null {
  const items = questions
    .filter(question => question.trim() !== '')
    .map(question => html`<li><bdi>${question}</bdi></li>`);
  return items.length === 0
    ? null
    : renderSection(
        t('report.questions'),
        html`<ol>
          ${items}
        </ol>`,
      );
}
