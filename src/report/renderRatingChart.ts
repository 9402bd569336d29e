import {
  type ChartScale,
  createDotPath,
  createLinePath,
} from '../domain/insights/chartPaths';
import type { RatingPoint } from '../domain/insights/journalTrends';
import { smoothRatings } from '../domain/insights/smoothRatings';
import { MAX_RATING } from '../domain/schemas/journal';
import { clamp } from '../utils/math';
import { type Html, html } from './html';
import type { ReportContext } from './layout';
import { CHART_WIDTH, REPORT_COLORS } from './renderStyles';

const CHART_HEIGHT = 36;
const PADDING = 4;
const PLOT_START_X = 18;
const GRID_RATINGS = [0, MAX_RATING / 2, MAX_RATING];
const MIN_DOT_SIZE = 1;
const MAX_DOT_SIZE = 3;

/** Draws one metric as SVG: a dot per rating, and the smoothed line of Insights. */
export function renderRatingChart(
  { formatNumber }: ReportContext,
  points: readonly RatingPoint[],
  dayCount: number,
): Html {
  const dayWidth = (CHART_WIDTH - PLOT_START_X - PADDING) / (dayCount - 1);
  const scale: ChartScale = {
    getX: dayIndex => PLOT_START_X + dayIndex * dayWidth,
    getY: rating =>
      PADDING + (CHART_HEIGHT - 2 * PADDING) * (1 - rating / MAX_RATING),
  };
  const linePaths = smoothRatings(points, dayCount).map(segment =>
    createLinePath(segment, scale),
  );

  function renderGridLine(rating: number): Html {
    const y = scale.getY(rating);
    return html`<path d="M${PLOT_START_X} ${y}H${CHART_WIDTH - PADDING}" />
      <text x="${PLOT_START_X - PADDING}" y="${y}" dy="3" stroke="none"
        >${formatNumber(rating)}</text
      >`;
  }

  return html`<svg
    width="${CHART_WIDTH}"
    height="${CHART_HEIGHT}"
    aria-hidden="true"
  >
    <g
      fill="${REPORT_COLORS.secondaryText}"
      stroke="${REPORT_COLORS.gridLine}"
      stroke-width="0.5"
      font-size="8"
      text-anchor="end"
    >
      ${GRID_RATINGS.map(renderGridLine)}
    </g>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path
        d="${createDotPath(points, scale)}"
        stroke="${REPORT_COLORS.dot}"
        stroke-width="${clamp(dayWidth, MIN_DOT_SIZE, MAX_DOT_SIZE)}"
      />
      <path
        d="${linePaths}"
        stroke="${REPORT_COLORS.accent}"
        stroke-width="1.3"
      />
    </g>
  </svg>`;
}
