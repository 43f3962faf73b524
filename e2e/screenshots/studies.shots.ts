import {
  captureScreen,
  createClinic,
  LARGE_HEART_SAMPLE,
  setPermission,
  signIn,
  test,
  type Page,
} from "../support";

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

test.beforeEach(async ({ page }) => {
  const clinic = await createClinic({ tier: "pro" });
  await signIn(page, clinic.admin, [
    {
      name: "Biscuit",
      breed: "Cavalier King Charles Spaniel",
      studies: [
        {
          studyDate: "2026-03-07",
          file: LARGE_HEART_SAMPLE,
          note: "Sedated. Taken at full inspiration.",
        },
        { studyDate: "2025-03-07" },
        { studyDate: "2024-09-07", source: "manual", vhs: 9.4, vlas: null },
        { studyDate: "2024-03-07", analysis: { confidence: 0.41, reason: "glare" } },
      ],
    },
    { name: "Sir Reginald Fluffington of the Northern Marshes the Third" },
  ]);
  await pressButton(page, /^Biscuit/);
});

test("saved study", async ({ page }) => {
  await pressButton(page, /^7 Mar 2026/);
  await captureScreen(page, "study", { largeText: true });
  await page.getByRole("button", { name: "Delete study" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "study-working", { largeText: true });
  await pressButton(page, "Delete study");
  await captureScreen(page, "study-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Move to another patient");
  await captureScreen(page, "study-move");
  await pressButton(page, "Close");
  await pressButton(page, "Change date or note");
  await captureScreen(page, "study-editor");
});

test("manual and warned studies", async ({ page }) => {
  await pressButton(page, /^7 Sep 2024/);
  await captureScreen(page, "study-manual");
  await pressButton(page, "Back");
  await pressButton(page, /^7 Mar 2024/);
  await captureScreen(page, "study-warning");
});

test("viewer", async ({ page }) => {
  await setPermission(page, "photoLibrary", "blocked");
  await pressButton(page, /^7 Mar 2026/);
  await pressButton(page, "Full-screen");
  await captureScreen(page, "viewer");
  await page.mouse.dblclick(150, 380);
  await pressButton(page, "Save to gallery");
  await captureScreen(page, "viewer-zoomed-photo-access");
});

test("comparison", async ({ page }) => {
  await pressButton(page, /^Compare/);
  await captureScreen(page, "compare", { largeText: true });
  await pressButton(page, "7 Mar 2025");
  await captureScreen(page, "compare-choose");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^7 Mar 2024/ })
    .click();
  await captureScreen(page, "compare-warning");
});
