import Hospital from "lucide-react-native/icons/hospital";
import type { ReactElement } from "react";
import { Notice } from "../../../components/notice";
import type { ValidatedInvite } from "../domain/auth-forms";
import { ROLE_PHRASES } from "../domain/roles";

export function InviteOffer({ invite }: { invite: ValidatedInvite }): ReactElement {
  return (
    <Notice
      tone="success"
      icon={Hospital}
      title={invite.clinicName}
      message={`You are invited to join as ${ROLE_PHRASES[invite.role]}.`}
    />
  );
}
