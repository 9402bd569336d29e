import { type Html, html } from './html';
import type { PageSize } from './pageSize';

export const CHART_WIDTH = 260;

/**
 * The layout is all tables, which WebKit and Chromium paginate alike. It has no
 * backgrounds, which iOS omits in print. The font list ends with Naskh faces,
 * because Nastaliq, the default for Urdu, overflows this line height.
 */
export function renderStyles({
  pageWidthPt,
  pageHeightPt,
  pageMarginPt,
}: PageSize): Html {
  return html`<style>
    @page {
      size: ${pageWidthPt}pt ${pageHeightPt}pt;
      margin: ${pageMarginPt}pt;
    }
    body {
      max-width: ${pageWidthPt - 2 * pageMarginPt}pt;
      margin: 0 auto;
      color: ${REPORT_COLORS.text};
      font:
        10.5px/1.24 'Helvetica Neue',
        Roboto,
        Arial,
        'Geeza Pro',
        'Noto Naskh Arabic',
        sans-serif;
      -webkit-text-size-adjust: 100%;
    }
    h1 {
      margin: 0;
      font-size: 20px;
    }
    h2 {
      margin: 10px 0 0;
      padding-bottom: 2px;
      border-bottom: 1.5px solid;
      color: ${REPORT_COLORS.accent};
      font-size: 12.5px;
    }
    p,
    ol {
      margin: 3px 0 0;
      overflow-wrap: break-word;
    }
    ol {
      padding-inline-start: 16px;
    }
    section,
    footer {
      page-break-inside: avoid;
    }
    footer {
      margin-top: 10px;
      padding: 4px 8px;
      border: 1px solid;
      border-radius: 6px;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 0;
      font-weight: normal;
      text-align: start;
    }
    section th,
    section td {
      padding: 1px 0;
      border-bottom: 1px solid ${REPORT_COLORS.border};
    }
    section tr > * + * {
      padding-inline-start: 8px;
    }
    .columns {
      table-layout: fixed;
    }
    .column {
      vertical-align: top;
    }
    .column:first-child {
      width: 55%;
    }
    .gutter {
      width: 20px;
    }
    .values tr > * + * {
      text-align: end;
    }
    .values td {
      font-weight: bold;
    }
    .ranking th {
      width: 100%;
      max-width: 0;
      overflow: hidden;
      text-overflow: ellipsis;
    }
    .ranking tr {
      white-space: nowrap;
    }
    .note,
    thead th {
      color: ${REPORT_COLORS.secondaryText};
      font-size: 9.5px;
      font-weight: normal;
    }
    .flag {
      padding: 0 4px;
      border: 1px solid;
      border-radius: 4px;
      color: ${REPORT_COLORS.redFlag};
      font-size: 9.5px;
      white-space: nowrap;
    }
    .item {
      display: inline-block;
      margin-inline-end: 12px;
    }
    .name {
      margin-top: 24px;
      border-bottom: 1px solid;
    }
    .mean {
      font-size: 17px;
      font-weight: bold;
    }
    .chart {
      width: ${CHART_WIDTH}px;
    }
    .chart svg {
      display: block;
      direction: ltr;
    }
    .end-date {
      float: right;
    }
  </style>`;
}

/** The report prints on white paper, so it does not use the app's dark theme. */
export const REPORT_COLORS = {
  text: '#14122b',
  secondaryText: '#4a4c5e',
  accent: '#3b2f96',
  border: '#d9d9e3',
  gridLine: '#b9bac7',
  dot: '#9089c9',
  redFlag: '#9c1c1c',
};
