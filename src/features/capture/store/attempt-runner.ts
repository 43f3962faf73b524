import { runWithTimeout } from "../../../core/timeout";
import type { AnalysisClient } from "../data/analysis-client";
import type { DraftRepository } from "../data/draft-repository";
import type { Capture } from "../domain/capture";
import type { AttemptEvent } from "../domain/capture-reducer";
import { classifyFailure } from "../domain/failure";

export const ANALYSIS_TIMEOUT_MS = 30_000;

interface Attempt {
  capture: Capture;
  signal: AbortSignal;
  emitEvent(event: AttemptEvent): void;
}

/** Runs one attempt to its "completed" or "failed" event. Never rejects. */
export async function runAttempt(
  { capture, signal: parentSignal, emitEvent }: Attempt,
  client: AnalysisClient,
  drafts: DraftRepository,
): Promise<void> {
  try {
    const outcome = await runWithTimeout(
      { timeoutMs: ANALYSIS_TIMEOUT_MS, parentSignal },
      (signal) =>
        client.fetchOutcome(capture, {
          signal,
          onProgress: (progress) => emitEvent({ type: "progressed", progress }),
          onJobCreated: (jobId) => emitEvent({ type: "jobCreated", jobId }),
        }),
    );
    // The server keeps its copy until the device's copy is stored.
    await drafts.updateDraft({ ...capture, phase: outcome });
    emitEvent({ type: "completed", outcome });
    if (outcome.name === "measured") {
      void client.releaseJob(outcome.result.analysis.jobId);
    }
  } catch (error) {
    emitEvent({ type: "failed", failure: classifyFailure(error) });
  }
}
