import * as z from "zod";
import { createApiClient } from "../../../core/api/api-client";
import type { Profile } from "../../../core/api/types";
import { ApiError } from "../../../core/errors";
import type { Services } from "../../../core/services/services";
import type { KeyValueStore } from "../../../core/services/storage";
import { createStoredValue, type StoredValue } from "../../../core/stored-value";
import { ROLES } from "../domain/roles";

const profileSchema: z.ZodType<Profile> = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  clinic: z.object({ id: z.string(), name: z.string(), tier: z.enum(["free", "pro"]) }),
  usage: z.object({
    month: z.string(),
    previews: z.number(),
    saves: z.number(),
    previewLimit: z.number().nullable(),
    saveLimit: z.number().nullable(),
  }),
});

export function createStoredProfile(store: KeyValueStore): StoredValue<Profile> {
  return createStoredValue(store, "profile", profileSchema);
}

/** Resolves once the server no longer accepts `token`, which a 401 also proves. */
export async function revokeToken(services: Services, token: string): Promise<void> {
  const api = createApiClient(services, { token, onRejected: () => undefined });
  try {
    await api.routes.POST("/auth/logout");
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) {
      throw error;
    }
  }
}
