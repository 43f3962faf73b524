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
  /** The latest study's `Analysis.reason`, which is set when its result carries a warning. */
  warningReason: string | null;
  imageId: string | null;
}
