import { resolvePath } from "../../dev/stack/paths";
import { runCommand } from "../../dev/stack/processes";
import {
  captureScreen,
  createClinic,
  getButton,
  getHeading,
  LARGE_HEART_SAMPLE,
  signIn,
  test,
  type Page,
  type PatientOptions,
} from "../support";
import { buildStudySeries, exportReport, LONG_NOTE } from "../support/reports";

async function openPatient(page: Page, patient: PatientOptions) {
  const clinic = await createClinic({ tier: "pro", name: "Example Veterinary Clinic" });
  await signIn(page, clinic.admin, [{ name: "Biscuit", ...patient }]);
  await page.getByRole("button", { name: /^Biscuit/ }).click();
}

async function captureTrend(page: Page, name: string, largeText = false) {
  await getHeading(page, "Trend").evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name, { largeText });
}

async function captureReport(page: Page, name: string) {
  await getButton(page, "Export PDF").click();
  await captureScreen(page, `export-${name}`, { largeText: true });
  const { path } = await exportReport(page);
  const prefix = resolvePath(`out/screenshots/report-${name}`);
  await runCommand({ file: "pdftoppm", args: ["-png", "-r", "96", "-l", "5", path, prefix] });
}

test("six studies", async ({ page }) => {
  await openPatient(page, {
    breed: "Cavalier King Charles Spaniel",
    recordNo: "A-1042",
    sex: "FS",
    birthDate: "2017-04-12",
    weightKg: 8.4,
    studies: [
      { studyDate: "2023-03-07", source: "manual", vhs: 10.1, vlas: null },
      { studyDate: "2024-01-15", vhs: 10.2, vlas: 1.9 },
      { studyDate: "2024-10-02", vhs: 10.5, vlas: 2.1 },
      { studyDate: "2025-04-20", vhs: 11.6, analysis: { confidence: 0.41, reason: "glare" } },
      { studyDate: "2025-09-07", vhs: 10.9, vlas: 2.3 },
      { studyDate: "2026-03-07", vhs: 11.4, file: LARGE_HEART_SAMPLE, note: "Sedated." },
    ],
  });
  await captureTrend(page, "trend-six", true);
  await page.getByRole("button", { name: /^VHS chart: 7 Mar 2026/ }).click();
  await captureScreen(page, "study-band", { largeText: true });
  await page.getByRole("button", { name: /^Published values/ }).click();
  await captureScreen(page, "band-sources");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await captureReport(page, "six");
  await getButton(page, "Clear all").click();
  await captureScreen(page, "export-none");
});

test("one study", async ({ page }) => {
  await openPatient(page, { breed: "Bulldog", studies: [{}] });
  await captureTrend(page, "trend-one");
  await page.getByRole("button", { name: /^Published VHS/ }).click();
  await captureScreen(page, "band-fallback", { largeText: true });
  await getButton(page, "Close").click();
  await captureReport(page, "one");
});

test("two studies", async ({ page }) => {
  await openPatient(page, { breed: "Dachshund", studies: buildStudySeries(2, 21) });
  await captureTrend(page, "trend-two");
});

test("studies of one day", async ({ page }) => {
  await openPatient(page, { studies: buildStudySeries(3, 0) });
  await captureTrend(page, "trend-same-day");
  await page.getByRole("button", { name: /^VHS chart: 3 studies/ }).click();
  await captureScreen(page, "trend-choose-study");
});

test("thirty studies with long names and notes", async ({ page }) => {
  await openPatient(page, {
    name: "Biscuit Fluffington of the Northern Marshes and Moors, Third",
    breed: "Nova Scotia Duck Tolling Retriever crossed with a Petit Basset Griffon Vendéen",
    studies: buildStudySeries(30, 55).map((study, index) =>
      index % 4 === 1 ? { ...study, note: LONG_NOTE } : study,
    ),
  });
  await captureTrend(page, "trend-thirty");
  await captureReport(page, "thirty");
});

test("no studies", async ({ page }) => {
  await openPatient(page, {});
  await getButton(page, "Export PDF").click();
  await captureScreen(page, "export-empty");
});
