import * as z from "zod";
import { createStore, type StoreApi } from "zustand";
import { createApiClient, type ApiClient } from "../../../core/api/api-client";
import type { Profile } from "../../../core/api/types";
import type { Services } from "../../../core/services/services";
import { createStoredValue } from "../../../core/stored-value";

export interface SignedInSession {
  status: "signedIn";
  token: string;
  profile: Profile;
  api: ApiClient;
}

export type SignOutCause = "user" | "expired";

export type Session =
  | { status: "restoring" }
  /** `cause` is null when nobody was signed in at start-up. */
  | { status: "signedOut"; cause: SignOutCause | null }
  | SignedInSession;

export interface SessionState {
  session: Session;
  /** Opens the stored session without the network. */
  restoreSession(): Promise<void>;
  startSession(token: string, profile: Profile): Promise<void>;
  /** Ignores a `profile` of anyone but the signed-in user. */
  updateProfile(profile: Profile): Promise<void>;
  /** Forgets the token and profile. The account's records stay on the device. */
  endSession(cause: SignOutCause): Promise<void>;
}

const profileSchema: z.ZodType<Profile> = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(["clinician", "admin"]),
  clinic: z.object({ id: z.string(), name: z.string(), tier: z.enum(["free", "pro"]) }),
  usage: z.object({
    month: z.string(),
    previews: z.number(),
    saves: z.number(),
    previewLimit: z.number().nullable(),
    saveLimit: z.number().nullable(),
  }),
});

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const storedProfile = createStoredValue(services.keyValueStore, "profile", profileSchema);

  return createStore<SessionState>((set, get) => {
    function openSession(token: string, profile: Profile): void {
      const api = createApiClient(services, {
        token,
        onRejected() {
          const { session, endSession } = get();
          if (session.status === "signedIn" && session.token === token) {
            void endSession("expired");
          }
        },
      });
      set({ session: { status: "signedIn", token, profile, api } });
    }

    return {
      session: { status: "restoring" },

      async restoreSession() {
        // Both are required: on iOS a keychain item outlives an uninstall, and the profile does not.
        const [token, profile] = await Promise.all([
          services.tokenStore.getToken(),
          storedProfile.readValue(),
        ]).catch(() => [null, null]);
        if (token !== null && profile !== null) {
          openSession(token, profile);
        } else {
          set({ session: { status: "signedOut", cause: null } });
        }
      },

      async startSession(token, profile) {
        // In this order a crash cannot pair one user's token with another user's profile.
        await storedProfile.deleteValue();
        await services.tokenStore.setToken(token);
        await storedProfile.writeValue(profile);
        openSession(token, profile);
      },

      async updateProfile(profile) {
        const { session } = get();
        if (session.status === "signedIn" && session.profile.userId === profile.userId) {
          set({ session: { ...session, profile } });
          await storedProfile.writeValue(profile);
        }
      },

      async endSession(cause) {
        set({ session: { status: "signedOut", cause } });
        await Promise.all([storedProfile.deleteValue(), services.tokenStore.deleteToken()]);
      },
    };
  });
}
