import type { TFunction } from 'i18next';
import type { Formatters } from '../i18n/createFormatters';
import { type Html, html, type HtmlValue } from './html';

export type ValueRow = [label: string, value: HtmlValue];

export function renderSection(title: string, content: HtmlValue): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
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

export function renderParagraph(text: string): Html {
  return html`<p>${text}</p>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

/** Text and formats in the report's language, which may differ from the app's. */
export interface ReportContext extends Formatters {
  t: TFunction;
}
