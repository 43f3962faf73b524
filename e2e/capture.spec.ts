import {
  confirmCrop,
  createClinic,
  expect,
  fetchProfile,
  getButton,
  getCropScreen,
  getHeading,
  LARGE_HEART_SAMPLE,
  listAppFiles,
  pickDate,
  pickImage,
  requireRadiographDirectory,
  restartApp,
  runSql,
  setAirplaneMode,
  setPermission,
  setUsage,
  signIn,
  SMALL_HEART_SAMPLE,
  test,
  updateDevice,
  type Page,
  type TestAccount,
} from "./support";
import { findLabelledTestImage } from "./support/labelled-image";
import {
  createBlankImage,
  importImage,
  openCapture,
  readScores,
  saveToPatient,
  STATUS_URL,
  throttleUpload,
  UPLOAD_URL,
} from "./support/measuring";

const MAX_LABEL_DIFFERENCE = 0.5;

/** Signs a free user in, with the patient Biscuit, and opens Capture. */
async function startCapture(page: Page, usage?: { previews: number }) {
  const { admin } = await createClinic({ tier: "free" });
  if (usage) {
    await setUsage(admin, usage);
  }
  await signIn(page, admin, [{ name: "Biscuit" }]);
  await openCapture(page);
  return admin;
}

async function fetchUsage(account: TestAccount) {
  const { previews, saves } = (await fetchProfile(account)).usage;
  return { previews, saves };
}

function listJobs({ profile }: TestAccount) {
  return runSql<{ state: string; error: string | null }>(
    "SELECT state, error FROM analysis_jobs WHERE user_id = %s",
    [profile.userId],
  );
}

test("acceptance 3: an imported radiograph is measured, saved and counted", async ({ page }) => {
  const account = await startCapture(page);

  await importImage(page);
  const { vhs, vlas } = await readScores(page);
  await expect(page.getByText(/not a diagnosis/)).toBeVisible();
  await saveToPatient(page, "Biscuit");

  await expect(getHeading(page, "Patient")).toBeVisible();
  const studyName = new RegExp(`^\\d.*VHS ${vhs.toFixed(1)}.*VLAS ${vlas.toFixed(1)}`);
  await expect(page.getByRole("button", { name: studyName })).toHaveCount(1);
  await getButton(page, "Back").click();
  await expect(page.getByText("6 previews left · 4 saves left")).toBeVisible();
  expect(await fetchUsage(account)).toEqual({ previews: 1, saves: 1 });
  // The server's copy is deleted once the app has confirmed the result.
  await expect.poll(() => listJobs(account)).toMatchObject([{ error: "result_expired" }]);
});

test("acceptance 5: offline, a photo is kept for retry and uses no preview", async ({ page }) => {
  const account = await startCapture(page);
  await setAirplaneMode(page, true);

  await getButton(page, "Take photo").click();
  await confirmCrop(page);

  await expect(getHeading(page, "Measurement needs an internet connection")).toBeVisible();
  expect(await fetchUsage(account)).toEqual({ previews: 0, saves: 0 });
  await restartApp(page);
  await expect(page.getByText("7 previews left")).toBeVisible();
  await setAirplaneMode(page, false);
  await page.getByRole("button", { name: /^Resume: Image not measured yet/ }).click();
  await expect(getHeading(page, "Result")).toBeVisible();
});

test("a square photo with the radiograph's edges in view has no warning", async ({ page }) => {
  await startCapture(page);

  await getButton(page, "Take photo").click();
  await confirmCrop(page);

  await expect(page.getByText(/^Confidence: (High|Medium)/)).toBeVisible();
});

test("a real test radiograph scores within 0.5 of its label", async ({ page }) => {
  const label = findLabelledTestImage(requireRadiographDirectory());
  await startCapture(page);

  await importImage(page, label.file);

  const { vhs, vlas } = await readScores(page);
  const description = `${label.file}: VHS ${vhs} (${label.vhs}), VLAS ${vlas} (${label.vlas})`;
  expect(Math.abs(vhs - label.vhs), description).toBeLessThanOrEqual(MAX_LABEL_DIFFERENCE);
  expect(Math.abs(vlas - label.vlas), description).toBeLessThanOrEqual(MAX_LABEL_DIFFERENCE);
});

test("a photo taken for a patient is saved with an earlier date and a note", async ({ page }) => {
  await signIn(page, (await createClinic()).admin, [{ name: "Biscuit" }]);
  await page.getByText("Biscuit").click();
  await openCapture(page, "Measure new");

  await getButton(page, "Take photo").click();
  await confirmCrop(page);
  await getButton(page, "Save to patient").click();
  await page.getByRole("button", { name: /^Study date/ }).click();
  await pickDate(page, "2024-05-01");
  await page.getByLabel("Note").fill("Murmur 3/6");
  await getButton(page, "Save").dblclick();

  await page.getByRole("button", { name: /^1 May 2024.*VHS/ }).click();
  await expect(page.getByText("Murmur 3/6").filter({ visible: true })).toBeVisible();
});

test("an image rotated in the cropper gives the same scores", async ({ page }) => {
  await startCapture(page);
  await importImage(page);
  const expected = await readScores(page);
  await getButton(page, "Back").click();
  await openCapture(page);

  await pickImage(getButton(page, "Import"), SMALL_HEART_SAMPLE);
  await getCropScreen(page).getByRole("button", { name: "Rotate" }).click();
  await confirmCrop(page);

  const { vhs, vlas } = await readScores(page);
  expect(Math.abs(vhs - expected.vhs)).toBeLessThan(0.25);
  expect(Math.abs(vlas - expected.vlas)).toBeLessThan(0.25);
});

test("the seventh result survives a restart and can be saved", async ({ page }) => {
  const account = await startCapture(page, { previews: 6 });
  await importImage(page, LARGE_HEART_SAMPLE);
  const scores = await readScores(page);

  await restartApp(page);
  await expect(getButton(page, "Measure")).toBeDisabled();
  await page.getByRole("button", { name: /^Resume: Result not saved yet/ }).click();

  expect(await readScores(page)).toEqual(scores);
  await saveToPatient(page, "Biscuit");
  await expect(getHeading(page, "Patient")).toBeVisible();
  expect(await fetchUsage(account)).toEqual({ previews: 7, saves: 1 });
});

test("a restart during the analysis uses one preview", async ({ page }) => {
  const account = await startCapture(page, { previews: 6 });
  await page.route(STATUS_URL, () => undefined);
  await importImage(page);
  await expect.poll(() => fetchUsage(account)).toMatchObject({ previews: 7 });

  await restartApp(page);
  await page.unroute(STATUS_URL);
  await page.getByRole("button", { name: /^Resume/ }).click();

  await expect(getHeading(page, "Result")).toBeVisible();
  expect(await fetchUsage(account)).toMatchObject({ previews: 7 });
});

test("a slow upload shows progress, times out, and succeeds on retry", async ({ page }) => {
  const account = await startCapture(page);
  await throttleUpload(page, 3_000);

  await importImage(page);

  await expect(page.getByRole("progressbar", { name: "Upload progress" })).toHaveAttribute(
    "aria-valuenow",
    /^[1-9]\d?$/,
  );
  await expect(getHeading(page, "This is taking too long")).toBeVisible({ timeout: 60_000 });
  expect(await fetchUsage(account)).toMatchObject({ previews: 0 });
  await throttleUpload(page, -1);
  await getButton(page, "Try again").click();
  await expect(getHeading(page, "Result")).toBeVisible();
});

test("a dropped upload uses no preview", async ({ page }) => {
  const account = await startCapture(page);
  await page.route(UPLOAD_URL, (route) => route.abort("connectionreset"), { times: 1 });

  await importImage(page);

  await expect(getHeading(page, "Could not reach the server")).toBeVisible();
  expect(await fetchUsage(account)).toMatchObject({ previews: 0 });
  await getButton(page, "Try again").click();
  await expect(getHeading(page, "Result")).toBeVisible();
});

test("a save whose response is lost counts once after its retry", async ({ page }) => {
  const account = await startCapture(page);
  await page.route(
    "**/api/analysis/*/save",
    (route) => route.fetch().then(() => route.abort("connectionreset")),
    { times: 1 },
  );
  await importImage(page);
  await saveToPatient(page, "Biscuit");
  await expect(page.getByText(/The result stays on this phone/)).toBeVisible();

  await getButton(page, "Save").click();

  await expect(getHeading(page, "Patient")).toBeVisible();
  expect(await fetchUsage(account)).toEqual({ previews: 1, saves: 1 });
});

test("a disk that fills during the analysis loses no result", async ({ page }) => {
  const account = await startCapture(page);
  await page.route(
    STATUS_URL,
    (route) => updateDevice(page, { isStorageFull: true }).then(() => route.fallback()),
    { times: 1 },
  );
  await importImage(page);
  await expect(getHeading(page, "This phone is out of storage")).toBeVisible();

  await updateDevice(page, { isStorageFull: false });
  await getButton(page, "Try again").click();

  await expect(getHeading(page, "Result")).toBeVisible();
  expect(await fetchUsage(account)).toMatchObject({ previews: 1 });
});

test("the server's limit stops an analysis that the cached quota allowed", async ({ page }) => {
  const account = await startCapture(page);
  await setUsage(account, { previews: 7 });

  await importImage(page);

  await expect(getHeading(page, "Monthly limit reached — ask your clinic about Pro")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Measure")).toBeDisabled();
});

test("a blank image asks for a retake, and its discard leaves no files", async ({ page }) => {
  await startCapture(page);

  await importImage(page, await createBlankImage(page, 4000, 1600));

  await expect(getHeading(page, "Could not measure — retake")).toBeVisible();
  await getButton(page, "Discard").click();
  await getButton(page, "Discard image").click();
  await expect(page.getByText("6 previews left")).toBeVisible();
  expect(await listAppFiles(page)).toEqual([]);
});

test("an image under 1024 px is refused before the upload", async ({ page }) => {
  const account = await startCapture(page);

  await pickImage(getButton(page, "Import"), await createBlankImage(page, 1400, 1023));

  await expect(page.getByText("This image is too small")).toBeVisible();
  expect(await listJobs(account)).toEqual([]);
});

test("a blocked camera works after it is allowed in the system settings", async ({ page }) => {
  await setPermission(page, "camera", "blocked");
  await startCapture(page);
  await expect(getHeading(page, "Camera access is off")).toBeVisible();

  await getButton(page, "Open settings").click();
  await page.getByRole("checkbox", { name: "Camera" }).check();
  await getButton(page, "Back to Vertecor").click();

  await expect(getButton(page, "Take photo")).toBeEnabled();
});
