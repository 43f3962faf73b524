import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { launchDevice } from "./launch-device";

interface Fixtures {
  /** The stack traces of uncaught errors on every device. The test fails unless it ends empty. */
  pageErrors: string[];
  /** Opens another device with a fresh install. */
  openDevice(): Promise<Page>;
}

function collectErrors(page: Page, pageErrors: string[]): void {
  page.on("pageerror", (error) => pageErrors.push(error.stack || error.message));
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  async pageErrors({}, use) {
    const pageErrors: string[] = [];
    await use(pageErrors);
    expect(pageErrors, "uncaught page errors").toEqual([]);
  },

  async page({ page, pageErrors }, use) {
    collectErrors(page, pageErrors);
    await launchDevice(page);
    await use(page);
  },

  async openDevice({ browser, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, pageErrors);
      await launchDevice(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
