import { AppState } from "react-native";
import type { Account } from "../../../account/account";
import type { ApiClient } from "../../../core/api/api-client";
import type { Services } from "../../../core/services/services";
import { syncImages } from "../data/image-sync";
import { listenForUpdates } from "../data/live-updates";
import { pushDeletions } from "../data/push";
import { syncRecords } from "../data/record-sync";
import { createRetryingTask, type RetryingTask } from "../data/retrying-task";
import type { SyncRun } from "../data/sync-run";
import type { PipelineStatus } from "../domain/sync-status";

/** Covers a blocked or silently dropped WebSocket, well inside the one-minute delivery limit. */
export const POLL_INTERVAL_MS = 20_000;

export interface SyncDependencies {
  services: Services;
  account: Account;
  api: ApiClient;
  token: string;
}

type Pipeline = "records" | "images";

export interface SchedulerEvents {
  onPipelineChange(pipeline: Pipeline, status: Partial<PipelineStatus>): void;
  onRecordsSynced(): Promise<void>;
  /** Called when the queue, the refusals or the losses may have changed. */
  onSummaryChange(): Promise<void>;
}

/**
 * Syncs until `signal` aborts, and returns the function that starts a run at once. Records and
 * images run in separate pipelines, so that a long image transfer never delays a record.
 */
export function startScheduler(
  { services, account, api, token }: SyncDependencies,
  isEnabled: boolean,
  events: SchedulerEvents,
  signal: AbortSignal,
): () => void {
  function createPipeline(
    pipeline: Pipeline,
    runPipeline: (run: SyncRun) => Promise<void>,
  ): RetryingTask {
    function reportStatus(status: Partial<PipelineStatus>): void {
      if (!signal.aborted) {
        events.onPipelineChange(pipeline, status);
      }
    }
    const run: SyncRun = {
      account,
      api,
      files: services.files,
      signal,
      reportProgress: (progress) => reportStatus({ progress }),
    };
    return createRetryingTask(async () => {
      try {
        await runPipeline(run).finally(events.onSummaryChange);
        reportStatus({ progress: null, error: null });
      } catch (error) {
        reportStatus({ progress: null, error });
        throw error;
      }
    }, signal);
  }

  const imagePipeline = createPipeline("images", syncImages);
  const recordPipeline = createPipeline("records", async (run) => {
    if (!isEnabled) {
      return pushDeletions(run);
    }
    await syncRecords(run);
    imagePipeline.requestRun();
    await events.onRecordsSynced();
  });

  function syncNow(): void {
    recordPipeline.forceRun();
    if (isEnabled) {
      imagePipeline.forceRun();
    }
  }

  const unsubscribeRecords = account.records.subscribe((origin) => {
    if (origin === "local") {
      void events.onSummaryChange();
      recordPipeline.requestRun();
    }
  });
  const unsubscribeNetwork = services.network.subscribe(() => {
    if (services.network.isOnline()) {
      syncNow();
    }
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      syncNow();
    }
  });
  signal.addEventListener("abort", () => {
    unsubscribeRecords();
    unsubscribeNetwork();
    appStateSubscription.remove();
  });

  if (isEnabled) {
    const pollTimer = setInterval(recordPipeline.requestRun, POLL_INTERVAL_MS);
    signal.addEventListener("abort", () => clearInterval(pollTimer));
    listenForUpdates(services, token, recordPipeline.forceRun, signal);
  }
  recordPipeline.requestRun();
  return syncNow;
}
