import {
  captureScreen,
  createClinic,
  LARGE_HEART_SAMPLE,
  setPermission,
  signIn,
  tapButton,
  test,
} from "../support";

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
        { studyDate: "2024-03-07", analysis: { confidence: 0.41, reason: "steep_angle" } },
      ],
    },
    { name: "Sir Reginald Fluffington of the Northern Marshes the Third" },
  ]);
  await tapButton(page, /^Biscuit/);
});

test("saved study", async ({ page }) => {
  await tapButton(page, /^7 Mar 2026/);
  await captureScreen(page, "study", { largeText: true });
  await page.getByRole("button", { name: "Delete study" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "study-working", { largeText: true });
  await tapButton(page, "Delete study");
  await captureScreen(page, "study-delete");
  await tapButton(page, "Cancel");
  await tapButton(page, "Move to another patient");
  await captureScreen(page, "study-move");
  await tapButton(page, "Close");
  await tapButton(page, "Change date or note");
  await captureScreen(page, "study-editor");
});

test("manual and warned studies", async ({ page }) => {
  await tapButton(page, /^7 Sep 2024/);
  await captureScreen(page, "study-manual");
  await tapButton(page, "Back");
  await tapButton(page, /^7 Mar 2024/);
  await captureScreen(page, "study-warning");
});

test("viewer", async ({ page }) => {
  await setPermission(page, "photoLibrary", "blocked");
  await tapButton(page, /^7 Mar 2026/);
  await tapButton(page, "Full-screen");
  await captureScreen(page, "viewer");
  await page.mouse.dblclick(150, 380);
  await tapButton(page, "Save to gallery");
  await captureScreen(page, "viewer-zoomed-photo-access");
});

test("comparison", async ({ page }) => {
  await tapButton(page, /^Compare/);
  await captureScreen(page, "compare", { largeText: true });
  await tapButton(page, "7 Mar 2025");
  await captureScreen(page, "compare-choose");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^7 Mar 2024/ })
    .click();
  await captureScreen(page, "compare-warning");
});
