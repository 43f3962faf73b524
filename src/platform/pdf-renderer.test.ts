import "../../test/native-platform";
import { generatePDF } from "react-native-html-to-pdf";
import { disk, listPaths, writeFiles } from "../../test/fakes/native-fs";
import { StorageFullError } from "../core/errors";
import { pdfRenderer } from "./pdf-renderer";

jest.mock("react-native-html-to-pdf", () => ({ generatePDF: jest.fn() }));

beforeEach(() => {
  jest.mocked(generatePDF).mockImplementation(async () => {
    writeFiles("/app/tmp/PDF_123.pdf");
    return { filePath: "/app/tmp/PDF_123.pdf" };
  });
});

test("renders white A4 pages into the temporary directory", async () => {
  await pdfRenderer.renderPdf("<p>Report</p>", "Report");
  const options = jest.mocked(generatePDF).mock.lastCall[0];
  expect(options).toMatchObject({ html: "<p>Report</p>", width: 595, height: 842 });
  expect(options).toMatchObject({ bgColor: "#FFFFFF", shouldPrintBackgrounds: true });
  expect(options).not.toHaveProperty("directory");
});

test("names the file after fileName and returns its encoded URI", async () => {
  expect(await pdfRenderer.renderPdf("html", "Zoë #1/2")).toBe(
    "file:///app/tmp/Zo%C3%AB%20%231-2.pdf",
  );
  expect(listPaths()).toEqual(["/app/tmp/Zoë #1-2.pdf"]);
});

test("deletes the previous report", async () => {
  await pdfRenderer.renderPdf("html", "First");
  await pdfRenderer.renderPdf("html", "Second");
  expect(listPaths()).toEqual(["/app/tmp/Second.pdf"]);
});

test("reports a full disk when iOS resolves without writing the file", async () => {
  disk.freeSpace = 0;
  jest.mocked(generatePDF).mockResolvedValue({ filePath: "/app/tmp/missing.pdf" });
  await expect(pdfRenderer.renderPdf("html", "Report")).rejects.toThrow(StorageFullError);
});
