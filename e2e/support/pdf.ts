import { test, type Page } from "@playwright/test";
import { runCommand } from "../../dev/stack/processes";
import { readShareSheet } from "./device";

export interface SharedPdf {
  fileName: string;
  html: string;
}

export interface PrintedPdf {
  path: string;
  /** The extracted text of each page. */
  pageTexts: string[];
  imageCount: number;
}

export function readSharedPdf(page: Page): Promise<SharedPdf> {
  return readShareSheet(page, (sheet) =>
    sheet.getByRole("link").evaluate(async (link: HTMLAnchorElement) => ({
      fileName: link.innerText,
      html: await (await fetch(link.href)).text(),
    })),
  );
}

/** Prints `pdf` on A4 with Chromium into the test's output directory, and reads it with Poppler. */
export async function printPdf(page: Page, pdf: SharedPdf): Promise<PrintedPdf> {
  const path = test.info().outputPath(pdf.fileName);
  const printPage = await page.context().browser()!.newPage({ isMobile: false });
  await printPage.setContent(pdf.html);
  await printPage.pdf({ path, format: "A4" });
  await printPage.close();

  const text = await runCommand({ file: "pdftotext", args: ["-layout", path, "-"] });
  const imageTable = await runCommand({ file: "pdfimages", args: ["-list", path] });
  return {
    path,
    pageTexts: text.split("\f").slice(0, -1),
    imageCount: imageTable.match(/^\s*\d+\s+\d+\s+image\b/gm)?.length ?? 0,
  };
}
