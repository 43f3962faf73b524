import { useSyncStore } from "./sync-context";

/** The number of changes that have not reached the cloud, or 0 with sync off. */
export function useWaitingChangeCount(): number {
  return useSyncStore((state) => (state.isEnabled ? state.waitingCount : 0));
}
