import type { Reason } from "../../../core/api/types";
import type { CalendarDate } from "../../../core/calendar-date";
import type { Analysis, StudyImage } from "../../measurements/domain/measurement";
import type { Failure } from "./failure";
import type { Framing } from "./framing";

export interface CaptureResult {
  vhs: number;
  vlas: number;
  analysis: Analysis;
  image: StudyImage;
}

/** The outcome of a completed analysis. Another attempt on the same image cannot change it. */
export type Outcome =
  { name: "measured"; result: CaptureResult } | { name: "unmeasurable"; reason: Reason };

export type Progress =
  { stage: "uploading"; fraction: number } | { stage: "measuring" } | { stage: "downloading" };

export type Phase =
  | { name: "idle" }
  | { name: "running"; attemptId: number; progress: Progress }
  | { name: "failed"; failure: Failure }
  | Outcome;

export interface StudyDetails {
  patientId: string | null;
  studyDate: CalendarDate;
  note: string | null;
}

/** One radiograph, from the end of the crop until the user saves or discards it. */
export interface Capture {
  /** Also the idempotency key, the image's id and the saved measurement's id. */
  id: string;
  createdAt: string;
  framing: Framing | null;
  details: StudyDetails;
  /** The server's job from an earlier attempt, which a retry resumes without another upload. */
  jobId: string | null;
  phase: Phase;
}

export function isOutcome(phase: Phase): phase is Outcome {
  return phase.name === "measured" || phase.name === "unmeasurable";
}

export function canStartAttempt(phase: Phase): boolean {
  return phase.name === "idle" || (phase.name === "failed" && phase.failure.kind !== "refused");
}
