import type { Account } from "../../../account/account";
import { getImageFileName, IMAGE_VARIANTS } from "../../../core/database/image-files";
import type { Services } from "../../../core/services/services";
import { createStoredValue, type StoredValue } from "../../../core/stored-value";
import { isOutcome, type Capture } from "../domain/capture";
import { draftSchema } from "./draft-schema";

/**
 * Stores each capture under its own key. A key exists whenever the draft's files do, so
 * `listDrafts` can finish any sequence that a crash interrupted.
 */
export interface DraftRepository {
  listDrafts(): Promise<Capture[]>;
  /** Moves the temporary file at `imageUri` into the app's storage. */
  createDraft(capture: Capture, imageUri: string): Promise<void>;
  updateDraft(capture: Capture): Promise<void>;
  /** Also deletes the image files, unless a saved measurement owns them. */
  deleteDraft(id: string): Promise<void>;
}

export function createDraftRepository(
  { keyValueStore, files }: Pick<Services, "keyValueStore" | "files">,
  { accountKey, measurements }: Account,
): DraftRepository {
  const prefix = `${accountKey}/capture-drafts/`;

  function getStoredDraft(id: string): StoredValue<Capture> {
    return createStoredValue(keyValueStore, prefix + id, draftSchema);
  }

  async function isSaved(id: string): Promise<boolean> {
    return (await measurements.getMeasurement(id)) !== null;
  }

  function updateDraft(capture: Capture): Promise<void> {
    const phase = isOutcome(capture.phase) ? capture.phase : ({ name: "idle" } as const);
    return getStoredDraft(capture.id).writeValue({ ...capture, jobId: null, phase });
  }

  async function deleteDraft(id: string): Promise<void> {
    if (!(await isSaved(id))) {
      // The original is the first variant, and its absence marks the draft as deleted.
      for (const variant of IMAGE_VARIANTS) {
        await files.deleteFile(getImageFileName(accountKey, id, variant));
      }
    }
    await getStoredDraft(id).deleteValue();
  }

  async function loadDraft(id: string): Promise<Capture | null> {
    const hasImage = await files.hasFile(getImageFileName(accountKey, id, "original"));
    if (hasImage && !(await isSaved(id))) {
      return getStoredDraft(id).readValue();
    }
    await deleteDraft(id);
    return null;
  }

  return {
    updateDraft,
    deleteDraft,

    async listDrafts() {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
      const drafts = await Promise.all(
        keys.map((key) =>
          loadDraft(key.slice(prefix.length)).catch((error: unknown) => {
            // The draft stays stored for the next start, and does not hide the others.
            console.warn(`Loading the draft ${key} failed`, error);
            return null;
          }),
        ),
      );
      return drafts.filter((draft) => draft !== null);
    },

    async createDraft(capture, imageUri) {
      await updateDraft(capture);
      await files.importFile(imageUri, getImageFileName(accountKey, capture.id, "original"));
    },
  };
}
