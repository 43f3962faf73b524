import Mustache from "mustache";
import { formatCalendarDate } from "../../../core/calendar-date";
import {
  MARK_BACKGROUND_COLOR,
  MARK_CORNER_RADIUS,
  MARK_PATHS,
  MARK_VIEW_BOX_SIZE,
} from "../../../theme/brand-mark-paths";
import { palette } from "../../../theme/tokens";
import { DISCLAIMER } from "../../measurements/domain/measurement";
import { RECUMBENCY_NOTE } from "../../measurements/domain/result";
import {
  BODY_HEIGHT,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  HEADING_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from "./page-layout";
import { paginateSections } from "./pagination";
import { buildPatientSection, PATIENT_STYLE } from "./patient-section";
import { buildRadiographsSection, RADIOGRAPHS_STYLE } from "./radiographs-section";
import type { Report } from "./report";
import { buildResultsSection, RESULTS_STYLE } from "./results-section";
import { buildTrendSection, TREND_STYLE } from "./trend-section";

const PAGE_STYLE = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${PAGE_WIDTH}px; color: ${palette.text}; font: 13px/18px "Helvetica Neue", Roboto, Arial, sans-serif; overflow-wrap: break-word; }
section { padding: 0 ${PAGE_MARGIN}px; }
section + section { page-break-before: always; }
header { display: flex; align-items: flex-end; height: ${HEADER_HEIGHT}px; padding-bottom: 10px; border-bottom: 2px solid ${palette.action}; }
header div { flex: 1; min-width: 0; margin-left: 10px; }
header div + div { text-align: right; }
header b, header small { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
main { min-height: ${BODY_HEIGHT}px; }
footer { display: flex; justify-content: space-between; height: ${FOOTER_HEIGHT}px; padding-top: 9px; border-top: 1px solid ${palette.fieldOutline}; font-size: 12px; }
h2 { height: ${HEADING_HEIGHT}px; padding-top: 18px; color: ${palette.action}; font-size: 16px; line-height: 22px; }
small { display: block; color: ${palette.secondaryText}; font-size: 11px; line-height: 16px; }
svg { display: block; flex: none; }
.secondary { color: ${palette.secondaryText}; }
.warning { color: ${palette.warning}; font-weight: bold; }`;

const BRAND_MARK = `
<svg width="34" height="34" viewBox="0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}">
  <rect width="100%" height="100%" rx="${MARK_CORNER_RADIUS}" fill="${MARK_BACKGROUND_COLOR}"/>
  ${MARK_PATHS.map(({ data, color }) => `<path d="${data}" fill="${color}" fill-rule="evenodd"/>`).join("")}
</svg>`;

const TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>{{patientName}}: heart size report</title>
<style>${[PAGE_STYLE, PATIENT_STYLE, TREND_STYLE, RESULTS_STYLE, RADIOGRAPHS_STYLE].join("")}</style>
</head>
<body>
{{#pages}}
<section>
  <header>
    ${BRAND_MARK}
    <div><b>{{clinicName}}</b><small>Vertecor heart size report</small></div>
    <div><b>{{patientName}}</b><small>{{date}}</small></div>
  </header>
  <main>{{{html}}}</main>
  <footer>
    <div><b>${DISCLAIMER}</b><small>${RECUMBENCY_NOTE}</small></div>
    <small>Page {{number}} of {{pages.length}}</small>
  </footer>
</section>
{{/pages}}
</body>
</html>`;

/**
 * Each page carries its own header and footer, because the web views of iOS and Android do not
 * reliably repeat fixed elements or table footers in print.
 */
export function renderReportHtml(report: Report): string {
  const sections = [
    buildPatientSection(report),
    buildTrendSection(report),
    buildResultsSection(report),
    buildRadiographsSection(report),
  ];
  return Mustache.render(TEMPLATE, {
    clinicName: report.clinicName,
    patientName: report.patient.name,
    date: formatCalendarDate(report.date),
    pages: paginateSections(sections, BODY_HEIGHT).map((html, index) => ({
      html,
      number: index + 1,
    })),
  });
}
