import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import type { StoreApi } from "zustand";
import { useAccount, useApi } from "../../../account/account-context";
import { useServices } from "../../../core/services/services";
import { useRefreshProfile } from "../../usage/store/use-quota";
import { CaptureContext, type CaptureStores } from "./capture-context";
import { createCaptureStore, type CaptureState } from "./capture-store";
import { createTipsStore } from "./tips-store";

function listRunningIds(store: StoreApi<CaptureState>): string[] {
  const { captures } = store.getState();
  return captures.filter(({ phase }) => phase.name === "running").map(({ id }) => id);
}

/**
 * A suspended app loses its connections while its timeout keeps elapsing. On return, each attempt
 * that ran at the suspension and has no outcome starts again. Returns the unsubscribe function.
 */
function restartAttemptsOnForeground(store: StoreApi<CaptureState>): () => void {
  const { interruptAttempt, startAttempt } = store.getState();
  let suspendedIds: string[] = [];
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") {
      suspendedIds = listRunningIds(store);
    } else if (appState === "active") {
      for (const id of suspendedIds.splice(0)) {
        interruptAttempt(id);
        startAttempt(id);
      }
    }
  });
  return () => subscription.remove();
}

/** Owns the signed-in account's unsaved captures, so that an analysis outlives its screen. */
export function CaptureProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const account = useAccount();
  const api = useApi();
  const refreshProfile = useRefreshProfile();
  const [stores] = useState<CaptureStores>(() => ({
    captureStore: createCaptureStore({ services, account, api, refreshProfile }),
    tipsStore: createTipsStore(services.keyValueStore, account.accountKey),
  }));

  useEffect(() => {
    const { captureStore, tipsStore } = stores;
    const { loadCaptures, interruptAttempt } = captureStore.getState();
    Promise.all([loadCaptures(), tipsStore.getState().loadDismissal()]).catch((error: unknown) => {
      console.warn("Loading the capture state failed", error);
    });
    const unsubscribe = restartAttemptsOnForeground(captureStore);
    return () => {
      unsubscribe();
      listRunningIds(captureStore).forEach(interruptAttempt);
    };
  }, [stores]);

  return <CaptureContext value={stores}>{children}</CaptureContext>;
}
