import { buildAnalysis, buildPatientDetails } from "../../../../test/builders";
import { buildReport, buildStudy } from "../../../../test/studies";
import { formatReportFileName } from "./report";
import { renderReportHtml } from "./report-html";

test("escapes every text that comes from a user or the server", () => {
  const text = '<script>"&{{clinicName}}';
  const study = buildStudy({ note: text, analysis: buildAnalysis({ modelVersion: text }) });
  const patient = buildPatientDetails({ name: text, recordNo: text, breed: text });

  const html = renderReportHtml(
    buildReport([study], { patient, clinicName: text, authorName: text }),
  );

  expect(html).not.toContain("<script");
  expect(html).toContain("Note: &lt;script&gt;&quot;&amp;{{clinicName}}");
});

test("labels a manual entry and gives it no figure", () => {
  const study = buildStudy({ source: "manual", analysis: null, image: null, vlas: null });

  const html = renderReportHtml(buildReport([study]));

  expect(html).toContain("Manual entry");
  expect(html).not.toContain("<figure");
});

test("repeats a warning in the table and beside the radiograph", () => {
  const study = buildStudy({ analysis: buildAnalysis({ viewOk: false }) });

  expect(renderReportHtml(buildReport([study])).match(/Warning: View not/g)).toHaveLength(2);
});

test("marks a radiograph that is not on the device", () => {
  expect(renderReportHtml(buildReport([buildStudy()]))).toContain("was not on the phone");
});

test("replaces path and URI characters in the file name", () => {
  const patient = buildPatientDetails({ name: "Zoë / #2 (100%)?" });

  expect(formatReportFileName(buildReport([], { patient }))).toBe(
    "Vertecor-Zoë-2-(100-)-2026-03-07",
  );
});
