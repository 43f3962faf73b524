import {
  canStartAttempt,
  type Capture,
  type Outcome,
  type Progress,
  type StudyDetails,
} from "./capture";
import type { Failure } from "./failure";

export type AttemptEvent =
  | { type: "progressed"; progress: Progress }
  | { type: "jobCreated"; jobId: string }
  | { type: "completed"; outcome: Outcome }
  | { type: "failed"; failure: Failure }
  /** The job continues on the server. */
  | { type: "interrupted" }
  | { type: "cancelled" };

export type CaptureEvent =
  | { type: "detailsChanged"; details: StudyDetails }
  | { type: "started"; attemptId: number }
  | (AttemptEvent & { attemptId: number });

/** Returns `capture` itself for an event of any attempt but the running one. */
export function reduceCapture(capture: Capture, event: CaptureEvent): Capture {
  const { phase } = capture;
  if (event.type === "detailsChanged") {
    return { ...capture, details: event.details };
  }
  if (event.type === "started") {
    const progress: Progress =
      capture.jobId === null ? { stage: "uploading", fraction: 0 } : { stage: "measuring" };
    return canStartAttempt(phase)
      ? { ...capture, phase: { name: "running", attemptId: event.attemptId, progress } }
      : capture;
  }
  if (phase.name !== "running" || phase.attemptId !== event.attemptId) {
    return capture;
  }
  switch (event.type) {
    case "progressed":
      return { ...capture, phase: { ...phase, progress: event.progress } };
    case "jobCreated":
      return { ...capture, jobId: event.jobId };
    case "completed":
      return { ...capture, jobId: null, phase: event.outcome };
    case "failed":
      return { ...capture, phase: { name: "failed", failure: event.failure } };
    case "interrupted":
      return { ...capture, phase: { name: "idle" } };
    case "cancelled":
      return { ...capture, jobId: null, phase: { name: "idle" } };
  }
}
