import type { CDPSession, Page } from "@playwright/test";

const sessionByPage = new WeakMap<Page, CDPSession>();

/** Returns one session per page, because an emulation override belongs to the session that set it. */
export async function getDevToolsSession(page: Page): Promise<CDPSession> {
  const session = sessionByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionByPage.set(page, session);
  return session;
}
