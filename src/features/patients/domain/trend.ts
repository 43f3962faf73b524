import type { Measurement } from "../../measurements/domain/measurement";
import { findPreviousScore, hasReliableScore } from "../../measurements/domain/result";
import type { ScoreKind } from "../../measurements/domain/scores";

export interface TrendEntry {
  study: Measurement;
  /** Each score minus the previous one without a warning. Null when `study` has a warning. */
  changes: Record<ScoreKind, number | null>;
}

/** `studies` and the result are newest first. */
export function buildTrend(studies: Measurement[]): TrendEntry[] {
  return studies.map((study, index) => {
    function computeChange(kind: ScoreKind): number | null {
      const previousScore = findPreviousScore(studies.slice(index + 1), kind);
      return hasReliableScore(study, kind) && previousScore !== null
        ? study[kind]! - previousScore
        : null;
    }
    return { study, changes: { vhs: computeChange("vhs"), vlas: computeChange("vlas") } };
  });
}
