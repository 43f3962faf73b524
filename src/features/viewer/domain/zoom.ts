import type { Point } from "../../../core/api/types";
import type { Size } from "../../../core/services/media";

/** Scales about the viewport's centre, then translates by `x` and `y` points. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 6;
export const DOUBLE_TAP_SCALE = 2.5;

/** `content` is the size at scale 1, in points. */
export interface ZoomArea {
  viewport: Size;
  content: Size;
}

/** Translates `zoom`, but never so far that the content uncovers the viewport. */
export function panZoom(zoom: Zoom, change: Point, { viewport, content }: ZoomArea): Zoom {
  "worklet";
  const maxX = Math.max(0, (content.width * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x + change.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y + change.y, -maxY), maxY),
  };
}

/** Changes the scale while the content under `focus`, in viewport coordinates, stays under it. */
export function scaleZoom(zoom: Zoom, targetScale: number, focus: Point, area: ZoomArea): Zoom {
  "worklet";
  const scale = Math.min(Math.max(targetScale, 1), MAX_ZOOM_SCALE);
  const relativeScaleChange = scale / zoom.scale - 1;
  const change = {
    x: -relativeScaleChange * (focus.x - area.viewport.width / 2 - zoom.x),
    y: -relativeScaleChange * (focus.y - area.viewport.height / 2 - zoom.y),
  };
  return panZoom({ ...zoom, scale }, change, area);
}
