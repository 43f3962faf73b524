import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";
import { openSyncSettings } from "../data/sync-settings";
import {
  clearImageRefusals,
  deleteLosses,
  listLosses,
  readSyncSummary,
} from "../data/sync-summary";
import type { PipelineStatus, SyncStatus, SyncSummary } from "../domain/sync-status";
import { startScheduler, type SyncDependencies } from "./sync-scheduler";

export interface SyncState extends SyncStatus {
  /** False until the stored settings are read. */
  isLoaded: boolean;
  /** Loads the settings and syncs until the returned function is called. */
  startSync(): () => void;
  setEnabled(isEnabled: boolean): Promise<void>;
  syncNow(): Promise<void>;
  dismissLosses(): Promise<void>;
}

const IDLE_PIPELINE: PipelineStatus = { progress: null, error: null };

export function createSyncStore(dependencies: SyncDependencies): StoreApi<SyncState> {
  const { accountKey, records } = dependencies.account;
  const settings = openSyncSettings(dependencies.services.keyValueStore, accountKey);
  // Keeps a late write of `lastSyncedAt` from undoing a toggle.
  const settingsMutex = new Mutex();
  let isStarted = false;
  let scheduler: { controller: AbortController; forceRun: () => void } | null = null;

  return createStore<SyncState>((set, get) => {
    async function readSummary(): Promise<SyncSummary> {
      return get().isEnabled
        ? readSyncSummary(records)
        : { waitingCount: 0, refusals: [], losses: await listLosses(records.database) };
    }

    async function refreshSummary(): Promise<void> {
      await records
        .runExclusive(async () => isStarted && set(await readSummary()))
        .catch((error: unknown) => console.warn("Reading the sync summary failed", error));
    }

    function storeSyncTime(): Promise<void> {
      return settingsMutex.runExclusive(() => {
        const lastSyncedAt = records.getCurrentTime().toISOString();
        set({ lastSyncedAt });
        return settings.writeValue({ enabled: get().isEnabled, lastSyncedAt });
      });
    }

    function restartScheduler(isEnabled: boolean): void {
      scheduler?.controller.abort();
      if (!isStarted) {
        return;
      }
      set({ isEnabled, isLoaded: true, records: IDLE_PIPELINE, images: IDLE_PIPELINE });
      void refreshSummary();
      const controller = new AbortController();
      const forceRun = startScheduler(
        dependencies,
        isEnabled,
        {
          onPipelineChange: (pipeline, status) =>
            set((state) => ({ [pipeline]: { ...state[pipeline], ...status } })),
          onRecordsSynced: storeSyncTime,
          onSummaryChange: refreshSummary,
        },
        controller.signal,
      );
      scheduler = { controller, forceRun };
    }

    return {
      isLoaded: false,
      isEnabled: false,
      lastSyncedAt: null,
      waitingCount: 0,
      refusals: [],
      losses: [],
      records: IDLE_PIPELINE,
      images: IDLE_PIPELINE,

      startSync() {
        isStarted = true;
        void settingsMutex.runExclusive(async () => {
          // Unreadable settings count as off, so that nothing is uploaded without consent.
          const stored = await settings.readValue().catch(() => null);
          set({ lastSyncedAt: stored?.lastSyncedAt ?? null });
          restartScheduler(stored?.enabled ?? false);
        });
        return () => {
          isStarted = false;
          scheduler?.controller.abort();
        };
      },

      setEnabled: (isEnabled) =>
        settingsMutex.runExclusive(async () => {
          await settings.writeValue({ enabled: isEnabled, lastSyncedAt: get().lastSyncedAt });
          restartScheduler(isEnabled);
        }),

      async syncNow() {
        await clearImageRefusals(records);
        scheduler?.forceRun();
      },

      async dismissLosses() {
        await deleteLosses(records, Math.max(0, ...get().losses.map(({ id }) => id)));
        await refreshSummary();
      },
    };
  });
}
