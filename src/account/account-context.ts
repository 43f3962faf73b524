import { createContext } from "react";
import type { ApiClient } from "../core/api/api-client";
import type { Profile } from "../core/api/types";
import { useServices } from "../core/services/services";
import type { Tier } from "../core/services/tier-provider";
import { useRequiredContext } from "../core/use-required-context";
import type { SignedInSession } from "../features/auth/store/session-store";
import type { Account } from "./account";

/** Queries whose key starts with this are refetched after every commit to the `RecordStore`. */
export const RECORDS_QUERY_KEY = "records";

export const AccountContext = createContext<Account | null>(null);
export const SignedInSessionContext = createContext<SignedInSession | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountContext");
}

export function useSignedInSession(): SignedInSession {
  return useRequiredContext(SignedInSessionContext, "SignedInSessionContext");
}

export function useApi(): ApiClient {
  return useSignedInSession().api;
}

export function useProfile(): Profile {
  return useSignedInSession().profile;
}

export function useTier(): Tier {
  const { clinic } = useProfile();
  return useServices()
    .createTierProvider(() => clinic)
    .getTier();
}
