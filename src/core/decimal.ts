import * as z from "zod";

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Parses an unsigned decimal with a point or a comma. Returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(/\s*[.,]\s*/, ".");
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : null;
}

/** The schema of an optional number field with inclusive limits. Blank text parses to null. */
export function createDecimalSchema(
  { minimum, maximum }: { minimum: number; maximum: number },
  errorMessage: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine((text) => {
      const value = parseDecimal(text);
      return value === null ? text === "" : value >= minimum && value <= maximum;
    }, errorMessage)
    .transform(parseDecimal);
}
