import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";
import { getAccountKey } from "../../../account/account";
import { createApiClient, readData, type ApiClient } from "../../../core/api/api-client";
import type { Profile } from "../../../core/api/types";
import type { Services } from "../../../core/services/services";
import { createStoredProfile, revokeToken } from "../data/stored-session";

export interface SignedInSession {
  status: "signedIn";
  token: string;
  profile: Profile;
  api: ApiClient;
}

export type SignOutCause = "user" | "expired" | "deleted";

export interface SignedOutSession {
  status: "signedOut";
  /** Null when nobody was signed in at start-up. */
  cause: SignOutCause | null;
  /** The address of the expired session, for the sign-in form. */
  email?: string;
}

export type Session = { status: "restoring" } | SignedOutSession | SignedInSession;

export interface SessionState {
  session: Session;
  /** Opens the stored session without the network. */
  restoreSession(): Promise<void>;
  startSession(token: string, profile: Profile): Promise<void>;
  /** Reloads the signed-in user's profile. On failure it resolves and keeps the cached one. */
  refreshProfile(): Promise<void>;
  /** Works offline. The account's records stay on the device. */
  endSession(cause: SignOutCause): Promise<void>;
  /** Revokes the tokens of signed-out sessions. On failure it resolves and keeps them pending. */
  revokePendingTokens(): Promise<void>;
}

/**
 * A stored session is a token in the keychain plus a profile. Sign-out deletes the profile at once
 * and the token after the server has revoked it, so a token without a profile awaits revocation.
 */
export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { tokenStore } = services;
  const storedProfile = createStoredProfile(services.keyValueStore);
  const storageMutex = new Mutex();
  const pendingTokens = new Set<string>();
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  return createStore<SessionState>((set, get) => {
    function isCurrentToken(token: string): boolean {
      const { session } = get();
      return session.status === "signedIn" && session.token === token;
    }

    function openSession(token: string, profile: Profile): void {
      const api = createApiClient(services, {
        token,
        onRejected() {
          if (isCurrentToken(token)) {
            get()
              .endSession("expired")
              .catch((error) => console.warn("Deleting the expired session failed", error));
          }
        },
      });
      set({ session: { status: "signedIn", token, profile, api } });
    }

    /** `sequenceNumber` keeps a slow response from replacing a newer profile. */
    function applyProfile(profile: Profile, sequenceNumber: number): Promise<void> {
      return storageMutex.runExclusive(async () => {
        const { session } = get();
        const isSameAccount =
          session.status === "signedIn" &&
          getAccountKey(session.profile) === getAccountKey(profile);
        if (isSameAccount && sequenceNumber > appliedSequenceNumber) {
          appliedSequenceNumber = sequenceNumber;
          set({ session: { ...session, profile } });
          await storedProfile.writeValue(profile);
        }
      });
    }

    async function revokePendingToken(token: string): Promise<void> {
      await revokeToken(services, token);
      await storageMutex.runExclusive(async () => {
        if ((await tokenStore.getToken()) === token) {
          await tokenStore.deleteToken();
        }
      });
      pendingTokens.delete(token);
    }

    return {
      session: { status: "restoring" },

      async restoreSession() {
        const [token, profile] = await Promise.all([
          tokenStore.getToken(),
          storedProfile.readValue(),
        ]).catch(() => [null, null]);
        if (token !== null && profile !== null) {
          openSession(token, profile);
          return;
        }
        if (token !== null) {
          pendingTokens.add(token);
        }
        set({ session: { status: "signedOut", cause: null } });
      },

      async startSession(token, profile) {
        await storageMutex.runExclusive(async () => {
          // In this order a crash cannot pair one user's token with another user's profile.
          await storedProfile.deleteValue();
          await tokenStore.setToken(token);
          await storedProfile.writeValue(profile);
          openSession(token, profile);
        });
        void get().revokePendingTokens();
      },

      async refreshProfile() {
        const { session } = get();
        if (session.status !== "signedIn") {
          return;
        }
        const sequenceNumber = ++lastSequenceNumber;
        try {
          await applyProfile(await readData(session.api.routes.GET("/me")), sequenceNumber);
        } catch {
          // The next start, foregrounding or reconnection refreshes it again.
        }
      },

      async endSession(cause) {
        await storageMutex.runExclusive(async () => {
          const { session } = get();
          const isSignedIn = session.status === "signedIn";
          if (!isSignedIn && cause === "expired") {
            return;
          }
          const email = isSignedIn && cause === "expired" ? session.profile.email : undefined;
          await storedProfile.deleteValue();
          if (isSignedIn && cause === "user") {
            pendingTokens.add(session.token);
          } else {
            await tokenStore.deleteToken();
          }
          set({ session: { status: "signedOut", cause, email } });
        });
        void get().revokePendingTokens();
      },

      async revokePendingTokens() {
        await Promise.allSettled([...pendingTokens].map(revokePendingToken));
      },
    };
  });
}
