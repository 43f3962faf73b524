import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import {
  createClinic,
  createMember,
  expect,
  getButton,
  getField,
  getHeading,
  getStack,
  listAppFiles,
  restartApp,
  runSql,
  setAirplaneMode,
  signIn,
  tapButton,
  test,
  type Page,
  type PatientOptions,
} from "./support";
import { openSettings } from "./support/account-screens";
import { importImage, openCapture, saveToPatient } from "./support/measuring";
import { exportReport } from "./support/reports";
import { openPatients, startSyncing, toggleSync } from "./support/sync";

const DELIVERY_LIMIT_MS = 60_000;

function getPatientRow(page: Page, name: string) {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

/** Signs in two members of one clinic. Only the first device has `patients`. */
async function signInColleagues(first: Page, second: Page, patients: PatientOptions[] = []) {
  const clinic = await createClinic({ tier: "pro" });
  await signIn(first, clinic.admin, patients);
  await signIn(second, await createMember(clinic));
}

async function signInWithSync(first: Page, second: Page, patients?: PatientOptions[]) {
  await signInColleagues(first, second, patients);
  await startSyncing(first);
  await startSyncing(second);
}

async function fillNewPatient(page: Page, name: string) {
  await getButton(page, "New patient").first().click();
  await getField(page, "Name").fill(name);
}

/** Ends on Patients after a restart. */
async function measurePatient(page: Page, name: string) {
  await openCapture(page);
  await importImage(page);
  await saveToPatient(page, name);
  await expect(getButton(page, "Measure new")).toBeVisible();
  await restartApp(page);
}

async function deletePatient(page: Page, name: string) {
  await getPatientRow(page, name).click();
  await tapButton(page, "Edit patient");
  await tapButton(page, "Delete patient");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Delete/ })
    .click();
  await expect(getHeading(page, "Patients")).toBeVisible();
}

/** Returns the base64 content of each file that the server derives for other devices. */
async function readDerivedFiles(page: Page) {
  const names = (await listAppFiles(page)).filter((name) => /overlay|thumbnail/.test(name)).sort();
  return page.evaluate(
    (each) => Promise.all(each.map(window.preview.services.files.readBase64)),
    names,
  );
}

/** Records every request and socket from the next restart on. */
async function recordTraffic(page: Page) {
  const traffic: { url: string; content: string }[] = [];
  page.on("websocket", (socket) => traffic.push({ url: socket.url(), content: "" }));
  page.on("request", (request) => {
    const content = [request.url(), JSON.stringify(request.headers()), request.postData()].join();
    traffic.push({ url: request.url(), content });
  });
  // Chromium does not report the body of a form with a file, so the page reports the parts.
  await page.exposeFunction("reportForm", (content: string) =>
    traffic.push({ url: "form", content }),
  );
  await page.addInitScript(`{
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        reportForm([...body].map(([name, value]) => name + "=" + (value.name ?? value)).join());
      }
      send.call(this, body);
    };
  }`);
  return traffic;
}

function countCloudFiles() {
  const directory = path.join(getStack().mediaDirectory, "images");
  const names = existsSync(directory) ? readdirSync(directory, { recursive: true }) : [];
  return names.filter((name) => String(name).endsWith(".jpg")).length;
}

test("acceptance 11: a patient added on one device appears on the other within a minute", async ({
  page,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  await signInWithSync(page, secondDevice);
  await fillNewPatient(page, "Biscuit");

  const startTime = performance.now();
  await tapButton(page, "Save");
  await getPatientRow(secondDevice, "Biscuit").waitFor({ timeout: DELIVERY_LIMIT_MS });

  const delayMs = Math.round(performance.now() - startTime);
  test.info().annotations.push({ type: "sync delay", description: `${delayMs} ms` });
  console.log(`Sync delay from Save to the other device's list: ${delayMs} ms`);
  expect(delayMs).toBeLessThan(DELIVERY_LIMIT_MS);
});

test("sync: polling delivers a patient when the WebSocket is blocked", async ({
  page,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  await secondDevice.routeWebSocket("**/sync/live", (socket) => socket.close());
  await signInColleagues(page, secondDevice, [{ name: "Biscuit" }]);
  await startSyncing(secondDevice);

  await startSyncing(page);

  await expect(getPatientRow(secondDevice, "Biscuit")).toBeVisible({ timeout: DELIVERY_LIMIT_MS });
});

test("sync: a second device shows a study's images and PDF, until a deletion removes them everywhere", async ({
  page,
  openDevice,
}) => {
  test.slow();
  const secondDevice = await openDevice();
  await signInColleagues(page, secondDevice, [{ name: "Biscuit" }]);
  await measurePatient(page, "Biscuit");
  const initialFileCount = countCloudFiles();

  await startSyncing(secondDevice);
  await startSyncing(page);

  await expect(getPatientRow(secondDevice, "Biscuit").locator("img")).toHaveCount(1);
  await expect.poll(() => listAppFiles(secondDevice)).toHaveLength(3);
  expect(await readDerivedFiles(secondDevice)).toEqual(await readDerivedFiles(page));
  expect(countCloudFiles()).toBe(initialFileCount + 3);
  await getPatientRow(secondDevice, "Biscuit").click();
  await tapButton(secondDevice, "Export PDF");
  expect((await exportReport(secondDevice)).imageCount).toBe(1);

  await deletePatient(page, "Biscuit");

  await expect.poll(() => listAppFiles(secondDevice)).toEqual([]);
  await expect.poll(countCloudFiles).toBe(initialFileCount);
});

test("sync: a change made offline survives a restart and is sent on reconnection", async ({
  page,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  await signInWithSync(page, secondDevice);
  await setAirplaneMode(page, true);
  await fillNewPatient(page, "Biscuit");
  await tapButton(page, "Save");
  await expect(getButton(page, "Measure new")).toBeVisible();

  await restartApp(page);
  await openSettings(page, "Sign out");
  await expect(page.getByText("1 change waiting to sync")).toBeVisible();
  await tapButton(page, "Cancel");
  await setAirplaneMode(page, false);

  await expect(getPatientRow(secondDevice, "Biscuit")).toBeVisible();
  await expect(page.getByText("Up to date")).toBeVisible();
});

test("sync: turning it off keeps local copies, and a later deletion still reaches the clinic", async ({
  page,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  await signInWithSync(page, secondDevice, [{ name: "Alfie" }, { name: "Biscuit" }]);
  await toggleSync(secondDevice, "off");
  await openPatients(secondDevice);

  await deletePatient(secondDevice, "Biscuit");

  await expect(getPatientRow(page, "Biscuit")).toHaveCount(0);
  await expect(getPatientRow(secondDevice, "Alfie")).toBeVisible();
});

test("sync: with sync off, no request carries a patient record", async ({ page }) => {
  const details = { name: "Quillfeather", recordNo: "RX-90417", breed: "Otterhound" };
  const note = "Zygomatic remark";
  const traffic = await recordTraffic(page);
  const clinic = await createClinic({ tier: "pro" });
  const [patientId] = await signIn(page, clinic.admin, [
    { ...details, studies: [{ source: "manual", note }] },
  ]);

  await measurePatient(page, details.name);
  await openSettings(page);
  await openPatients(page);
  await deletePatient(page, details.name);
  await fillNewPatient(page, details.name);
  await tapButton(page, "Save");
  await expect(getButton(page, "Measure new")).toBeVisible();

  const apiRoutes = traffic.flatMap(({ url }) => /\/api\/(\w+)/.exec(url)?.[1] ?? []);
  expect(new Set(apiRoutes)).toEqual(new Set(["me", "analysis"]));
  expect(traffic.filter(({ url }) => url === "form")).toHaveLength(1);
  const privateValues = [...Object.values(details), note, patientId!];
  expect(
    traffic.filter(({ content }) => privateValues.some((value) => content.includes(value))),
  ).toEqual([]);
  expect(await runSql("SELECT kind FROM synced_records WHERE clinic_id = %s", [clinic.id])).toEqual(
    [],
  );
});
