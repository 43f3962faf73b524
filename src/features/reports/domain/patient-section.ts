import Mustache from "mustache";
import { formatCalendarDate } from "../../../core/calendar-date";
import { palette } from "../../../theme/tokens";
import { SEX_LABELS } from "../../patients/domain/patient";
import { CONTENT_WIDTH } from "./page-layout";
import { estimateTextHeight, type ReportSection, type TextBox } from "./pagination";
import type { Report } from "./report";

const NAME_BOX: TextBox = { width: CONTENT_WIDTH, fontSize: 28, lineHeight: 34, weight: "bold" };
const BYLINE_BOX: TextBox = { ...NAME_BOX, fontSize: 13, lineHeight: 18, weight: "regular" };
const FACT_BOX: TextBox = { width: 212, fontSize: 13, lineHeight: 18, weight: "bold" };
/** Margins, padding, borders and the two rows of labels. */
const FIXED_HEIGHT = 22 + 2 + 12 + 14 + 2 * (16 + 10);

export const PATIENT_STYLE = `
h1 { padding: 22px 0 2px; font-size: ${NAME_BOX.fontSize}px; line-height: ${NAME_BOX.lineHeight}px; }
.facts { margin-top: 12px; padding: 6px 0 6px 14px; border: 1px solid ${palette.cardOutline}; border-radius: 12px; background: ${palette.page}; }
.facts > div { display: flex; justify-content: space-between; padding: 5px 14px 5px 0; }
.facts > div > div { width: ${FACT_BOX.width}px; }`;

const TEMPLATE = `
<h1>{{name}}</h1>
<p class="secondary">{{byline}}</p>
<div class="facts">
  {{#factRows}}<div>{{#facts}}<div><small>{{label}}</small><b>{{value}}</b></div>{{/facts}}</div>{{/factRows}}
</div>`;

export function buildPatientSection(report: Report): ReportSection {
  const { name, recordNo, breed, sex, birthDate, weightKg } = report.patient;
  const byline = `${report.clinicName} · Prepared by ${report.authorName} on ${formatCalendarDate(report.date)}`;
  const factRows = [
    [
      { label: "Record number", value: recordNo ?? "–" },
      { label: "Breed", value: breed ?? "–" },
      { label: "Sex", value: SEX_LABELS[sex] },
    ],
    [
      { label: "Birth date", value: birthDate === null ? "–" : formatCalendarDate(birthDate) },
      { label: "Weight", value: weightKg === null ? "–" : `${weightKg} kg` },
      {
        label: "Studies in this report",
        value: `${report.studies.length} of ${report.totalStudyCount}`,
      },
    ],
  ].map((facts) => ({
    facts,
    height: Math.max(...facts.map(({ value }) => estimateTextHeight(value, FACT_BOX))),
  }));

  const height =
    FIXED_HEIGHT +
    estimateTextHeight(name, NAME_BOX) +
    estimateTextHeight(byline, BYLINE_BOX) +
    factRows.reduce((sum, row) => sum + row.height, 0);
  return { blocks: [{ html: Mustache.render(TEMPLATE, { name, byline, factRows }), height }] };
}
