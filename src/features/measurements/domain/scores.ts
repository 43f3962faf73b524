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

/** One decimal, or a dash for a missing score. */
export function formatScore(score: number | null): string {
  return score === null ? "–" : score.toFixed(1);
}
