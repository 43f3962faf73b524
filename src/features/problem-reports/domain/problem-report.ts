import * as z from "zod";

const MAX_DESCRIPTION_LENGTH = 5000;
/** Keeps the report's context under the server's limit of 20,000 characters. */
const MAX_ERROR_TEXT_LENGTH = 4000;

export const problemReportSchema = z.object({
  description: z
    .string()
    .trim()
    .min(1, "Describe the problem.")
    .max(MAX_DESCRIPTION_LENGTH, `Use at most ${MAX_DESCRIPTION_LENGTH} characters.`),
  isImageIncluded: z.boolean(),
});

export interface CrashDetails {
  message: string;
  stack: string | null;
}

export function describeCrash(error: unknown): CrashDetails {
  const stack = error instanceof Error ? error.stack : undefined;
  return {
    message: String(error).slice(0, MAX_ERROR_TEXT_LENGTH),
    stack: stack?.slice(0, MAX_ERROR_TEXT_LENGTH) ?? null,
  };
}
