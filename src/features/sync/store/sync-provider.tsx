import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useAccount, useSignedInSession } from "../../../account/account-context";
import { useServices } from "../../../core/services/services";
import { SyncStoreContext } from "./sync-context";
import { createSyncStore } from "./sync-store";

/** Syncs the signed-in account while it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const account = useAccount();
  const { api, token } = useSignedInSession();
  const [store] = useState(() => createSyncStore({ services, account, api, token }));

  useEffect(() => store.getState().startSync(), [store]);

  return <SyncStoreContext value={store}>{children}</SyncStoreContext>;
}
