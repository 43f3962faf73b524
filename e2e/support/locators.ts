import type { Locator, Page } from "@playwright/test";

// Role queries skip the screens below the top one, which stay in the document.

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole("heading", { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}
