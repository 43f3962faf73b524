import type { Point } from "../../../core/api/types";

export function addVectors(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractVectors(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scaleVector({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function getLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** The y axis points down, so a positive angle turns clockwise. */
export function rotateVector({ x, y }: Point, radians: number): Point {
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getBounds(points: Point[]): { center: Point; width: number; height: number } {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    width: right - left,
    height: bottom - top,
  };
}
