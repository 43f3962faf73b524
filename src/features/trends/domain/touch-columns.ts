import type { Measurement } from "../../measurements/domain/measurement";
import type { ChartPoint } from "./chart";

/** A full-height strip of the chart. `studies` is newest first and never empty. */
export interface TouchColumn {
  left: number;
  right: number;
  studies: Measurement[];
}

/**
 * Divides the range from 0 to `width` into columns of at least `minWidth`. `points` is ordered by
 * `x`. Two neighbours share a column when no boundary fits in the middle half of their gap.
 * Columns are assigned from the right, so that recent studies get their own first.
 */
export function buildTouchColumns(
  points: ChartPoint[],
  width: number,
  minWidth: number,
): TouchColumn[] {
  const columns: TouchColumn[] = [{ left: 0, right: width, studies: [] }];
  for (const [index, point] of [...points.entries()].reverse()) {
    const column = columns[0]!;
    column.studies.push(point.study);

    const gap = point.x - (points[index - 1]?.x ?? point.x);
    const minBoundary = Math.max(point.x - (3 * gap) / 4, minWidth);
    const maxBoundary = Math.min(point.x - gap / 4, column.right - minWidth);
    if (gap > 0 && minBoundary <= maxBoundary) {
      column.left = Math.min(Math.max(point.x - gap / 2, minBoundary), maxBoundary);
      columns.unshift({ left: 0, right: column.left, studies: [] });
    }
  }
  return columns;
}
