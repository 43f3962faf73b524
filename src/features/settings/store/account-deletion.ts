import { useEffect } from "react";
import { useApi, useProfile } from "../../../account/account-context";
import { useServices, type Services } from "../../../core/services/services";
import { useSessionStore } from "../../auth/store/session-context";
import {
  eraseAccount,
  listAccountKeys,
  runScheduledErasures,
  scheduleErasure,
} from "../data/account-erasure";

function logErasureFailure(error: unknown): void {
  console.warn("Erasing a deleted account's local data failed", error);
}

/** Returns a function that deletes the account on the server, signs out and erases its local data. */
export function useDeleteAccount(): (password: string) => Promise<void> {
  const services = useServices();
  const { routes } = useApi();
  const profile = useProfile();
  const endSession = useSessionStore((state) => state.endSession);

  return async (password) => {
    const accountKeys = await listAccountKeys(services, profile);
    await routes.POST("/me/delete", { body: { password } });
    for (const accountKey of accountKeys) {
      await scheduleErasure(services, accountKey).catch(logErasureFailure);
    }
    await endSession("deleted");
    for (const accountKey of accountKeys) {
      await eraseAccount(services, accountKey).catch(logErasureFailure);
    }
  };
}

export function useScheduledErasures(services: Services): void {
  useEffect(() => {
    runScheduledErasures(services).catch(logErasureFailure);
  }, [services]);
}
