import * as z from "zod";
import { createDecimalSchema } from "../../../core/decimal";
import { formatScore, roundScore, SCORES, type ScoreKind } from "../../measurements/domain/scores";
import { noteSchema, studyDateSchema } from "../../measurements/domain/study-fields";

/** Formats as "6.0 to 14.0". */
export function formatScoreRange(kind: ScoreKind): string {
  return `${formatScore(SCORES[kind].minimum)} to ${formatScore(SCORES[kind].maximum)}`;
}

/** Rounds to 0.1, as the engine does, so that the stored score is the displayed one. */
function createScoreSchema(kind: ScoreKind): z.ZodType<number | null, string> {
  const message = `Enter a ${SCORES[kind].label} from ${formatScoreRange(kind)}.`;
  return createDecimalSchema(SCORES[kind], message).transform((score) =>
    score === null ? null : roundScore(score),
  );
}

export const manualEntrySchema = z
  .object({
    studyDate: studyDateSchema,
    vhs: createScoreSchema("vhs"),
    vlas: createScoreSchema("vlas"),
    note: noteSchema,
  })
  .refine(({ vhs, vlas }) => vhs !== null || vlas !== null, {
    path: ["vhs"],
    error: "Enter VHS, VLAS or both.",
  });

export type ManualEntryValues = z.input<typeof manualEntrySchema>;
export type ManualEntry = z.output<typeof manualEntrySchema>;
