import type { Measurement } from "../../measurements/domain/measurement";
import type { ChartPoint } from "./chart";

/** A full-height strip of the chart. `studies` is oldest first and never empty. */
export interface TouchColumn {
  left: number;
  right: number;
  studies: Measurement[];
}

/**
 * Divides the range from 0 to `width` at the midpoints between `points`, which are ordered by `x`.
 * Points share a column when they have the same `x` or a column would be narrower than `minWidth`.
 */
export function buildTouchColumns(
  points: ChartPoint[],
  width: number,
  minWidth: number,
): TouchColumn[] {
  const columns: TouchColumn[] = [];
  let left = 0;
  let studies: Measurement[] = [];
  for (const [index, point] of points.entries()) {
    studies.push(point.study);
    const next = points[index + 1];
    const right = next ? (point.x + next.x) / 2 : width;
    if (!next || (next.x > point.x && right - left >= minWidth && width - right >= minWidth)) {
      columns.push({ left, right, studies });
      left = right;
      studies = [];
    }
  }
  return columns;
}
