export const SCORE_KINDS = ["vhs", "vlas"] as const;

export type ScoreKind = (typeof SCORE_KINDS)[number];

export interface ScoreDefinition {
  label: string;
  fullName: string;
  minimum: number;
  maximum: number;
}

export const SCORES: Record<ScoreKind, ScoreDefinition> = {
  vhs: { label: "VHS", fullName: "Vertebral Heart Score", minimum: 6, maximum: 14 },
  vlas: { label: "VLAS", fullName: "Vertebral Left Atrial Score", minimum: 1, maximum: 4 },
};

export function roundScore(score: number): number {
  return Math.round(score * 10) / 10;
}

/** One decimal, or a dash for a missing score. */
export function formatScore(score: number | null): string {
  return score === null ? "–" : score.toFixed(1);
}

/** Formats a difference as "+0.4", "−0.4" or "0.0". */
export function formatScoreChange(change: number, decimalCount = 1): string {
  const magnitude = Math.abs(change).toFixed(decimalCount);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${change > 0 ? "+" : "−"}${magnitude}`;
}

export const VARIATION_NOTE =
  "The heartbeat, breathing and positioning move VHS between radiographs of one dog. A change under about 0.5 is within that variation.";

/** Returns the scores that exist, as in `["VHS 10.4", "VLAS 2.1"]`. */
export function describeScores(scores: Record<ScoreKind, number | null>): string[] {
  return SCORE_KINDS.filter((kind) => scores[kind] !== null).map(
    (kind) => `${SCORES[kind].label} ${formatScore(scores[kind])}`,
  );
}
