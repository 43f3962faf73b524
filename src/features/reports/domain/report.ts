import type { CalendarDate } from "../../../core/calendar-date";
import type { Measurement } from "../../measurements/domain/measurement";
import type { PatientDetails } from "../../patients/domain/patient";

/** The phone's PDF renderer receives all images in one string, at up to 400 kB each. */
export const MAX_REPORT_IMAGE_COUNT = 50;

export interface ReportRequest {
  clinicName: string;
  authorName: string;
  date: CalendarDate;
  patient: PatientDetails;
  /** The selected studies, newest first and not empty. */
  studies: Measurement[];
  /** Counts the patient's unselected studies too. */
  totalStudyCount: number;
}

export interface Report extends ReportRequest {
  /** Base64 JPEG by image id. An image that is not on this device has no entry. */
  overlays: Map<string, string>;
}

export function listImageIds(studies: Measurement[]): string[] {
  return studies.flatMap((study) => study.image?.id ?? []);
}

/** Without the extension, and without characters that are special in a path or a URI. */
export function formatReportFileName({ patient, date }: ReportRequest): string {
  return `Vertecor ${patient.name} ${date}`.replace(/[\s\\/:*?"<>|#%.]+/g, "-");
}
