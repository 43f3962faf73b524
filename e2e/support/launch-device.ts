import type { BrowserContext, Page } from "@playwright/test";
import path from "node:path";
import { updateDevice, waitForPreview } from "./device";
import { setPhoneSize, STANDARD_PHONE } from "./phone-size";
import { getStack } from "./stack";

/** Serves the app's files from disk, so that it starts in airplane mode as an installed app does. */
async function installApp(context: BrowserContext): Promise<void> {
  const { previewUrl, previewDirectory } = getStack();
  await context.route(
    (url) => url.origin === previewUrl && !url.pathname.startsWith("/api/"),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const fileName = pathname === "/" ? "index.html" : pathname;
      return route.fulfill({ path: path.join(previewDirectory, fileName) });
    },
  );
}

/** Opens a freshly installed app in `page`. Its permission prompts are answered with "granted". */
export async function launchDevice(page: Page): Promise<void> {
  await installApp(page.context());
  await setPhoneSize(page, STANDARD_PHONE);
  await page.goto(getStack().previewUrl);
  await waitForPreview(page);
  await updateDevice(page, { promptAnswer: "granted" });
}
