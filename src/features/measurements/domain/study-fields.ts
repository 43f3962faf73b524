import * as z from "zod";
import { getToday } from "../../../core/calendar-date";
import { MAX_NOTE_LENGTH } from "./measurement";

export const studyDateSchema = z.iso
  .date("Choose a date")
  .refine((date) => date <= getToday(), "The date cannot be in the future");

/** Unpaired surrogates, and control characters other than white space. */
const INVISIBLE_CHARACTERS = /\p{Cs}|(?!\s)\p{Cc}/gu;

/** Drops `INVISIBLE_CHARACTERS`, some of which sync refuses, and parses a blank note to null. */
export const noteSchema = z
  .string()
  .overwrite((note) => note.replace(INVISIBLE_CHARACTERS, ""))
  .trim()
  .max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters or fewer`)
  .transform((note) => (note === "" ? null : note));

export const studyFieldsSchema = z.object({ studyDate: studyDateSchema, note: noteSchema });
