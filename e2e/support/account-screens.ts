import type { Page } from "@playwright/test";
import { getField, tapButton } from "./locators";

export async function submitInvite(
  page: Page,
  clinicId: string,
  inviteCode: string,
): Promise<void> {
  await getField(page, "Clinic ID").fill(clinicId);
  await getField(page, "Invite code").fill(inviteCode);
  await tapButton(page, "Continue");
}

/** Fills the sign-in form and submits it with the return key. */
export async function submitCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await page.keyboard.press("Enter");
}

/** Opens the Settings tab and, when `rowLabel` is given, taps that row. */
export async function openSettings(page: Page, rowLabel?: string): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  if (rowLabel !== undefined) {
    await tapButton(page, rowLabel);
  }
}
