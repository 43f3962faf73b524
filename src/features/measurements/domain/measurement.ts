import type { Landmarks, Reason, SpineLengths } from "../../../core/api/types";
import type { CalendarDate } from "../../../core/calendar-date";

/** `width`, `height` and all coordinates are pixels of the upright image. */
export interface StudyImage {
  id: string;
  width: number;
  height: number;
  landmarks: Landmarks;
  spineLengths: SpineLengths;
}

/** What the engine reported beside the two scores. */
export interface Analysis {
  jobId: string;
  confidence: number;
  viewOk: boolean;
  reason: Reason | null;
  modelVersion: string;
  longAxisVertebrae: number;
  shortAxisVertebrae: number;
}

/** `analysis` and `image` are null exactly when `source` is "manual". */
export interface Measurement {
  id: string;
  patientId: string;
  source: "auto" | "manual";
  vhs: number | null;
  vlas: number | null;
  studyDate: CalendarDate;
  note: string | null;
  analysis: Analysis | null;
  image: StudyImage | null;
  createdBy: string;
  createdByName: string;
  createdAt: string;
  updatedAt: string;
}

export const MAX_NOTE_LENGTH = 1000;

export const DISCLAIMER =
  "This is a measurement, not a diagnosis. Weigh it with the full clinical picture.";

const WARNING_CONFIDENCE = 0.6;

export function hasWarning(analysis: Pick<Analysis, "confidence" | "viewOk"> | null): boolean {
  return analysis !== null && (analysis.confidence < WARNING_CONFIDENCE || !analysis.viewOk);
}
