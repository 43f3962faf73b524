import { createContext } from "react";
import { useStore, type StoreApi } from "zustand";
import { useRequiredContext } from "../../../core/use-required-context";
import type { SessionState, SignedOutSession } from "./session-store";

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);

export function useSessionStore<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useRequiredContext(SessionStoreContext, "SessionStoreContext"), selector);
}

export function useSignedOutSession(): SignedOutSession | null {
  return useSessionStore(({ session }) => (session.status === "signedOut" ? session : null));
}
