import { buildRecordSet } from "../../src/features/sync/domain/wire-records";
import { buildDeletionOf } from "../../test/sync/contract-client";
import {
  captureScreen,
  createClinic,
  expect,
  setAirplaneMode,
  signIn,
  tapButton,
  test,
  type Page,
} from "../support";
import { openSettings } from "../support/account-screens";
import { createJsonClient, openPatients, toggleSync } from "../support/sync";

const CLINIC_NAME = "Riverside Small Animal Cardiology and Referral Centre";
const LONG_NAME = "Sir Barkington Fluffernutter of the Northern Marshes III";

async function captureSection(
  page: Page,
  name: string,
  expectedText: string | RegExp,
  largeText = false,
) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await page
    .getByRole("heading", { name: "Cloud sync" })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name, { largeText });
}

test("sync settings", async ({ page }) => {
  const clinic = await createClinic({ tier: "pro", name: CLINIC_NAME });
  await signIn(
    page,
    clinic.admin,
    Array.from({ length: 230 }, (_, index) => ({ name: `Dog ${index}` })),
  );
  await openSettings(page);
  await captureSection(page, "sync-off", /Your records stay on this phone/);
  await page.getByRole("switch", { name: "Cloud sync" }).click();
  await captureScreen(page, "sync-turn-on", { largeText: true });

  let pushCount = 0;
  let failPush = () => {};
  const pushFailure = new Promise<void>((resolve) => (failPush = resolve));
  await page.route("**/api/sync", (route) =>
    pushCount++ === 0 ? route.continue() : pushFailure.then(() => route.abort()),
  );
  await tapButton(page, "Turn on sync");
  await captureSection(page, "sync-progress", "200 of 230");
  failPush();
  await captureSection(page, "sync-failed", "Sync did not finish");

  await setAirplaneMode(page, true);
  await captureSection(page, "sync-offline", "30 changes waiting", true);
  await page.getByRole("switch", { name: "Cloud sync" }).click();
  await captureScreen(page, "sync-turn-off");
  await tapButton(page, "Cancel");

  await page.unrouteAll();
  await setAirplaneMode(page, false);
  await captureSection(page, "sync-up-to-date", "Up to date");
});

test("sync problems", async ({ page }) => {
  const clinic = await createClinic({ tier: "pro" });
  // The server refuses a seeded automatic study, because no save was counted for it.
  const [, deletedPatientId] = await signIn(page, clinic.admin, [
    { name: LONG_NAME, studies: [{}] },
    { name: "Biscuit", studies: [{ source: "manual", vhs: 10.4 }] },
  ]);
  const deletions = [buildDeletionOf("patient", { id: deletedPatientId! })];
  await createJsonClient(clinic.admin).routes.POST("/sync", {
    body: buildRecordSet({ deletions }),
  });

  await toggleSync(page, "on");
  await captureSection(page, "sync-attention", "1 change waiting");
  await openPatients(page);
  await captureScreen(page, "sync-banner", { largeText: true });
  await tapButton(page, "Review");
  await captureScreen(page, "sync-problems", { largeText: true });
});
