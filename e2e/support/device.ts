import type { Locator, Page } from "@playwright/test";
import type { DeviceState } from "../../dev/stand-ins/device-state";
import type { PermissionName, PermissionStatus } from "../../src/core/services/device";
import { getDevToolsSession } from "./devtools-session";

function getDialog(page: Page, name: string): Locator {
  return page.getByRole("dialog", { name, exact: true });
}

export async function waitForPreview(page: Page): Promise<void> {
  await page.waitForFunction(() => "preview" in window);
}

/** Quits and reopens the app. Stored data stays, and it works in airplane mode. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForPreview(page);
}

export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  await page.context().setOffline(isEnabled);
  // With `setOffline` alone, `navigator.onLine` is true again after a reload.
  const session = await getDevToolsSession(page);
  await session.send("Network.enable");
  await session.send("Network.overrideNetworkState", {
    offline: isEnabled,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
  await page.waitForFunction((isOffline) => navigator.onLine !== isOffline, isEnabled);
}

export async function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  await page.evaluate((state) => window.preview.updateDeviceState(state), changes);
}

/** Changes a permission in the system settings and returns to the app. */
export async function setPermission(
  page: Page,
  name: PermissionName,
  status: PermissionStatus,
): Promise<void> {
  await page.evaluate((change) => window.preview.setPermission(change.name, change.status), {
    name,
    status,
  });
}

/** Taps `button`, which opens the photo library, and picks `file`. */
export async function pickImage(button: Locator, file: string): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(file);
}

export function getCropScreen(page: Page): Locator {
  return getDialog(page, "Crop and rotate");
}

export async function confirmCrop(page: Page): Promise<void> {
  await getCropScreen(page).getByRole("button", { name: "Use image" }).click();
  await getCropScreen(page).waitFor({ state: "detached" });
}

/** Chooses `date` (`YYYY-MM-DD`) in the open date picker. */
export async function pickDate(page: Page, date: string): Promise<void> {
  const input = page.getByLabel("Selected date");
  await input.fill(date);
  await page.locator("dialog", { has: input }).getByRole("button", { name: "Done" }).click();
}

/** Returns the images in the photo gallery, oldest first. */
export async function readGallery(page: Page): Promise<Buffer[]> {
  const images = await page.evaluate(() => window.preview.listGalleryImages());
  return images.map((base64) => Buffer.from(base64, "base64"));
}

export function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => window.preview.getDeviceState().clipboardText);
}

/** Returns the names of the files in the app's private directory. */
export function listAppFiles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.preview.services.files.listFiles());
}

/** Waits for the share sheet, passes it to `read`, and dismisses it. */
export async function readShareSheet<Content>(
  page: Page,
  read: (sheet: Locator) => Promise<Content>,
): Promise<Content> {
  const sheet = getDialog(page, "Share sheet");
  const content = await read(sheet);
  await sheet.getByRole("button", { name: "Done" }).click();
  return content;
}

export function readSharedText(page: Page): Promise<string> {
  return readShareSheet(page, (sheet) => sheet.getByRole("paragraph").innerText());
}
