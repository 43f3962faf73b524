import {
  createClinic,
  expect,
  getField,
  runOperatorCommand,
  runSql,
  signIn,
  tapButton,
  test,
} from "./support";
import { openSettings } from "./support/account-screens";

test("the operator CLI lists a problem report", async ({ page }) => {
  const { admin } = await createClinic();
  await signIn(page, admin);

  await openSettings(page, "Report a problem");
  await getField(page, "What happened?").fill("The list is slow");
  await tapButton(page, "Send report");

  await expect(page.getByText("Report sent. Thank you.")).toBeVisible();
  expect(await runOperatorCommand("bug-reports")).toContain("The list is slow");
});

test("This looks wrong sends the result and the ticked radiograph", async ({ page }) => {
  const { admin } = await createClinic();
  await signIn(page, admin, [
    { name: "Biscuit", studies: [{ vhs: 10.4, studyDate: "2025-03-07" }] },
  ]);
  await tapButton(page, /^Biscuit/);
  await tapButton(page, /^7 Mar 2025/);

  await tapButton(page, "This looks wrong");
  await getField(page, "What looks wrong?").fill("The apex is too low");
  await page.getByRole("checkbox", { name: "Include the radiograph" }).click();
  await tapButton(page, "Send report");

  await expect(page.getByText("Report sent. Thank you.")).toBeVisible();
  const reports = await runSql("SELECT context, image_name FROM bug_reports WHERE user_id = %s", [
    admin.profile.userId,
  ]);
  expect(reports).toEqual([
    { context: expect.stringContaining('"vhs":10.4'), image_name: expect.any(String) },
  ]);
});
