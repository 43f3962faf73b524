import type { ReactElement } from "react";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { Notice } from "../../../components/notice";
import { useShowToast } from "../../../components/toast";
import { useRevokeInvite } from "../store/invite-queries";
import { useRemoveMember, type Member } from "../store/member-queries";

interface DialogProps {
  onClose: () => void;
}

export function RevokeInviteDialog({
  code,
  onClose,
}: DialogProps & { code: string }): ReactElement {
  const revocation = useRevokeInvite();
  return (
    <ConfirmDialog
      title={`Revoke ${code}?`}
      message="Nobody will be able to join with this code."
      confirmLabel="Revoke code"
      isDestructive
      isBusy={revocation.isPending}
      error={revocation.error}
      onConfirm={() => revocation.mutate(code, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export function RemoveMemberDialog({
  member,
  onClose,
}: DialogProps & { member: Member }): ReactElement {
  const removal = useRemoveMember();
  const showToast = useShowToast();

  function finishRemoval(): void {
    showToast("Member removed");
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Remove ${member.displayName}?`}
      message="They are signed out and need a new invite to return. The clinic keeps the patients they have synced. Records that are only on their phone stay there."
      confirmLabel="Remove member"
      isDestructive
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(member.userId, { onSuccess: finishRemoval })}
      onCancel={onClose}
    >
      {member.role === "admin" && (
        <Notice
          tone="info"
          message="Removing an administrator also revokes all active invite codes."
        />
      )}
    </ConfirmDialog>
  );
}
