import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { Notice } from "../../../components/notice";
import { formatCount } from "../../../core/text";
import { useSessionStore } from "../../auth/store/session-context";

interface SignOutDialogProps {
  waitingChangeCount?: number;
  onClose: () => void;
}

export function SignOutDialog({
  waitingChangeCount = 0,
  onClose,
}: SignOutDialogProps): ReactElement {
  const endSession = useSessionStore((state) => state.endSession);
  const signOut = useMutation({ mutationFn: () => endSession("user") });
  return (
    <ConfirmDialog
      title="Sign out?"
      message="Your patients stay on this phone. You need an internet connection to sign in again."
      confirmLabel="Sign out"
      isBusy={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {waitingChangeCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(waitingChangeCount, "change")} waiting to sync`}
          message="Your clinic won't see this work until you sign in again on this phone."
        />
      )}
    </ConfirmDialog>
  );
}
