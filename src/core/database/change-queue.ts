import type { KeyValueStore } from "../services/storage";

export type RecordKind = "patient" | "measurement";

export interface RecordReference {
  kind: RecordKind;
  id: string;
}

/** The records with local changes that the server has not acknowledged. It fills with sync off too. */
export interface ChangeQueue {
  addChanges(references: RecordReference[]): Promise<void>;
  listChanges(): Promise<RecordReference[]>;
  removeChanges(references: RecordReference[]): Promise<void>;
}

/** Stores one key per record, so that adding a change never rewrites the others. */
export function createChangeQueue(store: KeyValueStore, accountKey: string): ChangeQueue {
  const prefix = `${accountKey}/sync-queue/`;
  const getKey = ({ kind, id }: RecordReference): string => `${prefix}${kind}/${id}`;

  return {
    addChanges: (references) =>
      store.setItems(Object.fromEntries(references.map((reference) => [getKey(reference), "1"]))),

    async listChanges() {
      const keys = await store.getAllKeys();
      return keys
        .filter((key) => key.startsWith(prefix))
        .map((key) => {
          const [kind, id] = key.slice(prefix.length).split("/") as [RecordKind, string];
          return { kind, id };
        });
    },

    removeChanges: (references) => store.removeItems(references.map(getKey)),
  };
}
