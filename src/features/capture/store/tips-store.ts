import * as z from "zod";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStore } from "../../../core/services/storage";
import { createStoredValue } from "../../../core/stored-value";

export interface TipsState {
  /** Resets when the app starts or another user signs in. */
  hasSeenTips: boolean;
  /** The user's stored "Don't show again" choice. */
  isDismissed: boolean;
  loadDismissal(): Promise<void>;
  markSeen(): void;
  setDismissed(isDismissed: boolean): Promise<void>;
}

export function createTipsStore(store: KeyValueStore, accountKey: string): StoreApi<TipsState> {
  const storedFlag = createStoredValue(store, `${accountKey}/tips-dismissed`, z.boolean());
  return createStore<TipsState>((set) => ({
    hasSeenTips: false,
    isDismissed: false,
    loadDismissal: async () => set({ isDismissed: (await storedFlag.readValue()) ?? false }),
    markSeen: () => set({ hasSeenTips: true }),
    async setDismissed(isDismissed) {
      await storedFlag.writeValue(isDismissed);
      set({ isDismissed });
    },
  }));
}
