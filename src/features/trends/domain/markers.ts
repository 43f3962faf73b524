import { palette } from "../../../theme/tokens";
import { hasWarning, type Measurement } from "../../measurements/domain/measurement";

/** The attributes of an SVG path. */
export interface ChartPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

const MARKER_TYPES = ["measured", "manual", "warned"] as const;

export type MarkerType = (typeof MARKER_TYPES)[number];

export const MARKER_LABELS: Record<MarkerType, string> = {
  measured: "Measured",
  manual: "Entered by hand",
  warned: "With a warning",
};

export const LEGEND_MARKER_SIZE = 16;

export function getMarkerType(study: Measurement): MarkerType {
  if (study.source === "manual") {
    return "manual";
  }
  return hasWarning(study.analysis) ? "warned" : "measured";
}

/** Returns the types that occur in `studies`, in legend order. */
export function listMarkerTypes(studies: Measurement[]): MarkerType[] {
  return MARKER_TYPES.filter((type) => studies.some((study) => getMarkerType(study) === type));
}

/** A filled circle, a hollow square or a hollow triangle, so that no type depends on colour. */
export function buildMarker(type: MarkerType, x: number, y: number, radius: number): ChartPath {
  const side = 1.7 * radius;
  switch (type) {
    case "measured":
      return {
        d: `M${x - radius},${y} a${radius},${radius} 0 1 0 ${2 * radius},0 a${radius},${radius} 0 1 0 ${-2 * radius},0 z`,
        fill: palette.action,
        stroke: palette.card,
        strokeWidth: 1,
      };
    case "manual":
      return {
        d: `M${x - side / 2},${y - side / 2} h${side} v${side} h${-side} z`,
        fill: palette.card,
        stroke: palette.action,
        strokeWidth: 1.8,
      };
    case "warned":
      return {
        d: `M${x},${y - 1.1 * radius} l${1.1 * radius},${1.9 * radius} h${-2.2 * radius} z`,
        fill: palette.warningTint,
        stroke: palette.warning,
        strokeWidth: 1.6,
      };
  }
}

/** The marker centred in a square of `LEGEND_MARKER_SIZE`. */
export function buildLegendMarker(type: MarkerType): ChartPath {
  return buildMarker(type, LEGEND_MARKER_SIZE / 2, LEGEND_MARKER_SIZE / 2, 5);
}
