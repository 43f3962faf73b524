import { getAccountKey } from "../../src/account/account";
import { getDatabaseName } from "../../src/core/database/record-store";
import {
  callApi,
  captureScreen,
  createClinic,
  createInvite,
  createMember,
  expireInvite,
  getField,
  restartApp,
  setAirplaneMode,
  setUsage,
  signIn,
  tapButton,
  test,
  type Page,
} from "../support";
import { openSettings, submitCredentials, submitInvite } from "../support/account-screens";

const LONG_CLINIC_NAME = "Example Small Animal Cardiology and Emergency Referral Hospital";
const LONG_MEMBER_NAME = "Senior clinician for cardiology and diagnostic imaging referrals";

/** Waits for `text`, scrolls to it and saves the screen. */
async function captureText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test("join and sign-in", async ({ page }) => {
  const clinic = await createClinic({ name: LONG_CLINIC_NAME });
  const expiredCode = await createInvite(clinic);
  await expireInvite(expiredCode);

  await captureText(page, "Join your clinic", "join");
  await submitInvite(page, clinic.id, expiredCode);
  await captureText(page, "Invite expired", "join-expired");
  await setAirplaneMode(page, true);
  await tapButton(page, "Continue");
  await captureText(page, "Connect to the internet to join", "join-offline");
  await setAirplaneMode(page, false);
  await submitInvite(page, clinic.id, await createInvite(clinic));
  await captureText(page, LONG_CLINIC_NAME, "create-account");
  await tapButton(page, "Create account");
  await captureText(page, "Enter your name.", "create-account-invalid");
  await tapButton(page, "Join with an existing account");
  await submitCredentials(page, { email: clinic.admin.email, password: "incorrect" });
  await captureText(page, /is incorrect/, "sign-in-invite");
  await tapButton(page, "Forgot your password?");
  await captureText(page, "Get a code by email", "forgot-password");
  await tapButton(page, "Send code");
  await captureText(page, "Check your email", "reset-password");

  await signIn(page, clinic.admin);
  await callApi("POST", "/auth/logout", { token: clinic.admin.token });
  await restartApp(page);
  await captureText(page, "Your session has ended", "sign-in-expired");
});

test("settings", async ({ page }) => {
  const { admin } = await createClinic();
  await setUsage(admin, { previews: 3, saves: 2 });
  await signIn(page, admin);

  await openSettings(page);
  await captureText(page, admin.email, "settings");
  await captureText(page, /^Vertecor \d/, "settings-end");
  await tapButton(page, "Sign out");
  await captureText(page, "Sign out?", "sign-out");
  await tapButton(page, "Cancel");
  await tapButton(page, "Delete my account");
  await captureText(page, "Deleted for good", "delete-account");
  await tapButton(page, "Back");
  await tapButton(page, "About the model");
  await captureText(page, "What it measures", "about-model");
  await captureText(page, /^Its accuracy on your own/, "about-model-accuracy");
  await captureText(page, /COVID-19/, "about-model-end");
  await tapButton(page, "Back");
  await tapButton(page, "Report a problem");
  await captureText(page, "What happened?", "report-problem");
});

test("settings at the limit, with long names", async ({ page }) => {
  const clinic = await createClinic({ name: LONG_CLINIC_NAME });
  const member = await createMember(clinic, { displayName: LONG_MEMBER_NAME });
  await setUsage(member, { previews: 7, saves: 4 });
  await signIn(page, member);

  await captureText(page, /Monthly limit reached/, "quota-limit");
  await openSettings(page);
  await captureText(page, member.email, "settings-limit");
});

test("invites and members", async ({ page }) => {
  const clinic = await createClinic();
  await setUsage(await createMember(clinic, { displayName: LONG_MEMBER_NAME }), {
    previews: 5,
    saves: 3,
  });
  await expireInvite(await createInvite(clinic));
  await createInvite(clinic, "admin");
  await signIn(page, clinic.admin);

  await setAirplaneMode(page, true);
  await openSettings(page, "Invite codes");
  await captureText(page, "Could not load invite codes", "invites-offline");
  await setAirplaneMode(page, false);
  await tapButton(page, "Try again");
  await captureText(page, "Active", "invites");
  await tapButton(page, "Revoke");
  await captureText(page, /Nobody will be able/, "invite-revoke");
  await tapButton(page, "Revoke code");
  await tapButton(page, "New invite");
  await captureText(page, "Send to email", "invite-new");
  await getField(page, "Send to email").fill(
    "senior.clinician.cardiology@referral-hospital.example.com",
  );
  await tapButton(page, "Generate code");
  await captureText(page, "Invite ready", "invite-ready");
  await tapButton(page, "Done");
  await tapButton(page, "Back");
  await tapButton(page, "Members");
  await captureText(page, /2 members used/, "members");
  await tapButton(page, "Remove from clinic");
  await captureText(page, /need a new invite/, "member-remove");
});

test("result report", async ({ page }) => {
  const { admin } = await createClinic({ tier: "pro" });
  await signIn(page, admin, [{ name: "Biscuit", studies: [{ studyDate: "2025-03-07" }] }]);

  await openSettings(page);
  await captureText(page, admin.email, "settings-pro");
  await page.getByRole("tab", { name: "Patients" }).click();
  await tapButton(page, /^Biscuit/);
  await tapButton(page, /^7 Mar 2025/);
  await tapButton(page, "This looks wrong");
  await captureText(page, "Include the radiograph", "report-result");
});

test("error boundary", async ({ page }) => {
  const { admin } = await createClinic();
  await signIn(page, admin);
  // The app refuses to open a database from a newer version.
  await page.evaluate(
    async (name) => {
      const database = await window.preview.services.openDatabase(name);
      await database.executeBatch([{ sql: "PRAGMA user_version = 999" }]);
    },
    getDatabaseName(getAccountKey(admin.profile)),
  );

  await restartApp(page);

  await captureText(page, "Something went wrong", "crash");
});
