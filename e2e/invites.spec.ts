import {
  createClinic,
  createEmail,
  createInvite,
  expect,
  getField,
  readSharedText,
  signIn,
  tapButton,
  test,
  waitForMail,
} from "./support";
import { openSettings, submitInvite } from "./support/account-screens";

test("a generated invite is mailed and shared with the same code", async ({ page, openDevice }) => {
  const clinic = await createClinic();
  const email = createEmail();
  await signIn(page, clinic.admin);

  await openSettings(page, "Invite codes");
  await tapButton(page, "New invite");
  await page.getByRole("radio", { name: "Administrator" }).click();
  await getField(page, "Send to email").fill(email);
  await tapButton(page, "Generate code");
  await tapButton(page, "Done");
  await tapButton(page, "Share");

  const sharedText = await readSharedText(page);
  const code = /Invite code: (\w+)/.exec(sharedText)![1]!;
  expect(sharedText).toContain(clinic.id);
  expect((await waitForMail(email)).text).toContain(code);
  const newPage = await openDevice();
  await submitInvite(newPage, clinic.id, code);
  await expect(newPage.getByText("You are invited to join as an administrator.")).toBeVisible();
});

test("a revoked invite is refused", async ({ page, openDevice }) => {
  const clinic = await createClinic();
  const code = await createInvite(clinic);
  await signIn(page, clinic.admin);
  const card = page.getByRole("group", { name: `Invite ${code}` });

  await openSettings(page, "Invite codes");
  await tapButton(card, "Revoke");
  await tapButton(page, "Revoke code");

  await expect(card.getByText("Revoked")).toBeVisible();
  const newPage = await openDevice();
  await submitInvite(newPage, clinic.id, code);
  await expect(newPage.getByText("Invite revoked")).toBeVisible();
});
