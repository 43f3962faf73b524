import { buildIdleCapture } from "../../../../test/builders";
import { reduceCapture, type CaptureEvent } from "./capture-reducer";

const IDLE_CAPTURE = buildIdleCapture();
const START: CaptureEvent = { type: "started", attemptId: 1 };
const RESTART: CaptureEvent = { type: "started", attemptId: 2 };
const CREATE_JOB: CaptureEvent = { type: "jobCreated", attemptId: 1, jobId: "job" };
const CANCEL: CaptureEvent = { type: "cancelled", attemptId: 1 };
const COMPLETE: CaptureEvent = {
  type: "completed",
  attemptId: 1,
  outcome: { name: "unmeasurable", reason: "blur" },
};

function applyEvents(...events: CaptureEvent[]) {
  return events.reduce(reduceCapture, IDLE_CAPTURE);
}

test("drops the outcome of a cancelled attempt", () => {
  expect(applyEvents(START, CREATE_JOB, CANCEL, COMPLETE)).toEqual(IDLE_CAPTURE);
});

test("drops the outcome of an earlier attempt while a later one runs", () => {
  expect(applyEvents(START, CANCEL, RESTART, COMPLETE).phase).toMatchObject({ attemptId: 2 });
});

test("ignores a second start while an attempt runs", () => {
  expect(applyEvents(START, RESTART).phase).toMatchObject({ attemptId: 1 });
});

test("starts no attempt after an outcome", () => {
  expect(applyEvents(START, COMPLETE, RESTART).phase.name).toBe("unmeasurable");
});

test("a retry after a timeout resumes the job instead of the upload", () => {
  const timeout: CaptureEvent = { type: "failed", attemptId: 1, failure: { kind: "timeout" } };
  expect(applyEvents(START, CREATE_JOB, timeout, RESTART)).toMatchObject({
    jobId: "job",
    phase: { progress: { stage: "measuring" } },
  });
});
