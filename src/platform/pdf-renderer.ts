import { moveFile } from "@dr.pogodin/react-native-fs";
import { generatePDF } from "react-native-html-to-pdf";
import type { PdfRenderer } from "../core/services/media";
import { rethrowMediaError } from "./native-errors";
import { TEMPORARY_DIRECTORY, toFileUri } from "./paths";
import { deleteTemporaryPdfs } from "./temporary-files";

/** In points. The library's default is US Letter. */
const A4_PAGE = { width: 595, height: 842 };

async function writePdf(html: string, fileName: string): Promise<string> {
  // The receiving app reads a shared PDF after the sheet closes, so it is kept until the next one.
  await deleteTemporaryPdfs();
  // Without `directory` the file goes to the temporary directory, which Android can share from.
  const { filePath } = await generatePDF({
    html,
    ...A4_PAGE,
    // These three apply to iOS only, and make its page equal to Android's.
    padding: 0,
    bgColor: "#FFFFFF",
    shouldPrintBackgrounds: true,
  });
  // Android appends random digits to the library's `fileName` option. The move also detects the
  // failed write that iOS reports as success.
  const path = `${TEMPORARY_DIRECTORY}/${fileName.replaceAll("/", "-")}.pdf`;
  await moveFile(filePath, path);
  return toFileUri(path);
}

export const pdfRenderer: PdfRenderer = {
  renderPdf: (html, fileName) => writePdf(html, fileName).catch(rethrowMediaError),
};
