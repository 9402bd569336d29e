import { MAX_RATING } from '../domain/schemas/journal';
import { type Html, html } from './html';
import type { ReportContext } from './layout';
import { REPORT_COLORS } from './renderStyles';

export const CHART_WIDTH = 300;
const CHART_HEIGHT = 50;
const PADDING = 5;
const PLOT_START_X = 18;
const GRID_RATINGS = [0, MAX_RATING / 2, MAX_RATING];

/** Draws one metric as SVG: a dot for each entry, joined only across consecutive days. */
export function renderRatingChart(
  { formatNumber }: ReportContext,
  dailyRatings: readonly (number | null)[],
): Html {
  const dayWidth =
    (CHART_WIDTH - PLOT_START_X - PADDING) / (dailyRatings.length - 1);
  const getX = (dayIndex: number) =>
    (PLOT_START_X + dayIndex * dayWidth).toFixed(1);

  function renderGridLine(rating: number): Html {
    const y = getY(rating);
    return html`<path d="M${PLOT_START_X} ${y}H${CHART_WIDTH - PADDING}" />
      <text x="${PLOT_START_X - PADDING}" y="${y}" dy="3" stroke="none"
        >${formatNumber(rating)}</text
      >`;
  }

  function renderDay(rating: number | null, dayIndex: number): Html | null {
    if (rating === null) {
      return null;
    }
    const x = getX(dayIndex);
    const y = getY(rating);
    const nextRating = dailyRatings[dayIndex + 1] ?? null;
    const segment =
      nextRating === null
        ? null
        : html`<line
            x1="${x}"
            y1="${y}"
            x2="${getX(dayIndex + 1)}"
            y2="${getY(nextRating)}"
          />`;
    return html`<circle cx="${x}" cy="${y}" r="1.2" />${segment}`;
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
    <g
      fill="${REPORT_COLORS.accent}"
      stroke="${REPORT_COLORS.accent}"
      stroke-width="1.3"
    >
      ${dailyRatings.map(renderDay)}
    </g>
  </svg>`;
}

function getY(rating: number): number {
  return (
    CHART_HEIGHT -
    PADDING -
    (rating * (CHART_HEIGHT - 2 * PADDING)) / MAX_RATING
  );
}
