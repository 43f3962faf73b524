import type { CalendarDate } from "../../../core/calendar-date";
import { palette } from "../../../theme/tokens";
import type { ScoreRange } from "../../breeds/domain/bands";
import type { Measurement } from "../../measurements/domain/measurement";
import { hasReliableScore } from "../../measurements/domain/result";
import { formatScore, SCORE_KINDS, type ScoreKind } from "../../measurements/domain/scores";
import { listDateTicks, listScoreTicks } from "./axes";
import { countDaysBetween } from "./changes";
import { buildMarker, getMarkerType, type ChartPath } from "./markers";

/** In multiples of the font size. */
const MARGINS = { top: 1.7, right: 0.1, bottom: 2, left: 2.6 };
const TIME_INSET = 1.5;
const CHARACTER_WIDTH = 0.58;
const DATE_LABEL_SPACING = 6.5;
const SCORE_LABEL_SPACING = 2.3;

const MAX_SPARSE_POINT_COUNT = 15;

export interface ChartFrame {
  width: number;
  height: number;
  fontSize: number;
}

export interface ChartPoint {
  study: Measurement;
  x: number;
  y: number;
}

/** `y` is the baseline. */
export interface ChartLabel {
  text: string;
  x: number;
  y: number;
  anchor: "middle" | "end";
  fill: string;
}

/** Everything that a renderer draws, in drawing order. `points` is oldest first. */
export interface Chart {
  paths: ChartPath[];
  labels: ChartLabel[];
  points: ChartPoint[];
}

/** Returns the kinds for which at least one of `studies` has a score. */
export function listChartedKinds(studies: Measurement[]): ScoreKind[] {
  return SCORE_KINDS.filter((kind) => studies.some((study) => study[kind] !== null));
}

function buildLine(d: string, stroke: string, strokeWidth: number): ChartPath {
  return { d, fill: "none", stroke, strokeWidth };
}

/**
 * `studies` is newest first and has a score of `kind`. The time axis spans all of `studies`, so
 * the charts of both kinds share it.
 */
export function buildChart(
  studies: Measurement[],
  kind: ScoreKind,
  band: ScoreRange,
  { width, height, fontSize }: ChartFrame,
): Chart {
  const left = MARGINS.left * fontSize;
  const right = width - MARGINS.right * fontSize;
  const top = MARGINS.top * fontSize;
  const bottom = height - MARGINS.bottom * fontSize;

  const firstDate = studies.at(-1)!.studyDate;
  const lastDate = studies[0]!.studyDate;
  const dayCount = countDaysBetween(firstDate, lastDate);
  const inset = TIME_INSET * fontSize;
  function getX(date: CalendarDate): number {
    const fraction = dayCount === 0 ? 0.5 : countDaysBetween(firstDate, date) / dayCount;
    return left + inset + fraction * (right - left - 2 * inset);
  }

  const scoredStudies = studies.filter((study) => study[kind] !== null).reverse();
  const scores = scoredStudies.map((study) => study[kind]!);
  const scoreTicks = listScoreTicks([...scores, band.low, band.high]);
  const [lowest, highest] = [scoreTicks[0]!, scoreTicks.at(-1)!];
  const getY = (score: number): number =>
    bottom - ((score - lowest) / (highest - lowest)) * (bottom - top);

  const points = scoredStudies.map((study) => ({
    study,
    x: getX(study.studyDate),
    y: getY(study[kind]!),
  }));
  const linePoints = points.filter(({ study }) => hasReliableScore(study, kind));
  const radius = points.length > MAX_SPARSE_POINT_COUNT ? 3.5 : 5;
  const maxDateTickCount = Math.floor((right - left) / (DATE_LABEL_SPACING * fontSize)) + 1;
  const dateTicks = listDateTicks(firstDate, lastDate, maxDateTickCount);

  const paths = [
    {
      d: `M${left},${getY(band.high)} H${right} V${getY(band.low)} H${left} z`,
      fill: palette.actionTint,
      stroke: "none",
      strokeWidth: 0,
    },
    buildLine(
      [band.low, band.high].map((score) => `M${left},${getY(score)} H${right}`).join(" "),
      palette.cardOutline,
      1.5,
    ),
    buildLine(
      scoreTicks.map((score) => `M${left},${getY(score)} H${right}`).join(" "),
      palette.secondaryOnDark,
      0.5,
    ),
    buildLine(
      `M${left},${bottom} H${right} ${dateTicks.map(({ date }) => `M${getX(date)},${bottom} v5`).join(" ")}`,
      palette.fieldOutline,
      1,
    ),
    ...(linePoints.length > 1
      ? [buildLine(`M${linePoints.map(({ x, y }) => `${x},${y}`).join(" L")}`, palette.accent, 2)]
      : []),
    ...points.map(({ study, x, y }) => buildMarker(getMarkerType(study), x, y, radius)),
  ];

  const labels: ChartLabel[] = [
    ...scoreTicks.map((score): ChartLabel => ({
      text: formatScore(score),
      x: left - 0.4 * fontSize,
      y: getY(score) + 0.35 * fontSize,
      anchor: "end",
      fill: palette.mutedText,
    })),
    ...dateTicks.map(({ date, label }): ChartLabel => ({
      text: label,
      x: Math.min(getX(date), width - (label.length * CHARACTER_WIDTH * fontSize) / 2),
      y: bottom + 1.6 * fontSize,
      anchor: "middle",
      fill: palette.mutedText,
    })),
    ...points
      .filter((_, index) => isIsolated(points, index, SCORE_LABEL_SPACING * fontSize))
      .map(({ study, x, y }): ChartLabel => ({
        text: formatScore(study[kind]),
        x,
        y: y - 0.85 * fontSize,
        anchor: "middle",
        fill: palette.text,
      })),
  ];
  return { paths, labels, points };
}

function isIsolated(points: ChartPoint[], index: number, minDistance: number): boolean {
  const { x } = points[index]!;
  return [points[index - 1], points[index + 1]].every(
    (neighbor) => neighbor === undefined || Math.abs(neighbor.x - x) >= minDistance,
  );
}
