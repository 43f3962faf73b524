import {
  captureScreen,
  createClinic,
  LARGE_HEART_SAMPLE,
  setUsage,
  signIn,
  tapButton,
  test,
  type Page,
  type PatientOptions,
} from "../support";

const LONG_NAME = "Champion Wolfgang Amadeus von Schnitzelhausen the Third";

const PATIENTS: PatientOptions[] = [
  {
    name: "Biscuit",
    recordNo: "20417",
    breed: "Cavalier King Charles Spaniel",
    sex: "FS",
    birthDate: "2016-04-12",
    weightKg: 8.4,
    studies: [
      { studyDate: "2023-02-14", vhs: 10.1, vlas: 1.9 },
      { studyDate: "2023-11-28", source: "manual", vhs: 10.4, vlas: null, note: "Referral films" },
      { studyDate: "2024-08-20", vhs: 10.3, vlas: 2.1 },
      { studyDate: "2025-05-06", file: LARGE_HEART_SAMPLE, vhs: 11.2, vlas: 2.4 },
    ],
  },
  { name: "Alfie", breed: "Beagle", studies: [{ studyDate: "2025-03-07", vhs: 9.8, vlas: 1.8 }] },
  { name: "Otto", recordNo: "20533", breed: "Dachshund" },
  { name: "Zoë", breed: "Maltese", studies: [{ source: "manual", vhs: 9.5, vlas: null }] },
  {
    name: LONG_NAME,
    recordNo: "REFERRAL-2025-000184-CARDIOLOGY",
    breed: "Nova Scotia Duck Tolling Retriever x Labrador Retriever",
    sex: "MN",
    birthDate: "2013-09-28",
    weightKg: 31.25,
    studies: Array.from({ length: 30 }, (_, index) => ({
      studyDate: `${2025 - Math.floor(index / 3)}-${["09", "05", "03"][index % 3]}-28`,
      vhs: (120 - index) / 10,
      analysis: index === 0 ? { confidence: 0.41, reason: "glare" } : {},
    })),
  },
];

function fillField(page: Page, name: string, text: string) {
  return page.getByRole("textbox", { name, exact: true }).last().fill(text);
}

test("patients on the free tier", async ({ page }) => {
  const clinic = await createClinic();
  await setUsage(clinic.admin, { previews: 7, saves: 3 });
  await signIn(page, clinic.admin);
  await captureScreen(page, "patients-empty", { largeText: true });

  await tapButton(page, "New patient");
  await fillField(page, "Breed", "ca");
  await fillField(page, "Weight", "300");
  await tapButton(page, "Save");
  await captureScreen(page, "patient-editor-invalid", { largeText: true });

  await fillField(page, "Name", "Pepper");
  await fillField(page, "Weight", "8,4");
  await tapButton(page, "Cane Corso");
  await tapButton(page, "Save");
  await page.getByRole("heading", { name: "No studies yet" }).waitFor();
  await captureScreen(page, "patient-detail-locked", { largeText: true });
});

test("patients on Pro", async ({ page }) => {
  const clinic = await createClinic({ tier: "pro" });
  await signIn(page, clinic.admin, PATIENTS);
  await captureScreen(page, "patients", { largeText: true });
  await fillField(page, "Search patients", "Rex");
  await captureScreen(page, "patients-no-match");
  await tapButton(page, "Show all patients");

  await tapButton(page, /^Biscuit/);
  await captureScreen(page, "patient-detail", { largeText: true });
  await page.getByRole("button", { name: /^14 Feb 2023/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "patient-detail-studies", { largeText: true });

  await tapButton(page, "Add manual entry");
  await fillField(page, "VHS", "20");
  await tapButton(page, "Save");
  await captureScreen(page, "manual-entry", { largeText: true });
});

test("a patient with a long name and 30 studies", async ({ page }) => {
  const clinic = await createClinic({ tier: "pro" });
  await signIn(page, clinic.admin, PATIENTS);
  await tapButton(page, /^Champion/);
  await captureScreen(page, "patient-detail-long");
  await page.getByRole("button", { name: "Show all 30 studies" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "patient-detail-long-studies");
  await tapButton(page, "Edit patient");
  await fillField(page, "Record number", "20417");
  await captureScreen(page, "patient-editor");
  await tapButton(page, "Delete patient");
  await captureScreen(page, "patient-delete");
});

test("patient picker", async ({ page }) => {
  const clinic = await createClinic({ tier: "pro" });
  await signIn(page, clinic.admin, PATIENTS);
  await tapButton(page, /^Alfie/);
  await tapButton(page, /^7 Mar 2025/);
  await tapButton(page, "Move to another patient");
  await captureScreen(page, "patient-picker");

  await tapButton(page, "New patient");
  await fillField(page, "Name", "Pepper");
  await captureScreen(page, "patient-picker-new");
  await tapButton(page, "Close");
  await captureScreen(page, "patient-picker-discard");
});
