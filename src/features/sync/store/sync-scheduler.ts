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
import type { LaneStatus } from "../domain/sync-status";

/** Covers a blocked or silently dropped WebSocket, well inside the one-minute delivery limit. */
export const POLL_INTERVAL_MS = 20_000;

export interface SyncDependencies {
  services: Services;
  account: Account;
  api: ApiClient;
  token: string;
}

type Lane = "records" | "images";

export interface SchedulerEvents {
  onLaneChange(lane: Lane, status: Partial<LaneStatus>): void;
  onRecordsSynced(): Promise<void>;
  /** Called when the queue, the refusals or the losses may have changed. */
  onSummaryChange(): Promise<void>;
}

/**
 * Syncs until `signal` aborts, and returns the function that starts a run at once. Records and
 * images run in separate lanes, so that a long image transfer never delays a record.
 */
export function startScheduler(
  { services, account, api, token }: SyncDependencies,
  isEnabled: boolean,
  events: SchedulerEvents,
  signal: AbortSignal,
): () => void {
  function createLane(lane: Lane, runLane: (run: SyncRun) => Promise<void>): RetryingTask {
    function reportStatus(status: Partial<LaneStatus>): void {
      if (!signal.aborted) {
        events.onLaneChange(lane, status);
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
        await runLane(run).finally(events.onSummaryChange);
        reportStatus({ progress: null, error: null });
      } catch (error) {
        reportStatus({ progress: null, error });
        throw error;
      }
    }, signal);
  }

  const imageLane = createLane("images", syncImages);
  const recordLane = createLane("records", async (run) => {
    if (!isEnabled) {
      return pushDeletions(run);
    }
    await syncRecords(run);
    imageLane.requestRun();
    await events.onRecordsSynced();
  });

  function syncNow(): void {
    recordLane.forceRun();
    if (isEnabled) {
      imageLane.forceRun();
    }
  }

  const unsubscribeRecords = account.records.subscribe((origin) => {
    if (origin === "local") {
      void events.onSummaryChange();
      recordLane.requestRun();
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
    const pollTimer = setInterval(recordLane.requestRun, POLL_INTERVAL_MS);
    signal.addEventListener("abort", () => clearInterval(pollTimer));
    listenForUpdates(services, token, recordLane.forceRun, signal);
  }
  recordLane.requestRun();
  return syncNow;
}
