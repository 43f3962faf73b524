import * as z from "zod";
import { readData, type ApiClient } from "../../../core/api/api-client";
import type { Schemas } from "../../../core/api/types";
import { getImageFileName } from "../../../core/database/image-files";
import { ApiError } from "../../../core/errors";
import type { Capture, CaptureResult, Outcome, Progress } from "../domain/capture";
import { resultSchema } from "./draft-schema";

const LONG_POLL_SECONDS = 20;

type JobStatus = Schemas["AnalysisStatus"];

export interface AttemptOptions {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
  onJobCreated(jobId: string): void;
}

export interface AnalysisClient {
  /** A "measured" outcome resolves only once its overlay and thumbnail are on the device. */
  fetchOutcome(capture: Capture, options: AttemptOptions): Promise<Outcome>;
  /** Cancels a running job, or deletes the server's copy of a result. Never rejects. */
  releaseJob(jobId: string): Promise<void>;
  /** Counts one save, once per job. */
  countSave(jobId: string): Promise<void>;
}

const createdJobSchema = z.object({ jobId: z.string() });

function hasOutcome({ state, error }: JobStatus): boolean {
  return state === "done" || error === "could_not_measure";
}

/** The schema drops the fields of `status` that do not belong in each part. */
function parseResult(status: JobStatus, jobId: string, imageId: string): CaptureResult {
  const image = { ...status, id: imageId, width: status.imageWidth, height: status.imageHeight };
  return resultSchema.parse({ ...status, analysis: { ...status, jobId }, image });
}

export function createAnalysisClient(api: ApiClient, accountKey: string): AnalysisClient {
  async function uploadImage({ id, framing }: Capture, options: AttemptOptions): Promise<string> {
    const reportFraction = (fraction: number): void =>
      options.onProgress({ stage: "uploading", fraction });
    reportFraction(0);
    const body = await api.sendForm("/analysis", {
      method: "POST",
      headers: { "Idempotency-Key": id },
      fields: framing === null ? {} : { framing: JSON.stringify(framing) },
      file: { fieldName: "image", name: getImageFileName(accountKey, id, "original") },
      signal: options.signal,
      onProgress: reportFraction,
    });
    const { jobId } = createdJobSchema.parse(JSON.parse(body));
    options.onJobCreated(jobId);
    return jobId;
  }

  async function waitForJob(jobId: string, options: AttemptOptions): Promise<JobStatus> {
    options.onProgress({ stage: "measuring" });
    const params = { path: { jobId }, query: { wait: LONG_POLL_SECONDS } };
    const { signal } = options;
    let status: JobStatus;
    do {
      status = await readData(api.routes.GET("/analysis/{jobId}", { params, signal }));
    } while (status.state === "queued" || status.state === "analyzing");
    return status;
  }

  /** A job that failed or expired runs again on an upload with the same key, counted once. */
  async function finishJob(
    capture: Capture,
    options: AttemptOptions,
  ): Promise<{ jobId: string; status: JobStatus }> {
    if (capture.jobId !== null) {
      const status = await waitForJob(capture.jobId, options);
      if (hasOutcome(status)) {
        return { jobId: capture.jobId, status };
      }
    }
    const jobId = await uploadImage(capture, options);
    return { jobId, status: await waitForJob(jobId, options) };
  }

  return {
    async fetchOutcome(capture, options) {
      const { jobId, status } = await finishJob(capture, options);
      if (!hasOutcome(status)) {
        throw new ApiError(500, "server_error", "The server could not finish the measurement.");
      }
      if (status.state === "failed") {
        return { name: "unmeasurable", reason: status.reason ?? "anatomy_not_found" };
      }
      const result = parseResult(status, jobId, capture.id);
      options.onProgress({ stage: "downloading" });
      // In sequence, so that no download still writes a file after this call has rejected.
      for (const variant of ["overlay", "thumbnail"] as const) {
        const name = getImageFileName(accountKey, capture.id, variant);
        await api.downloadFile(`/analysis/${jobId}/${variant}`, name, options.signal);
      }
      return { name: "measured", result };
    },

    async releaseJob(jobId) {
      // The server also deletes an unconfirmed result, after 10 minutes.
      await api.routes
        .DELETE("/analysis/{jobId}", { params: { path: { jobId } } })
        .catch(() => undefined);
    },

    async countSave(jobId) {
      await api.routes.POST("/analysis/{jobId}/save", { params: { path: { jobId } } });
    },
  };
}
