import {
  callApi,
  captureScreen,
  createClinic,
  getHeading,
  restartApp,
  setAirplaneMode,
  setTier,
  signIn,
  tapButton,
  test,
  type Page,
  type PatientOptions,
} from "../support";
import { startSyncing } from "../support/sync";

const BISCUIT: PatientOptions = {
  name: "Biscuit",
  studies: [{ source: "manual", studyDate: "2025-03-07" }],
};

/** Restarts the app with a database whose patient search never settles, or rejects. */
async function restartWithSearchFault(page: Page, fault: "pending" | "rejected") {
  await page.addInitScript((fault) => {
    Object.defineProperty(window, "preview", {
      configurable: true,
      set(preview: Window["preview"]) {
        Object.defineProperty(window, "preview", { value: preview });
        const { openDatabase } = preview.services;
        const searchPatients = () =>
          new Promise<never>((_resolve, reject) => {
            if (fault === "rejected") {
              reject(new Error("disk I/O error"));
            }
          });
        preview.services.openDatabase = async (name) => {
          const database = await openDatabase(name);
          return {
            ...database,
            queryRows: (sql, parameters) =>
              sql.includes("OFFSET") ? searchPatients() : database.queryRows(sql, parameters),
          };
        };
      },
    });
  }, fault);
  await restartApp(page);
}

test("patients while loading and after a load error", async ({ page }) => {
  await signIn(page, (await createClinic()).admin);

  await restartWithSearchFault(page, "pending");
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(page, "patients-loading");

  await restartWithSearchFault(page, "rejected");
  await getHeading(page, "Could not load patients").waitFor();
  await captureScreen(page, "patients-error", { largeText: true });
});

test("a study and its patient deleted on another device", async ({ page }) => {
  const { admin } = await createClinic({ tier: "pro" });
  const [id] = await signIn(page, admin, [BISCUIT]);
  await startSyncing(page);
  await tapButton(page, /^Biscuit/);
  await tapButton(page, /^7 Mar 2025/);

  const deletedAt = new Date().toISOString();
  const deletions = [{ kind: "patient", id, deletedAt, expectedPatientId: null }];
  const body = { patients: [], measurements: [], deletions };
  await callApi("POST", "/sync", { token: admin.token, body });

  await getHeading(page, "Study deleted").waitFor();
  await captureScreen(page, "study-deleted");
  await tapButton(page, "Go back");
  await getHeading(page, "This patient was deleted").waitFor();
  await captureScreen(page, "patient-deleted", { largeText: true });
});

for (const [buttonName, featureName, screenshotName] of [
  ["Add manual entry", "Manual entry", "manual-entry-locked"],
  ["Export PDF", "PDF export", "export-locked"],
]) {
  test(`${featureName} after the clinic leaves Pro`, async ({ page }) => {
    const clinic = await createClinic({ tier: "pro" });
    await signIn(page, clinic.admin, [BISCUIT]);
    await tapButton(page, /^Biscuit/);
    await tapButton(page, buttonName);

    await setTier(clinic, "free");
    // Reconnecting reloads the tier.
    await setAirplaneMode(page, true);
    await setAirplaneMode(page, false);

    await getHeading(page, `${featureName} is part of Pro`).waitFor();
    await captureScreen(page, screenshotName);
  });
}
