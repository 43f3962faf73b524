import * as z from "zod";
import { getToday } from "../../../core/calendar-date";
import { createDecimalSchema } from "../../../core/decimal";
import { SEXES, type PatientDetails } from "./patient";

const MAX_NAME_LENGTH = 60;
const MAX_RECORD_NO_LENGTH = 40;
const MAX_BREED_LENGTH = 80;
const WEIGHT_RANGE_KG = { minimum: 0.5, maximum: 120 };

/** Control characters and unpaired surrogates. */
const INVALID_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** Collapses white space first, so a pasted tab or line break becomes a space. */
function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.normalize("NFC").replace(/\s+/g, " ").trim())
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (text) => !INVALID_CHARACTER.test(text),
      "This contains a hidden character. Clear it and type it again.",
    );
}

export const patientFormSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH).min(1, "Enter the dog's name."),
  recordNo: createLineSchema(MAX_RECORD_NO_LENGTH).transform((text) => text || null),
  breed: createLineSchema(MAX_BREED_LENGTH).transform((text) => text || null),
  sex: z.enum(SEXES),
  birthDate: z
    .string()
    .refine((date) => date <= getToday(), "The birth date can't be in the future.")
    .nullable(),
  weightKg: createDecimalSchema(
    WEIGHT_RANGE_KG,
    `Enter a weight from ${WEIGHT_RANGE_KG.minimum} to ${WEIGHT_RANGE_KG.maximum} kg.`,
  ),
});

export type PatientFormValues = z.input<typeof patientFormSchema>;

export function toFormValues(details: Partial<PatientDetails>): PatientFormValues {
  return {
    name: details.name ?? "",
    recordNo: details.recordNo ?? "",
    breed: details.breed ?? "",
    sex: details.sex ?? "unknown",
    birthDate: details.birthDate ?? null,
    weightKg: details.weightKg?.toString() ?? "",
  };
}

/** Returns the fields of `edited` that differ from `original`. */
export function getChangedDetails(
  original: PatientDetails,
  edited: PatientDetails,
): Partial<PatientDetails> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => value !== original[field as keyof PatientDetails],
    ),
  );
}
