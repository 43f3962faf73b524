import { randomBytes } from "node:crypto";
import type { Profile, Schemas } from "../../src/core/api/types";
import type { Tier } from "../../src/core/services/tier-provider";
import { callApi, runOperatorCommand, runSql } from "./server";

type Role = Profile["role"];

const PASSWORD = "end-to-end-password";

export interface TestAccount {
  email: string;
  password: string;
  token: string;
  /** As it was at registration. */
  profile: Profile;
}

export interface TestClinic {
  id: string;
  name: string;
  admin: TestAccount;
}

export function createEmail(prefix = "user"): string {
  return `${prefix}-${randomBytes(3).toString("hex")}@example.com`;
}

async function registerAccount(
  invite: { clinicId: string; inviteCode: string },
  role: Role,
  displayName: string,
): Promise<TestAccount> {
  const credentials = { email: createEmail(role), password: PASSWORD };
  const session = await callApi<Schemas["SessionResponse"]>("POST", "/auth/register", {
    body: { ...invite, ...credentials, displayName },
  });
  return { ...credentials, ...session };
}

/** Creates a clinic with the operator CLI and registers its administrator. */
export async function createClinic({
  tier = "free",
  name = "Example Veterinary Clinic",
}: { tier?: Tier; name?: string } = {}): Promise<TestClinic> {
  const output = await runOperatorCommand("clinic", "create", name, "--tier", tier);
  const clinicId = /^Clinic ID: (\w+)$/m.exec(output)![1]!;
  const inviteCode = /^Admin invite code: (\w+)$/m.exec(output)![1]!;
  const admin = await registerAccount({ clinicId, inviteCode }, "admin", "Clinic administrator");
  return { id: clinicId, name, admin };
}

/** Returns the code of a new active invite. */
export async function createInvite(clinic: TestClinic, role: Role = "clinician"): Promise<string> {
  const invite = await callApi<Schemas["InviteSummary"]>("POST", "/invites", {
    token: clinic.admin.token,
    body: { role },
  });
  return invite.code;
}

export async function createMember(
  clinic: TestClinic,
  {
    role = "clinician",
    displayName = "Test clinician",
  }: { role?: Role; displayName?: string } = {},
): Promise<TestAccount> {
  const inviteCode = await createInvite(clinic, role);
  return registerAccount({ clinicId: clinic.id, inviteCode }, role, displayName);
}

export async function expireInvite(code: string): Promise<void> {
  await runSql("UPDATE invites SET expires_at = now() - interval '1 day' WHERE code = %s", [code]);
}

export async function setTier(clinic: TestClinic, tier: Tier): Promise<void> {
  await runOperatorCommand("clinic", "set-tier", clinic.id, tier);
}

/** Sets the account's counters for the current month. */
export async function setUsage(
  { profile }: TestAccount,
  { previews = 0, saves = 0 }: { previews?: number; saves?: number },
): Promise<void> {
  await runSql(
    `INSERT INTO usage_months (user_id, clinic_id, month, previews, saves)
     VALUES (%s, %s, %s, %s, %s)
     ON CONFLICT (user_id, month, clinic_id)
     DO UPDATE SET previews = excluded.previews, saves = excluded.saves`,
    [profile.userId, profile.clinic.id, profile.usage.month, previews, saves],
  );
}

/** Returns the account's current profile, with its tier and usage, from the server. */
export function fetchProfile({ token }: TestAccount): Promise<Profile> {
  return callApi<Profile>("GET", "/me", { token });
}
