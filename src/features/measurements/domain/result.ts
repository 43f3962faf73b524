import { formatCalendarDate, type CalendarDate } from "../../../core/calendar-date";
import type { PatientDetails } from "../../patients/domain/patient";
import { hasWarning, type Analysis, type Measurement } from "./measurement";
import { REASON_ADVICE, type ReasonAdvice } from "./reasons";
import { describeScores, type ScoreKind } from "./scores";

/** The part of a measurement that exists before it is saved. */
export type Result = Pick<Measurement, "vhs" | "vlas" | "analysis" | "image">;

export const RECUMBENCY_NOTE = "A right-lateral view is assumed; the side is not checked.";

const HIGH_CONFIDENCE = 0.8;

export function getWarning(analysis: Analysis | null): ReasonAdvice | null {
  if (analysis === null || !hasWarning(analysis)) {
    return null;
  }
  return REASON_ADVICE[analysis.viewOk ? (analysis.reason ?? "low_confidence") : "wrong_view"];
}

/** Formats as "High (93%)". */
export function formatConfidence(analysis: Analysis): string {
  if (!analysis.viewOk) {
    // The percentage is calibrated on dog laterals only.
    return "Low";
  }
  // Rounded down and capped, so that 0.599 never reads 60% and nothing reads 100%.
  const percent = Math.min(Math.floor(analysis.confidence * 100 + 1e-9), 99);
  if (hasWarning(analysis)) {
    return `Low (${percent}%)`;
  }
  return `${analysis.confidence >= HIGH_CONFIDENCE ? "High" : "Medium"} (${percent}%)`;
}

/** Two decimals, because VHS rounds the sum of the axes and not each axis. */
export function formatAxisLength(vertebrae: number): string {
  return vertebrae.toFixed(2);
}

/** Whether `study` has a score of `kind` that changes and rates may be computed from. */
export function hasReliableScore(study: Measurement, kind: ScoreKind): boolean {
  return study[kind] !== null && !hasWarning(study.analysis);
}

/** Returns the first score of `kind` in `earlierStudies`, newest first, that has no warning. */
export function findPreviousScore(earlierStudies: Measurement[], kind: ScoreKind): number | null {
  const study = earlierStudies.find((study) => hasReliableScore(study, kind));
  return study?.[kind] ?? null;
}

/** One line for the practice's record. It starts with the date, so no spreadsheet runs it as a formula. */
export function formatResultLine(
  result: Result,
  studyDate: CalendarDate,
  patient: Pick<PatientDetails, "name" | "recordNo"> | null,
): string {
  const { analysis } = result;
  const warning = getWarning(analysis);
  const subject = [formatCalendarDate(studyDate), patient?.name, patient?.recordNo].filter(Boolean);
  const sentences = [
    `${subject.join(", ")}: ${describeScores(result).join(", ")}.`,
    analysis === null
      ? "Manual entry."
      : `Vertecor model ${analysis.modelVersion}, confidence ${formatConfidence(analysis).toLowerCase()}.`,
    warning && `Warning: ${warning.title.toLowerCase()}.`,
    "Measurement only, not a diagnosis.",
  ];
  return sentences.filter(Boolean).join(" ");
}
