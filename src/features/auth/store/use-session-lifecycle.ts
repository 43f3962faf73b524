import { useEffect } from "react";
import { AppState } from "react-native";
import type { StoreApi } from "zustand";
import type { NetworkMonitor } from "../../../core/services/network";
import type { SessionState } from "./session-store";

/** Restores the session, and updates it at start, on foregrounding and on reconnection. */
export function useSessionLifecycle(store: StoreApi<SessionState>, network: NetworkMonitor): void {
  useEffect(() => {
    const { restoreSession, refreshProfile, revokePendingTokens } = store.getState();

    function updateSession(): void {
      if (network.isOnline()) {
        void refreshProfile();
        void revokePendingTokens();
      }
    }

    void restoreSession().then(updateSession);
    const unsubscribeFromNetwork = network.subscribe(updateSession);
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        updateSession();
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [store, network]);
}
