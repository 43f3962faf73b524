import { DISCLAIMER } from "../src/features/measurements/domain/measurement";
import { renderReportHtml } from "../src/features/reports/domain/report-html";
import { buildAnalysis, buildPatientDetails } from "../test/builders";
import { buildReport, buildStudy } from "../test/studies";
import {
  createClinic,
  expect,
  getButton,
  LARGE_HEART_SAMPLE,
  pickDate,
  printPdf,
  setAirplaneMode,
  signIn,
  tapButton,
  test,
  type Page,
} from "./support";
import { importImage, openCapture } from "./support/measuring";
import { exportReport, LONG_NOTE } from "./support/reports";

async function saveWithDate(page: Page, studyDate: string) {
  await tapButton(page, /^Study date/);
  await pickDate(page, studyDate);
  await getButton(page, "Save").click();
}

/** A page whose content overflows is printed as two, which breaks the numbering. */
function expectFooterOnEveryPage(pageTexts: string[]) {
  expect(pageTexts.length).toBeGreaterThan(0);
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toContain(DISCLAIMER);
    expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  }
}

test("acceptance 8: a Pro user shares a PDF of two measurements", async ({ page }) => {
  const clinic = await createClinic({ tier: "pro", name: "Example <Vets> & Co" });
  const studies = [
    { studyDate: "2024-03-07", vhs: 9.8, vlas: 1.9 },
    { studyDate: "2025-03-07", vhs: 11.2, vlas: 2.4, file: LARGE_HEART_SAMPLE },
  ];
  await signIn(page, clinic.admin, [{ name: "Biscuit", recordNo: "A-1042", studies }]);
  await setAirplaneMode(page, true);
  await tapButton(page, /^Biscuit/);
  await getButton(page, "Export PDF").click();

  const { pageTexts, imageCount } = await exportReport(page);

  expect(pageTexts[0]).toContain("Example <Vets> & Co");
  expect(pageTexts[0]).toContain("A-1042");
  expect(pageTexts[0]).toMatch(/7 Mar 2025 +11\.2 +2\.4 .*Automatic, model \S+/);
  expect(pageTexts[0]).toMatch(/7 Mar 2024 +9\.8 +1\.9 .*Automatic, model \S+/);
  expect(imageCount).toBe(2);
  expectFooterOnEveryPage(pageTexts);
});

test("follow-up: a Cavalier has six studies over three years", async ({ page }) => {
  test.slow();
  const clinic = await createClinic({ tier: "pro" });
  await signIn(page, clinic.admin, [
    {
      name: "Biscuit",
      breed: "CKCS",
      studies: [
        { studyDate: "2024-06-07", vhs: 10.3, vlas: 2.0 },
        { studyDate: "2025-01-07", vhs: 10.6, vlas: 2.1 },
        { studyDate: "2026-03-07", vhs: 11.4, vlas: 2.5, file: LARGE_HEART_SAMPLE },
      ],
    },
    { name: "Clover", studies: [{ studyDate: "2025-09-07", vhs: 10.9, vlas: 2.2 }] },
  ]);
  const expectLabel = (label: string) => expect(page.getByLabel(label)).toBeVisible();

  await test.step("add a manual entry and measure an old radiograph", async () => {
    await tapButton(page, /^Biscuit/);
    await getButton(page, "Add manual entry").click();
    await page.getByRole("textbox", { name: "VHS" }).fill("10.1");
    await page.getByRole("textbox", { name: "VLAS" }).fill("1.8");
    await saveWithDate(page, "2023-03-07");

    await openCapture(page, "Measure new");
    await importImage(page);
    await getButton(page, "Save to patient").click();
    await saveWithDate(page, "2023-11-07");

    // 424 days are 13.93 months, and (11.4 - 10.6) / 13.93 = 0.057.
    await expectLabel("VHS per month: +0.06, from 7 Jan 2025");
  });

  await test.step("move the study that was filed under another dog", async () => {
    await getButton(page, "Back").click();
    await tapButton(page, /^Clover/);
    await tapButton(page, /^VHS chart: 7 Sep 2025/);
    await getButton(page, "Move to another patient").click();
    await page.getByRole("dialog").getByText("Biscuit", { exact: true }).click();
    await expect(page.getByText("Study moved")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(page.getByRole("heading", { name: "No studies yet" })).toBeVisible();
    await getButton(page, "Back").click();
    await tapButton(page, /^Biscuit/);
  });

  await test.step("read the changes and the breed band", async () => {
    // 181 days are 5.947 months: 0.5 / 5.947 = 0.084, and 0.3 / 5.947 = 0.050.
    await expectLabel("VHS since last: +0.5, from 7 Sep 2025");
    await expectLabel("VHS since first: +1.3, from 7 Mar 2023");
    await expectLabel("VHS per month: +0.08, from 7 Sep 2025");
    await expectLabel("VLAS since first: +0.7, from 7 Mar 2023");
    await expectLabel("VLAS per month: +0.05, from 7 Sep 2025");
    await expectLabel("Published VHS: Cavalier King Charles Spaniel, 9.0–11.2");
  });

  await test.step("compare the two latest studies", async () => {
    await getButton(page, "Compare").click();
    await expectLabel("VHS from 10.9 to 11.4, change +0.5");
    await getButton(page, "Back").click();
  });

  await test.step("export the history", async () => {
    await getButton(page, "Export PDF").click();
    const { pageTexts } = await exportReport(page);
    const text = pageTexts.join("");

    expect(text).toContain("6 of 6");
    expect(text).toMatch(/\+0\.5 +\+1\.3 +\+0\.08/);
    expect(text).toMatch(/7 Mar 2023 +10\.1 +1\.8 +– +Manual entry/);
    expect(text.match(/Automatic, model/g)).toHaveLength(5);
    expectFooterOnEveryPage(pageTexts);
  });
});

const EXTREME_NOTES = {
  prose: LONG_NOTE,
  "one wide word": "W".repeat(1000),
  "wide words": `${"m".repeat(39)} `.repeat(25),
  "line breaks": "a\n".repeat(500),
  "long lines": `${"W".repeat(49)}\n`.repeat(20),
  "non-Latin text": "Щ".repeat(1000),
};

test("no page overflows with 30 studies, long names and 1000-character notes", async ({ page }) => {
  const patient = buildPatientDetails({
    name: "W".repeat(60),
    recordNo: "W".repeat(40),
    breed: "W".repeat(80),
  });
  const analysis = buildAnalysis({ confidence: 0.4, reason: "spine_cut_off" });

  for (const [name, note] of Object.entries(EXTREME_NOTES)) {
    await test.step(name, async () => {
      const studies = Array.from({ length: 30 }, (_, index) =>
        buildStudy({ note, ...(index % 2 === 0 && { analysis }) }),
      );
      const html = renderReportHtml(buildReport(studies, { patient, clinicName: "W".repeat(120) }));

      const { pageTexts } = await printPdf(page, { fileName: `${name}.pdf`, html });

      expectFooterOnEveryPage(pageTexts);
    });
  }
});
