import Mustache from "mustache";
import { formatCalendarDate } from "../../../core/calendar-date";
import { palette } from "../../../theme/tokens";
import type { Measurement } from "../../measurements/domain/measurement";
import { formatConfidence, getWarning } from "../../measurements/domain/result";
import { formatScore } from "../../measurements/domain/scores";
import { buildHeading, CONTENT_WIDTH } from "./page-layout";
import { estimateTextHeight, type Block, type ReportSection, type TextBox } from "./pagination";
import type { Report } from "./report";

const COLUMN_HEADER_HEIGHT = 28;
const ROW_PADDING = 7;
const SIDE_PADDING = 12;
const REMARK_GAP = 3;
/** With more lines, a note of the maximum length could be taller than a page. */
const MAX_NOTE_LINE_COUNT = 20;
const REMARK_BOX: TextBox = {
  width: CONTENT_WIDTH - 2 * SIDE_PADDING,
  fontSize: 12,
  lineHeight: 16,
  weight: "regular",
};
const SOURCE_BOX: TextBox = { width: 290, fontSize: 13, lineHeight: 18, weight: "regular" };

export const RESULTS_STYLE = `
.columns { height: ${COLUMN_HEADER_HEIGHT}px; align-items: center; padding: 0 ${SIDE_PADDING}px; border-radius: 8px; background: ${palette.actionTint}; font-size: 11px; font-weight: bold; }
.result { padding: ${ROW_PADDING}px ${SIDE_PADDING}px; border-bottom: 1px solid ${palette.fill}; }
.cells { display: flex; justify-content: space-between; }
.date, .confidence { width: 112px; }
.score { width: 44px; margin-right: 14px; text-align: right; }
.source { width: ${SOURCE_BOX.width}px; }
.remark { padding-top: ${REMARK_GAP}px; font-size: ${REMARK_BOX.fontSize}px; line-height: ${REMARK_BOX.lineHeight}px; white-space: pre-line; }`;

const COLUMN_HEADER = `
<div class="cells columns">
  <span class="date">Date</span><span class="score">VHS</span><span class="score">VLAS</span>
  <span class="confidence">Confidence</span><span class="source">Source</span>
</div>`;

const ROW_TEMPLATE = `
<div class="result">
  <div class="cells">
    <span class="date">{{date}}</span><b class="score">{{vhs}}</b><b class="score">{{vlas}}</b>
    <span class="confidence">{{confidence}}</span><span class="source">{{source}}</span>
  </div>
  {{#remarks}}<p class="remark {{className}}">{{text}}</p>{{/remarks}}
</div>`;

function formatNote(note: string): string {
  const lines = note.split(/\s*[\r\n]\s*/);
  return `Note: ${lines.join(lines.length > MAX_NOTE_LINE_COUNT ? " / " : "\n")}`;
}

function buildRow({ studyDate, vhs, vlas, analysis, note }: Measurement): Block {
  const warning = getWarning(analysis);
  const source = analysis ? `Automatic, model ${analysis.modelVersion}` : "Manual entry";
  const remarks = [
    ...(warning ? [{ className: "warning", text: `Warning: ${warning.title}.` }] : []),
    ...(note ? [{ className: "secondary", text: formatNote(note) }] : []),
  ];
  const html = Mustache.render(ROW_TEMPLATE, {
    date: formatCalendarDate(studyDate),
    vhs: formatScore(vhs),
    vlas: formatScore(vlas),
    confidence: analysis ? formatConfidence(analysis) : "–",
    source,
    remarks,
  });
  const height = remarks.reduce(
    (sum, { text }) => sum + REMARK_GAP + estimateTextHeight(text, REMARK_BOX),
    2 * ROW_PADDING + 1 + estimateTextHeight(source, SOURCE_BOX),
  );
  return { html, height };
}

export function buildResultsSection({ studies }: Report): ReportSection {
  const { html, height } = buildHeading("Results, in vertebrae");
  return {
    heading: { html: html + COLUMN_HEADER, height: height + COLUMN_HEADER_HEIGHT },
    blocks: studies.map(buildRow),
  };
}
