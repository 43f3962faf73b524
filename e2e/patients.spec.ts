import {
  createClinic,
  expect,
  getButton,
  listAppFiles,
  pickDate,
  restartApp,
  setAirplaneMode,
  signIn,
  test,
} from "./support";

test("acceptance 6: manual entry and PDF export are locked on the free tier", async ({ page }) => {
  const clinic = await createClinic({ tier: "free" });
  await signIn(page, clinic.admin, [{ name: "Biscuit" }]);

  await getButton(page, /^Biscuit/).click();

  await expect(getButton(page, "Add manual entry")).toBeDisabled();
  await expect(getButton(page, "Export PDF")).toBeDisabled();
  await expect(page.getByText("Manual entry and PDF export are locked")).toBeVisible();
  await expect(getButton(page, /upgrade|buy|subscribe|purchase/i)).toHaveCount(0);
});

test("acceptance 7: a Pro user adds a manual entry, and VHS 20 is refused", async ({ page }) => {
  const clinic = await createClinic({ tier: "pro" });
  await signIn(page, clinic.admin, [{ name: "Biscuit" }]);
  await getButton(page, /^Biscuit/).click();
  await getButton(page, "Add manual entry").click();
  const vhsField = page.getByRole("textbox", { name: "VHS" });

  await vhsField.fill("20");
  await getButton(page, "Save").click();
  await expect(page.getByText("Enter a VHS from 6.0 to 14.0.")).toBeVisible();

  await vhsField.fill("10.4");
  await getButton(page, "Save").click();
  const row = getButton(page, /^\d+ \w+ \d{4}, manual, VHS/);
  await expect(row).toContainText("10.4");
  await expect(row.getByText("manual", { exact: true })).toBeVisible();
});

test("acceptance 9: the last of six patients is deleted for good", async ({ page }) => {
  const clinic = await createClinic();
  const remainingNames = ["Alfie", "Biscuit", "Clover", "Dash", "Ember"];
  await signIn(page, clinic.admin, [
    ...remainingNames.map((name) => ({ name })),
    { name: "Ziggy", studies: [{ studyDate: "2024-03-07" }, { studyDate: "2025-03-07" }] },
  ]);
  const rows = getButton(page, /No studies yet|VHS/);
  const expectedRows = remainingNames.map((name) => new RegExp(name));
  await expect(rows).toHaveCount(6);
  expect(await listAppFiles(page)).toHaveLength(6);

  await rows.last().click();
  await getButton(page, "Edit patient").click();
  await getButton(page, "Delete patient").click();
  await expect(page.getByText("This deletes the patient with 2 studies")).toBeVisible();
  await getButton(page, "Delete").click();
  await expect(rows).toHaveText(expectedRows);

  await restartApp(page);
  await expect(rows).toHaveText(expectedRows);
  expect(await listAppFiles(page)).toEqual([]);
});

test("a patient created offline survives a restart and is found by breed alias", async ({
  page,
}) => {
  const clinic = await createClinic();
  await signIn(page, clinic.admin, [{ name: "Biscuit" }]);
  await setAirplaneMode(page, true);

  await getButton(page, "New patient").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Zoë");
  await page.getByRole("textbox", { name: "Breed" }).fill("cav");
  await getButton(page, "Cavalier King Charles Spaniel").click();
  await getButton(page, /^Birth date/).click();
  await pickDate(page, "2018-05-01");
  await getButton(page, "Save").click();
  await expect(page.getByText("Born 1 May 2018")).toBeVisible();

  await restartApp(page);
  await page.getByRole("textbox", { name: "Search patients" }).fill("CKCS");
  await expect(getButton(page, /No studies yet/)).toHaveText([/Zoë/]);
});

test("a long list scrolls to its last patient and unmounts the first", async ({ page }) => {
  const clinic = await createClinic();
  const patients = Array.from({ length: 120 }, (_, index) => ({ name: `Dog ${100 + index}` }));
  await signIn(page, clinic.admin, patients);
  await getButton(page, /^Dog 101/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^Dog 219/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(getButton(page, /^Dog 120/)).toHaveCount(0);
});
