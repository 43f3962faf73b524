import { Mutex } from "async-mutex";
import { v4 as createUuid } from "uuid";
import { createStore, type StoreApi } from "zustand";
import type { Account } from "../../../account/account";
import type { ApiClient } from "../../../core/api/api-client";
import { getToday } from "../../../core/calendar-date";
import { RecordDeletedError } from "../../../core/errors";
import type { Services } from "../../../core/services/services";
import { createAnalysisClient } from "../data/analysis-client";
import { createDraftRepository } from "../data/draft-repository";
import { canStartAttempt, type Capture, type StudyDetails } from "../domain/capture";
import { reduceCapture, type AttemptEvent, type CaptureEvent } from "../domain/capture-reducer";
import type { Framing } from "../domain/framing";
import { runAttempt } from "./attempt-runner";

export interface NewCapture {
  imageUri: string;
  framing: Framing | null;
  patientId: string | null;
}

export interface CaptureState {
  /** Every unsaved capture, newest first. */
  captures: Capture[];
  loadCaptures(): Promise<void>;
  /** Stores the image, starts its analysis and resolves to the capture's id. */
  addCapture(newCapture: NewCapture): Promise<string>;
  /** Does nothing offline, or when the capture is running or has an outcome. */
  startAttempt(id: string): void;
  /** Stops the running attempt on the device only. */
  interruptAttempt(id: string): void;
  /** Stops the running attempt and cancels its job on the server. */
  cancelAttempt(id: string): void;
  saveCapture(id: string, details: StudyDetails & { patientId: string }): Promise<void>;
  discardCapture(id: string): Promise<void>;
}

export interface CaptureDependencies {
  services: Pick<Services, "keyValueStore" | "files" | "network">;
  account: Account;
  api: ApiClient;
  refreshProfile(): Promise<void>;
}

export function createCaptureStore(dependencies: CaptureDependencies): StoreApi<CaptureState> {
  const { services, account, api, refreshProfile } = dependencies;
  const drafts = createDraftRepository(services, account);
  const client = createAnalysisClient(api, account.accountKey);
  const controllerById = new Map<string, AbortController>();
  const mutexById = new Map<string, Mutex>();
  let attemptCount = 0;

  /** Serializes the attempts, save and discard of one capture, which all write its files or draft. */
  function runExclusive(id: string, task: () => Promise<void>): Promise<void> {
    const mutex = mutexById.get(id) ?? new Mutex();
    mutexById.set(id, mutex);
    return mutex.runExclusive(task);
  }

  return createStore<CaptureState>((set, get) => {
    function findCapture(id: string): Capture | undefined {
      return get().captures.find((capture) => capture.id === id);
    }

    function insertCaptures(newCaptures: Capture[]): void {
      const captures = [...newCaptures, ...get().captures];
      set({ captures: captures.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)) });
    }

    function removeCapture(id: string): void {
      set({ captures: get().captures.filter((capture) => capture.id !== id) });
    }

    function dispatchEvent(id: string, event: CaptureEvent): void {
      set({
        captures: get().captures.map((capture) =>
          capture.id === id ? reduceCapture(capture, event) : capture,
        ),
      });
    }

    function stopAttempt(id: string, type: "interrupted" | "cancelled"): void {
      const phase = findCapture(id)?.phase;
      if (phase?.name === "running") {
        dispatchEvent(id, { type, attemptId: phase.attemptId });
        controllerById.get(id)?.abort();
      }
    }

    function cancelAttempt(id: string): void {
      const jobId = findCapture(id)?.jobId;
      stopAttempt(id, "cancelled");
      if (jobId) {
        void client.releaseJob(jobId).then(refreshProfile);
      }
    }

    function startAttempt(id: string): void {
      const capture = findCapture(id);
      if (!capture || !canStartAttempt(capture.phase) || !services.network.isOnline()) {
        return;
      }
      const attemptId = ++attemptCount;
      const controller = new AbortController();
      const emitEvent = (event: AttemptEvent): void => dispatchEvent(id, { ...event, attemptId });
      controllerById.set(id, controller);
      dispatchEvent(id, { type: "started", attemptId });
      void runExclusive(id, async () => {
        if (!controller.signal.aborted) {
          await runAttempt({ capture, signal: controller.signal, emitEvent }, client, drafts);
          void refreshProfile();
        }
      });
    }

    return {
      captures: [],
      startAttempt,
      cancelAttempt,
      interruptAttempt: (id) => stopAttempt(id, "interrupted"),
      loadCaptures: async () => insertCaptures(await drafts.listDrafts()),

      async addCapture({ imageUri, framing, patientId }) {
        const capture: Capture = {
          id: createUuid(),
          createdAt: new Date().toISOString(),
          framing,
          details: { patientId, studyDate: getToday(), note: null },
          jobId: null,
          phase: { name: "idle" },
        };
        await drafts.createDraft(capture, imageUri);
        insertCaptures([capture]);
        startAttempt(capture.id);
        return capture.id;
      },

      saveCapture: (id, details) =>
        runExclusive(id, async () => {
          const capture = findCapture(id);
          if (capture?.phase.name !== "measured") {
            // An earlier call has saved it.
            return;
          }
          // Stored first, so that the date and note outlive a failed save.
          await drafts.updateDraft({ ...capture, details });
          dispatchEvent(id, { type: "detailsChanged", details });
          if ((await account.patients.getPatient(details.patientId)) === null) {
            throw new RecordDeletedError(`Patient ${details.patientId} does not exist`);
          }
          const { result } = capture.phase;
          await client.countSave(result.analysis.jobId).finally(() => void refreshProfile());
          await account.measurements.createMeasurement({
            id,
            source: "auto",
            ...details,
            ...result,
          });
          removeCapture(id);
          // The measurement is committed, so `listDrafts` retries a failed deletion.
          await drafts.deleteDraft(id).catch((error: unknown) => {
            console.warn(`Deleting the draft ${id} failed`, error);
          });
        }),

      discardCapture(id) {
        cancelAttempt(id);
        return runExclusive(id, async () => {
          await drafts.deleteDraft(id);
          removeCapture(id);
        });
      },
    };
  });
}
