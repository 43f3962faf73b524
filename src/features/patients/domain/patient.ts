import type { CalendarDate } from "../../../core/calendar-date";

export const SEXES = ["M", "MN", "F", "FS", "unknown"] as const;

export type Sex = (typeof SEXES)[number];

export const SEX_LABELS: Record<Sex, string> = {
  M: "Male",
  MN: "Male, neutered",
  F: "Female",
  FS: "Female, spayed",
  unknown: "Unknown",
};

/** The fields that the editor changes. */
export interface PatientDetails {
  name: string;
  recordNo: string | null;
  breed: string | null;
  sex: Sex;
  birthDate: CalendarDate | null;
  weightKg: number | null;
}

export interface Patient extends PatientDetails {
  id: string;
  ownerUserId: string;
  createdAt: string;
  updatedAt: string;
}

/** A list row: the patient with the scores of the latest study and the latest radiograph. */
export interface PatientSummary extends Pick<Patient, "id" | "name" | "recordNo" | "breed"> {
  lastStudyDate: CalendarDate | null;
  vhs: number | null;
  vlas: number | null;
  /** Whether the latest study's result carries a warning. */
  hasWarning: boolean;
  imageId: string | null;
}

export const PATIENT_PAGE_SIZE = 50;

/** Formats as "#A-17 · Beagle", which tells two dogs of one name apart. Empty without either. */
export function formatIdentifiers({
  recordNo,
  breed,
}: Pick<Patient, "recordNo" | "breed">): string {
  return [recordNo && `#${recordNo.replace(/^#/, "")}`, breed].filter(Boolean).join(" · ");
}
