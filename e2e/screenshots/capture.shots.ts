import {
  captureScreen,
  createClinic,
  expect,
  getButton,
  getHeading,
  LARGE_HEART_SAMPLE,
  pickImage,
  setAirplaneMode,
  setPermission,
  setUsage,
  signIn,
  test,
  updateDevice,
  type Page,
} from "../support";
import {
  createBlankImage,
  importImage,
  openCapture,
  STATUS_URL,
  UPLOAD_URL,
} from "../support/measuring";

const LONG_NAME = "Sir Reginald Fluffington of Little Snoring-on-the-Wold III";
const LARGE_TEXT = { largeText: true };

async function signInWithPatients(page: Page) {
  const { admin } = await createClinic();
  await signIn(page, admin, [
    { name: "Biscuit", breed: "Beagle", recordNo: "A-1042", studies: [{}] },
    { name: LONG_NAME, breed: "Cavalier King Charles Spaniel" },
  ]);
  return admin;
}

async function captureState(page: Page, heading: string, name: string, options = {}) {
  await expect(getHeading(page, heading)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, name, options);
}

test("tips and camera", async ({ page }) => {
  await signInWithPatients(page);
  await page.getByText(LONG_NAME).click();
  await getButton(page, "Measure new").click();
  await captureState(page, "Capture tips", "capture-tips", LARGE_TEXT);
  await getButton(page, "Continue").click();
  await captureState(page, "Capture", "capture-camera", LARGE_TEXT);

  await pickImage(getButton(page, "Import"), await createBlankImage(page, 800, 600));
  await page.getByText("This image is too small").waitFor();
  await captureScreen(page, "capture-too-small");
  await updateDevice(page, { isStorageFull: true });
  await importImage(page);
  await getButton(page, "Crop again").waitFor();
  await captureScreen(page, "capture-storage-full", LARGE_TEXT);
});

test("camera access", async ({ page }) => {
  await updateDevice(page, { promptAnswer: "denied", hasCamera: false });
  await signInWithPatients(page);
  await openCapture(page);
  await captureState(page, "Camera access is off", "capture-denied", LARGE_TEXT);
  await setPermission(page, "camera", "blocked");
  await captureScreen(page, "capture-blocked");
  await setPermission(page, "camera", "granted");
  await captureState(page, "The camera is not available", "capture-unavailable");
});

test("analyzing", async ({ page }) => {
  const account = await signInWithPatients(page);
  await openCapture(page);
  await setAirplaneMode(page, true);
  await importImage(page);
  await captureState(
    page,
    "Measurement needs an internet connection",
    "analyzing-offline",
    LARGE_TEXT,
  );
  await setAirplaneMode(page, false);
  await captureState(page, "Not measured yet", "analyzing-idle");

  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });
  await getButton(page, "Measure now").click();
  await captureState(page, "Could not reach the server", "analyzing-dropped");
  await page.route(UPLOAD_URL, (route) => route.fulfill({ status: 502 }), { times: 1 });
  await getButton(page, "Try again").click();
  await captureState(page, "The server had a problem", "analyzing-server-failure");
  await setUsage(account, { previews: 7 });
  await getButton(page, "Try again").click();
  await captureState(page, "Monthly limit reached — ask your clinic about Pro", "analyzing-limit");

  await setUsage(account, { previews: 0 });
  await page.route(STATUS_URL, () => undefined, { times: 1 });
  await getButton(page, "Try again").click();
  await page.getByLabel("Measuring VHS and VLAS: in progress").waitFor();
  await captureScreen(page, "analyzing-running", LARGE_TEXT);
  await captureState(page, "This is taking too long", "analyzing-timeout");
  await updateDevice(page, { isStorageFull: true });
  await getButton(page, "Try again").click();
  await captureState(page, "This phone is out of storage", "analyzing-storage-full");
});

test("retake and unsaved radiographs", async ({ page }) => {
  await signInWithPatients(page);
  await openCapture(page);
  await importImage(page, await createBlankImage(page, 5000, 1100));
  await captureState(page, "This image can’t be used", "analyzing-refused");
  await getButton(page, "Retake").click();
  await importImage(page, await createBlankImage(page, 1600, 1200));
  await captureState(page, "Could not measure — retake", "analyzing-retake");
  await getButton(page, "Back").click();

  await page.getByText(LONG_NAME).click();
  await openCapture(page, "Measure new");
  await importImage(page);
  await getHeading(page, "Result").waitFor();
  await getButton(page, "Back").click();
  await captureState(page, "Patient", "unsaved-on-patient");
  await getButton(page, "Back").click();
  await captureState(page, "Patients", "unsaved-on-patients", LARGE_TEXT);
  await page.getByRole("button", { name: /^Review/ }).click();
  await captureState(page, "Unsaved radiographs", "unsaved-list");
});

test("result and save", async ({ page }) => {
  await signInWithPatients(page);
  await page.getByText("Biscuit").click();
  await openCapture(page, "Measure new");
  await importImage(page, LARGE_HEART_SAMPLE);
  await captureState(page, "Result", "result-preview", LARGE_TEXT);
  await getButton(page, "Discard").click();
  await captureState(page, "Discard this result?", "result-discard");
  await getButton(page, "Keep").click();

  await getButton(page, "Save to patient").click();
  await captureState(page, "Save result", "result-save");
  await getButton(page, "Patient: Biscuit").click();
  await page.getByRole("dialog").getByText(LONG_NAME).click();
  await setAirplaneMode(page, true);
  await getButton(page, "Save").click();
  await page.getByText(/The result stays on this phone/).waitFor();
  await captureScreen(page, "result-save-offline", LARGE_TEXT);
});
