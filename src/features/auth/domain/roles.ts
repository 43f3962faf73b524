import type { Profile } from "../../../core/api/types";

export type Role = Profile["role"];

export const ROLES = ["clinician", "admin"] as const satisfies Role[];

export const ROLE_LABELS: Record<Role, string> = {
  clinician: "Clinician",
  admin: "Administrator",
};

export const ROLE_PHRASES: Record<Role, string> = {
  clinician: "a clinician",
  admin: "an administrator",
};
