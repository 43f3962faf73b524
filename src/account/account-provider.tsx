import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useServices } from "../core/services/services";
import type { SignedInSession } from "../features/auth/store/session-store";
import { openAccount, type Account } from "./account";
import { AccountContext, RECORDS_QUERY_KEY, SignedInSessionContext } from "./account-context";

interface AccountProviderProps {
  session: SignedInSession;
  children: ReactNode;
}

/** Opens the account's local data. Mount it with a `key` that changes with the session's token. */
export function AccountProvider({ session, children }: AccountProviderProps): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const [initialProfile] = useState(session.profile);
  const [account, setAccount] = useState<Account | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);

  useEffect(() => {
    const opening = openAccount(services, initialProfile);
    opening.then(setAccount, setOpenError);
    return () => {
      // A failure to open is already reported through `openError`.
      opening.then(({ records }) => records.close()).catch(() => undefined);
    };
  }, [services, initialProfile]);

  useEffect(
    () =>
      account?.records.subscribe(() => {
        // Cancel first: invalidation alone reuses an initial fetch that began before the commit.
        const filter = { queryKey: [RECORDS_QUERY_KEY] };
        void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
      }),
    [account, queryClient],
  );

  if (openError !== null) {
    throw openError;
  }
  return (
    account && (
      <SignedInSessionContext value={session}>
        <AccountContext value={account}>{children}</AccountContext>
      </SignedInSessionContext>
    )
  );
}
