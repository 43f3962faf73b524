import type { Page } from "@playwright/test";
import { addDays } from "date-fns/addDays";
import { toCalendarDate, toLocalDate } from "../../src/core/calendar-date";
import { printPdf, readSharedPdf, type PrintedPdf } from "./pdf";
import type { StudyOptions } from "./session";

export const LONG_NOTE = "Sedated with butorphanol and taken at full inspiration. "
  .repeat(20)
  .slice(0, 1000);

/** Returns `count` automatic studies, oldest first, `intervalDays` apart, with rising scores. */
export function buildStudySeries(count: number, intervalDays: number): StudyOptions[] {
  return Array.from({ length: count }, (_, index) => ({
    studyDate: toCalendarDate(addDays(toLocalDate("2021-02-10"), index * intervalDays)),
    vhs: Math.round(98 + (20 * index) / count + (index % 3)) / 10,
    vlas: Math.round(18 + (8 * index) / count + (index % 2)) / 10,
  }));
}

/** Presses the export button on the PDF export screen, and prints the shared report. */
export async function exportReport(page: Page): Promise<PrintedPdf> {
  await page.getByRole("button", { name: /^Export \d+ stud/ }).click();
  return printPdf(page, await readSharedPdf(page));
}
