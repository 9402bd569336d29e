import type { TFunction } from 'i18next';
import type { Formatters } from '../i18n/createFormatters';
import { toLocalDate } from '../utils/localDate';
import { type Html, html, type HtmlValue } from './html';

export type ValueRow = [label: string, value: HtmlValue];

export function renderSection(title: HtmlValue, content: HtmlValue): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderTitle(title: string, detail: string): Html {
  return html`${title} <span class="note">· ${detail}</span>`;
}

/** `recordedAt` is null in data from format 1. */
export function renderDatedTitle(
  { t, formatDate }: ReportContext,
  title: string,
  recordedAt: string | null,
): Html {
  return renderTitle(
    title,
    recordedAt === null
      ? t('report.noDate')
      : formatDate(toLocalDate(new Date(recordedAt)), 'medium'),
  );
}

export function renderColumns(
  startContent: HtmlValue,
  endContent: HtmlValue,
): Html {
  return html`<table class="columns" role="presentation">
    <tr>
      <td class="column">${startContent}</td>
      <td class="gutter"></td>
      <td class="column">${endContent}</td>
    </tr>
  </table>`;
}

export function renderValueTable(rows: readonly ValueRow[]): Html {
  return html`<table class="values">
    ${rows.map(renderValueRow)}
  </table>`;
}

function renderValueRow([label, value]: ValueRow): Html {
  return html`<tr>
    <th scope="row">${label}</th>
    <td>${value}</td>
  </tr>`;
}

export function renderParagraph(content: HtmlValue): Html {
  return html`<p>${content}</p>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

/** Text and formats in the report's language, which may differ from the app's. */
export interface ReportContext extends Formatters {
  t: TFunction;
}
