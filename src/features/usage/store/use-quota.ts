import { useSyncExternalStore } from "react";
import { useProfile, useTier } from "../../../account/account-context";
import { useSessionStore } from "../../auth/store/session-context";
import { computeQuota, getUtcMonth, type Quota } from "../domain/quota";

const MONTH_CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, MONTH_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The cached usage. It resets at the UTC month boundary, also without a connection. */
export function useQuota(): Quota {
  const { usage } = useProfile();
  const limits = useTier() === "pro" ? { previewLimit: null, saveLimit: null } : {};
  const currentMonth = useSyncExternalStore(subscribeToClock, () => getUtcMonth(new Date()));
  return computeQuota({ ...usage, ...limits }, currentMonth);
}

/** Returns a stable function that reloads the tier, role and usage, and never rejects. */
export function useRefreshProfile(): () => Promise<void> {
  return useSessionStore((state) => state.refreshProfile);
}
