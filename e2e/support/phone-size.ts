import type { Page } from "@playwright/test";
import { getDevToolsSession } from "./devtools-session";

export interface PhoneSize {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export const STANDARD_PHONE: PhoneSize = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE: PhoneSize = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** Resizes the viewport and sets the insets that the app's safe-area library reads from CSS. */
export async function setPhoneSize(page: Page, phone: PhoneSize): Promise<void> {
  const session = await getDevToolsSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });
  await page.setViewportSize({ width: phone.width, height: phone.height });
}
