import { formatCalendarDate } from "../../../core/calendar-date";
import type { Measurement } from "../../measurements/domain/measurement";
import { formatScore } from "../../measurements/domain/scores";

export function describeLostPatientEdit(patientName: string): string {
  return `${patientName} was deleted on another device, so your changes to this patient were not kept.`;
}

/** Quotes the scores, because the device is about to delete its only copy of them. */
export function describeLostStudy(study: Measurement, patientName: string): string {
  const date = formatCalendarDate(study.studyDate);
  const scores = `VHS ${formatScore(study.vhs)}, VLAS ${formatScore(study.vlas)}`;
  return `${patientName}'s study of ${date} (${scores}) was not kept. The study or the patient was deleted on another device before your changes synced.`;
}

export function describeRevertedMove(study: Measurement, patientName: string): string {
  const date = formatCalendarDate(study.studyDate);
  return `${patientName} was deleted on another device. The study of ${date} was kept under the other patient it was filed with.`;
}
