import {
  createClinic,
  expect,
  getButton,
  LARGE_HEART_SAMPLE,
  readClipboard,
  readGallery,
  restartApp,
  setAirplaneMode,
  setPermission,
  signIn,
  tapButton,
  test,
  type Page,
} from "./support";

async function addPatient(page: Page) {
  const clinic = await createClinic({ tier: "free" });
  const studies = [
    { studyDate: "2025-03-07", file: LARGE_HEART_SAMPLE },
    { studyDate: "2024-03-07" },
  ];
  await signIn(page, clinic.admin, [{ name: "Biscuit", studies }]);
}

async function openViewer(page: Page) {
  await getButton(page, /^Biscuit/).click();
  await getButton(page, /^7 Mar 2025/).click();
  await getButton(page, "Full-screen").click();
  await expect(getButton(page, "Hide overlay")).toBeVisible();
}

function getRadiographs(page: Page) {
  return page.getByRole("img", { name: /^Radiograph/ });
}

async function getWidth(page: Page, index = 0) {
  return (await getRadiographs(page).nth(index).boundingBox())!.width;
}

test("acceptance 10: saving to the gallery asks for photo access, then works", async ({ page }) => {
  await addPatient(page);
  await setPermission(page, "photoLibrary", "blocked");
  await openViewer(page);

  await getButton(page, "Save to gallery").click();
  await expect(page.getByText("Allow photo access to save")).toBeVisible();
  expect(await readGallery(page)).toHaveLength(0);

  await setPermission(page, "photoLibrary", "granted");
  await getButton(page, "Save to gallery").click();
  await expect(page.getByText("Saved to your gallery")).toBeVisible();
  expect(await readGallery(page)).toHaveLength(1);
});

test("the viewer opens offline and toggles the overlay", async ({ page }) => {
  await addPatient(page);
  await setAirplaneMode(page, true);
  await restartApp(page);
  await openViewer(page);
  const overlay = getRadiographs(page).getByTestId("measurement-overlay");
  await expect(overlay).toBeVisible();

  await getButton(page, "Hide overlay").click();

  await expect(overlay).toHaveCount(0);
});

test("the overlay stays registered after a double tap and a pan", async ({ page }) => {
  await addPatient(page);
  await openViewer(page);

  await page.mouse.dblclick(150, 420);
  await expect.poll(() => getWidth(page)).toBeCloseTo(390 * 2.5, 0);
  const zoomedBox = await getRadiographs(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(50, 420, { steps: 8 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getRadiographs(page).boundingBox())!.x)
    .toBeLessThan(zoomedBox!.x - 50);
  expect(await getRadiographs(page).getByTestId("measurement-overlay").boundingBox()).toEqual(
    await getRadiographs(page).locator("img").boundingBox(),
  );
});

test("a pinch zooms the viewer", async ({ page }) => {
  await addPatient(page);
  await openViewer(page);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (distance: number) => [
    { id: 0, x: 195 - distance, y: 420 },
    { id: 1, x: 195 + distance, y: 420 },
  ];

  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: getTouchPoints(30),
  });
  for (let distance = 40; distance <= 150; distance += 10) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: getTouchPoints(distance),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect.poll(() => getWidth(page)).toBeGreaterThan(390 * 2);
});

test("compared studies zoom together", async ({ page }) => {
  await addPatient(page);
  await getButton(page, /^Biscuit/).click();
  await getButton(page, /^Compare/).click();
  await expect(getRadiographs(page)).toHaveCount(2);
  const lowerWidth = await getWidth(page, 1);

  await page.mouse.dblclick(150, 200);

  await expect.poll(() => getWidth(page, 1)).toBeCloseTo(lowerWidth * 2.5, 0);
});

test("a study is copied as one line of text", async ({ page }) => {
  await addPatient(page);
  await tapButton(page, /^Biscuit/);
  await tapButton(page, /^7 Mar 2025/);

  await tapButton(page, "Copy as text");

  await expect
    .poll(() => readClipboard(page))
    .toMatch(/^7 Mar 2025, Biscuit: VHS \d+\.\d, .*not a diagnosis\.$/);
});
