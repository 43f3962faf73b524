import * as z from "zod";
import type { Schemas } from "../../../core/api/types";
import { formatCalendarDate, toCalendarDate } from "../../../core/calendar-date";
import { emailSchema } from "../../auth/domain/auth-forms";
import { ROLE_PHRASES, ROLES } from "../../auth/domain/roles";

export type Invite = Schemas["InviteSummary"];

export const newInviteSchema = z.object({
  role: z.enum(ROLES),
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

function formatExpiry({ expiresAt }: Invite): string {
  return formatCalendarDate(toCalendarDate(new Date(expiresAt)));
}

export function describeInviteStatus(invite: Invite): string {
  switch (invite.status) {
    case "active":
      return `Expires ${formatExpiry(invite)}`;
    case "expired":
      return `Expired ${formatExpiry(invite)}`;
    case "used":
      return `Used by ${invite.usedByName ?? "a deleted account"}`;
    case "revoked":
      return "Can no longer be used";
  }
}

export function buildInviteMessage(invite: Invite, clinicName: string): string {
  return [
    `Join ${clinicName} in the Vertecor app as ${ROLE_PHRASES[invite.role]}.`,
    `Clinic ID: ${invite.clinicId}`,
    `Invite code: ${invite.code}`,
    `The code works once and expires on ${formatExpiry(invite)}.`,
  ].join("\n");
}
