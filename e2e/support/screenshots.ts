import type { Page } from "@playwright/test";
import { resolvePath } from "../../dev/stack/paths";
import { setPhoneSize, SMALL_PHONE, STANDARD_PHONE, type PhoneSize } from "./phone-size";

/** Covers the app's longest transition and the safe-area library's 50 ms inset measurement. */
const LAYOUT_DELAY_MS = 350;

async function saveScreenshot(page: Page, name: string, phone: PhoneSize): Promise<void> {
  await setPhoneSize(page, phone);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(
    () => document.fonts.status === "loaded" && [...document.images].every((each) => each.complete),
  );
  await page.screenshot({
    path: resolvePath(`out/screenshots/${name}-${phone.width}x${phone.height}.png`),
  });
}

function setFontScale(page: Page, scale: number): Promise<void> {
  return page.evaluate((value) => window.preview.setFontScale(value), scale);
}

/** Saves the current state at both phone sizes and, with `largeText`, also with text at 200%. */
export async function captureScreen(
  page: Page,
  name: string,
  { largeText = process.env.LARGE_TEXT === "1" } = {},
): Promise<void> {
  await saveScreenshot(page, name, STANDARD_PHONE);
  if (largeText) {
    await setFontScale(page, 2);
    await saveScreenshot(page, `${name}-text200`, STANDARD_PHONE);
    await setFontScale(page, 1);
  }
  await saveScreenshot(page, name, SMALL_PHONE);
  await setPhoneSize(page, STANDARD_PHONE);
}
