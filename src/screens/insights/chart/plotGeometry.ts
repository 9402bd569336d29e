import type { ChartScale } from '../../../domain/insights/chartPaths';
import type { ProgramSpan } from '../../../domain/insights/programSpans';
import { MAX_RATING } from '../../../domain/schemas/journal';

export const GRID_RATINGS = [MAX_RATING, MAX_RATING / 2, 0];
export const GRID_SPACING = 76;
/** Keeps the dots at the edges inside the SVG. */
export const PLOT_PADDING = 8;
const GRID_HEIGHT = GRID_SPACING * (GRID_RATINGS.length - 1);
export const PLOT_HEIGHT = GRID_HEIGHT + 2 * PLOT_PADDING;

export interface PlotGeometry extends ChartScale {
  width: number;
  dayCount: number;
  dayWidth: number;
}

/** Each day is a band, with its point in the middle. */
export function createPlotGeometry(
  width: number,
  dayCount: number,
): PlotGeometry {
  const dayWidth = Math.max(width - PLOT_PADDING, 0) / dayCount;
  return {
    width,
    dayCount,
    dayWidth,
    getX: dayIndex => PLOT_PADDING / 2 + (dayIndex + 0.5) * dayWidth,
    getY: rating => PLOT_PADDING + GRID_HEIGHT * (1 - rating / MAX_RATING),
  };
}

export function getSpanBounds(
  { startDayIndex, endDayIndex }: ProgramSpan,
  { getX, dayWidth }: PlotGeometry,
) {
  return {
    x: getX(startDayIndex) - dayWidth / 2,
    width: (endDayIndex - startDayIndex + 1) * dayWidth,
  };
}
