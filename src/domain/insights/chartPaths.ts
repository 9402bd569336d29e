import type { RatingPoint } from './journalTrends';

export interface ChartScale {
  getX(dayIndex: number): number;
  getY(rating: number): number;
}

function formatPosition(point: RatingPoint, scale: ChartScale): string {
  return `${scale.getX(point.dayIndex).toFixed(1)} ${scale.getY(point.rating).toFixed(1)}`;
}

/** Returns SVG path data that shows a dot per point when stroked with round caps. Ten years stay one element. */
export function createDotPath(
  points: readonly RatingPoint[],
  scale: ChartScale,
): string {
  return points.map(point => `M${formatPosition(point, scale)}h0.1`).join('');
}

export function createLinePath(
  points: readonly RatingPoint[],
  scale: ChartScale,
): string {
  return `M${points.map(point => formatPosition(point, scale)).join('L')}`;
}
