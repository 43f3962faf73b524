import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { NetworkMonitor } from "../core/services/network";

/**
 * Reports offline only when the system has no network interface up. Whether the server is
 * reachable shows in the requests themselves, also on a clinic network that blocks the system's
 * own connectivity probe.
 */
export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;

  function handleState({ type, isConnected }: NetInfoState): void {
    // iOS reports the type "unknown" with `isConnected: false` until it has a first result.
    const isNowOnline = type === "unknown" || isConnected !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener());
    }
  }

  // The default configuration polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(handleState);
  // iOS sends no network events to a suspended app.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
