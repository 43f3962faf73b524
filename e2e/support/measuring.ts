import { expect, test, type Page } from "@playwright/test";
import { writeFileSync } from "node:fs";
import { confirmCrop, pickImage } from "./device";
import { getDevToolsSession } from "./devtools-session";
import { SMALL_HEART_SAMPLE } from "./images";
import { getButton } from "./locators";

export const UPLOAD_URL = "**/api/analysis";
export const STATUS_URL = /\/api\/analysis\/[^/]+\?wait=/;

/** Taps `buttonName`, and continues past the tips if they appear. */
export async function openCapture(page: Page, buttonName = "Measure"): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(getButton(page, "Continue").or(getButton(page, "Import"))).toBeVisible();
  if (await getButton(page, "Continue").isVisible()) {
    await getButton(page, "Continue").click();
  }
}

/** Imports `file` on the Capture screen and accepts the whole image in the cropper. */
export async function importImage(page: Page, file = SMALL_HEART_SAMPLE): Promise<void> {
  await pickImage(getButton(page, "Import"), file);
  await confirmCrop(page);
}

/** Waits for a result and returns the scores that it shows. */
export async function readScores(page: Page): Promise<{ vhs: number; vlas: number }> {
  const readScore = async (kind: string) =>
    Number(await page.getByTestId(`${kind}-score`).innerText());
  return { vhs: await readScore("vhs"), vlas: await readScore("vlas") };
}

/** Saves the shown result, which has no preselected patient, to `patientName`. */
export async function saveToPatient(page: Page, patientName: string): Promise<void> {
  await getButton(page, "Save to patient").click();
  await page.getByRole("dialog").getByText(patientName, { exact: true }).click();
  await getButton(page, "Save").click();
}

/** Limits the upload to `bytesPerSecond`. -1 removes the limit. */
export async function throttleUpload(page: Page, bytesPerSecond: number): Promise<void> {
  const session = await getDevToolsSession(page);
  await session.send("Network.enable");
  await session.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

/** Writes a uniform grey image to the test's output directory and returns its path. */
export async function createBlankImage(page: Page, width: number, height: number): Promise<string> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d")!;
      context.fillStyle = "gray";
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const path = test.info().outputPath(`blank-${width}x${height}.jpg`);
  writeFileSync(path, dataUrl.split(",")[1]!, "base64");
  return path;
}
