import {
  callApi,
  createClinic,
  createEmail,
  createInvite,
  createMember,
  expect,
  expireInvite,
  fetchProfile,
  getField,
  listAppFiles,
  restartApp,
  runSql,
  setAirplaneMode,
  setTier,
  setUsage,
  signIn,
  tapButton,
  test,
  waitForMail,
  type Page,
  type TestAccount,
  type TestClinic,
} from "./support";
import { openSettings, submitCredentials, submitInvite } from "./support/account-screens";

const LIMIT_MESSAGE = "Monthly limit reached — ask your clinic about Pro";
const EMPTY_STATE = /No patients yet/;

async function getInviteStatus(clinic: TestClinic, code: string) {
  const invites = await callApi<{ code: string; status: string }[]>("GET", "/invites", {
    token: clinic.admin.token,
  });
  return invites.find((invite) => invite.code === code)?.status;
}

function expireTokens(account: TestAccount) {
  return runSql(
    "UPDATE access_tokens SET expires_at = now() - interval '1 day' WHERE user_id = %s",
    [account.profile.userId],
  );
}

function isTokenAccepted(account: TestAccount) {
  return fetchProfile(account).then(
    () => true,
    (error) => !String(error).includes("answered 401"),
  );
}

async function signOut(page: Page) {
  await openSettings(page, "Sign out");
  await tapButton(page.getByRole("dialog"), "Sign out");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
}

test("acceptance 1: a valid invite creates an account and becomes used", async ({ page }) => {
  const clinic = await createClinic();
  const code = await createInvite(clinic);

  await submitInvite(page, ` ${clinic.id.toLowerCase()} `, code.toLowerCase());
  await expect(page.getByText(clinic.name)).toBeVisible();
  await getField(page, "Your name").fill("New clinician");
  await page.keyboard.press("Enter");
  await expect(getField(page, "Email")).toBeFocused();
  await submitCredentials(page, { email: createEmail(), password: "a long password" });

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  expect(await getInviteStatus(clinic, code)).toBe("used");
});

test("acceptance 2: an expired invite is refused and links no account", async ({ page }) => {
  const clinic = await createClinic();
  const code = await createInvite(clinic);
  await expireInvite(code);

  await submitInvite(page, clinic.id, code);

  await expect(page.getByText("Invite expired", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Join your clinic" })).toBeVisible();
  expect(await callApi("GET", "/members", { token: clinic.admin.token })).toMatchObject([
    { email: clinic.admin.email },
  ]);
});

test("acceptance 4: the preview limit disables Measure and offers no purchase", async ({
  page,
}) => {
  const { admin } = await createClinic();
  await setUsage(admin, { previews: 7 });
  await signIn(page, admin);
  const measureButton = page.getByRole("button", { name: "Measure", exact: true });
  const purchaseText = page.getByText(/upgrade|buy|purchase|subscri|price/i);

  await measureButton.click({ force: true });

  await expect(measureButton).toBeDisabled();
  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  await expect(purchaseText).toHaveCount(0);
  await openSettings(page);
  await expect(page.getByText("7 of 7 used")).toBeVisible();
  await expect(purchaseText).toHaveCount(0);
});

test("a change to Pro lifts the limit when Settings opens", async ({ page }) => {
  const clinic = await createClinic();
  await setUsage(clinic.admin, { previews: 7 });
  await signIn(page, clinic.admin);
  await setTier(clinic, "pro");

  await openSettings(page);

  await expect(page.getByRole("button", { name: "Measure", exact: true })).toBeEnabled();
  await expect(page.getByText(LIMIT_MESSAGE)).toHaveCount(0);
});

test("a mailed code resets the password and revokes other tokens", async ({ page }) => {
  const { admin } = await createClinic();
  const password = "a new long password";

  await tapButton(page, "Already have an account? Sign in");
  await getField(page, "Email").fill(admin.email.toUpperCase());
  await tapButton(page, "Forgot your password?");
  await tapButton(page, "Send code");
  const mail = await waitForMail(admin.email);
  await getField(page, "Reset code").fill(/Reset code: (\w+)/.exec(mail.text)![1]!);
  await getField(page, "New password").fill(password);
  await tapButton(page, "Change password");

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  expect(await isTokenAccepted(admin)).toBe(false);
  await signOut(page);
  await submitCredentials(page, { email: admin.email, password });
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test("a returning user starts offline with the cached patients and usage", async ({ page }) => {
  const { admin } = await createClinic();
  await setUsage(admin, { previews: 3, saves: 2 });
  await signIn(page, admin, [{ name: "Biscuit" }]);

  await setAirplaneMode(page, true);
  await restartApp(page);

  await expect(page.getByText("Biscuit")).toBeVisible();
  await expect(page.getByText("4 previews left · 3 saves left this month")).toBeVisible();
});

test("an expired token returns to sign-in with the local data intact", async ({ page }) => {
  const { admin } = await createClinic();
  await signIn(page, admin, [{ name: "Biscuit" }]);
  await expireTokens(admin);

  await restartApp(page);
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await submitCredentials(page, admin);

  await expect(page.getByText("Biscuit")).toBeVisible();
});

test("an offline sign-out revokes the token on reconnection, after a restart", async ({ page }) => {
  const { admin } = await createClinic();
  await signIn(page, admin);
  await setAirplaneMode(page, true);
  await signOut(page);
  await restartApp(page);
  await expect(page.getByRole("heading", { name: "Join your clinic" })).toBeVisible();
  expect(await isTokenAccepted(admin)).toBe(true);

  await setAirplaneMode(page, false);

  await expect.poll(() => isTokenAccepted(admin)).toBe(false);
  await expect
    .poll(() => page.evaluate(() => window.preview.services.tokenStore.getToken()))
    .toBeNull();
});

test("a removed member is signed out, and returns with a new invite", async ({
  page,
  openDevice,
}) => {
  const clinic = await createClinic();
  const member = await createMember(clinic);
  const memberPage = await openDevice();
  await signIn(memberPage, member, [{ name: "Biscuit" }]);
  await signIn(page, clinic.admin);

  await openSettings(page, "Members");
  await tapButton(page, "Remove from clinic");
  await tapButton(page, "Remove member");
  await expect(page.getByText(member.email)).toHaveCount(0);

  await restartApp(memberPage);
  await submitCredentials(memberPage, member);
  await expect(memberPage.getByText(/This account has no clinic/)).toBeVisible();

  await tapButton(memberPage, "Have an invite code? Join a clinic");
  await submitInvite(memberPage, clinic.id, await createInvite(clinic));
  await tapButton(memberPage, "Join with an existing account");
  await submitCredentials(memberPage, member);
  await expect(memberPage.getByText("Biscuit")).toBeVisible();
});

test("account deletion removes the account and its local files", async ({ page }) => {
  const member = await createMember(await createClinic());
  await signIn(page, member, [{ name: "Biscuit", studies: [{}] }]);
  expect(await listAppFiles(page)).not.toEqual([]);

  await openSettings(page, "Delete my account");
  await getField(page, "Your password").fill(member.password);
  await tapButton(page, "Delete account for good");

  await expect(page.getByText("Your account was deleted.")).toBeVisible();
  await expect.poll(() => listAppFiles(page)).toEqual([]);
  expect(await runSql("SELECT id FROM users WHERE email = %s", [member.email])).toEqual([]);
});
