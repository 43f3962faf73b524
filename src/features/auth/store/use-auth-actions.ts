import { createApiClient, readData } from "../../../core/api/api-client";
import type { Schemas } from "../../../core/api/types";
import { ApiError } from "../../../core/errors";
import { useServices } from "../../../core/services/services";
import type { ValidatedInvite } from "../domain/auth-forms";
import { useSessionStore } from "./session-context";

type InviteCredentials = Schemas["InviteCredentials"];

/** The calls of a signed-out user. `createAccount`, `signIn` and `resetPassword` start a session. */
export interface AuthActions {
  validateInvite(credentials: InviteCredentials): Promise<ValidatedInvite>;
  createAccount(body: Schemas["RegisterRequest"]): Promise<void>;
  signIn(body: Schemas["LoginRequest"]): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  /** An account that has no clinic joins the clinic of `invite`. */
  resetPassword(
    body: Schemas["ConfirmPasswordResetRequest"],
    invite?: InviteCredentials,
  ): Promise<void>;
}

/** True when the server accepted the credentials of an account that belongs to no clinic. */
export function isNoClinicError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === "no_clinic";
}

export function useAuthActions(): AuthActions {
  const { routes } = createApiClient(useServices());
  const startSession = useSessionStore((state) => state.startSession);

  async function startSessionFrom(
    call: Promise<{ data?: Schemas["SessionResponse"] }>,
  ): Promise<void> {
    const { token, profile } = await readData(call);
    await startSession(token, profile);
  }

  const signIn: AuthActions["signIn"] = (body) =>
    startSessionFrom(routes.POST("/auth/login", { body }));

  return {
    signIn,

    createAccount: (body) => startSessionFrom(routes.POST("/auth/register", { body })),

    async validateInvite(credentials) {
      const offer = await readData(routes.POST("/join/validate", { body: credentials }));
      return { ...offer, credentials };
    },

    async requestResetCode(email) {
      await routes.POST("/auth/password-reset", { body: { email } });
    },

    async resetPassword(body, invite) {
      try {
        await startSessionFrom(routes.POST("/auth/password-reset/confirm", { body }));
      } catch (error) {
        if (!invite || !isNoClinicError(error)) {
          throw error;
        }
        await signIn({ email: body.email, password: body.password, invite });
      }
    },
  };
}
