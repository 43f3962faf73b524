import type { Measurement } from "../../measurements/domain/measurement";
import type { ChartPoint } from "./chart";

/** A full-height strip of the chart. `studies` is oldest first and never empty. */
export interface TouchColumn {
  left: number;
  right: number;
  studies: Measurement[];
}

/**
 * Divides the range from 0 to `width` into columns of at least `minWidth`. `points` is ordered by
 * `x`. Two neighbours share a column when no boundary fits in the middle half of their gap.
 */
export function buildTouchColumns(
  points: ChartPoint[],
  width: number,
  minWidth: number,
): TouchColumn[] {
  const columns: TouchColumn[] = [{ left: 0, right: width, studies: [] }];
  for (const [index, point] of points.entries()) {
    const column = columns.at(-1)!;
    column.studies.push(point.study);

    const gap = (points[index + 1]?.x ?? point.x) - point.x;
    const minBoundary = Math.max(point.x + gap / 4, column.left + minWidth);
    const maxBoundary = Math.min(point.x + (3 * gap) / 4, width - minWidth);
    if (gap > 0 && minBoundary <= maxBoundary) {
      column.right = Math.min(Math.max(point.x + gap / 2, minBoundary), maxBoundary);
      columns.push({ left: column.right, right: width, studies: [] });
    }
  }
  return columns;
}
