import Mustache from "mustache";
import { formatCalendarDate } from "../../../core/calendar-date";
import { palette } from "../../../theme/tokens";
import { formatAxisLength, formatConfidence, getWarning } from "../../measurements/domain/result";
import { formatScore } from "../../measurements/domain/scores";
import { BODY_HEIGHT, buildHeading, HEADING_HEIGHT } from "./page-layout";
import type { ReportSection } from "./pagination";
import type { Report } from "./report";

/** Two figures fill a page. */
const FIGURE_HEIGHT = (BODY_HEIGHT - HEADING_HEIGHT) / 2;
const IMAGE_WIDTH = 520;
const IMAGE_HEIGHT = FIGURE_HEIGHT - 18;

export const RADIOGRAPHS_STYLE = `
figure { display: flex; height: ${FIGURE_HEIGHT}px; }
.frame { display: flex; flex: none; align-items: center; justify-content: center; width: ${IMAGE_WIDTH}px; height: ${IMAGE_HEIGHT}px; overflow: hidden; border-radius: 12px; background: ${palette.dark}; }
.frame img { max-width: ${IMAGE_WIDTH}px; max-height: ${IMAGE_HEIGHT}px; }
.frame.missing { padding: 90px; background: ${palette.fill}; text-align: center; }
figcaption { flex: 1; min-width: 0; padding-left: 16px; }
figcaption h3 { font-size: 16px; line-height: 22px; }
figcaption small { margin-top: 10px; }
figcaption strong { font-size: 26px; line-height: 30px; }
figcaption p { font-size: 12px; }
figcaption .warning { margin-top: 12px; padding: 8px; border-radius: 8px; background: ${palette.warningTint}; }
.line { display: inline-block; width: 14px; margin: 0 6px 3px 0; border-top: 3px solid; }`;

function buildLineKey(color: string): string {
  return `<span class="line" style="border-color: ${color}"></span>`;
}

// `overlay` is base64, which has no character that is special in an attribute.
const TEMPLATE = `
<figure>
  {{#overlay}}<div class="frame"><img alt="Radiograph of {{date}}" src="data:image/jpeg;base64,{{{overlay}}}"></div>{{/overlay}}
  {{^overlay}}<div class="frame missing">This radiograph was not on the phone that made the report.</div>{{/overlay}}
  <figcaption>
    <h3>{{date}}</h3>
    <small>VHS</small><strong>{{vhs}}</strong>
    <p>${buildLineKey(palette.longAxis)}Long axis {{longAxis}}</p>
    <p>${buildLineKey(palette.shortAxis)}Short axis {{shortAxis}}</p>
    <small>VLAS</small><strong>{{vlas}}</strong>
    <p>${buildLineKey(palette.atrialLine)}Left atrial line</p>
    <small>Confidence</small><p>{{confidence}}</p>
    <small>Model version</small><p>{{modelVersion}}</p>
    {{#warning}}<p class="warning">Warning: {{title}}.</p>{{/warning}}
  </figcaption>
</figure>`;

export function buildRadiographsSection({ studies, overlays }: Report): ReportSection {
  const blocks = studies.flatMap(({ studyDate, vhs, vlas, analysis, image }) => {
    if (analysis === null || image === null) {
      return [];
    }
    const html = Mustache.render(TEMPLATE, {
      overlay: overlays.get(image.id),
      date: formatCalendarDate(studyDate),
      vhs: formatScore(vhs),
      vlas: formatScore(vlas),
      longAxis: formatAxisLength(analysis.longAxisVertebrae),
      shortAxis: formatAxisLength(analysis.shortAxisVertebrae),
      confidence: formatConfidence(analysis),
      modelVersion: analysis.modelVersion,
      warning: getWarning(analysis),
    });
    return { html, height: FIGURE_HEIGHT };
  });
  return { heading: buildHeading("Radiographs"), blocks };
}
