import type { Measurement } from "../../measurements/domain/measurement";
import { findPreviousScore } from "../../measurements/domain/result";
import type { ScoreKind } from "../../measurements/domain/scores";

export interface TrendEntry {
  study: Measurement;
  /** Each score minus the previous one that has no warning. Null when either is missing. */
  changes: Record<ScoreKind, number | null>;
}

/** `studies` and the result are newest first. */
export function buildTrend(studies: Measurement[]): TrendEntry[] {
  return studies.map((study, index) => {
    function computeChange(kind: ScoreKind): number | null {
      const score = study[kind];
      const previousScore = findPreviousScore(studies.slice(index + 1), kind);
      return score === null || previousScore === null ? null : score - previousScore;
    }
    return { study, changes: { vhs: computeChange("vhs"), vlas: computeChange("vlas") } };
  });
}
