import { createContext } from "react";
import { useStore, type StoreApi } from "zustand";
import { useRequiredContext } from "../../../core/use-required-context";
import type { SyncState } from "./sync-store";

export const SyncStoreContext = createContext<StoreApi<SyncState> | null>(null);

export function useSyncStore<Slice>(selector: (state: SyncState) => Slice): Slice {
  return useStore(useRequiredContext(SyncStoreContext, "SyncStoreContext"), selector);
}
