import Mustache from "mustache";
import { palette } from "../../../theme/tokens";
import {
  BAND_NOTE,
  describeStatistic,
  FALLBACK_NOTE,
  findBand,
  formatBand,
} from "../../breeds/domain/bands";
import { SCORES } from "../../measurements/domain/scores";
import {
  computeChanges,
  formatChanges,
  formatLatestScore,
  formatTrendNote,
} from "../../trends/domain/changes";
import { buildChart, listChartedKinds, type ChartFrame } from "../../trends/domain/chart";
import {
  buildLegendMarker,
  LEGEND_MARKER_SIZE,
  listMarkerTypes,
  MARKER_LABELS,
} from "../../trends/domain/markers";
import { buildHeading, CONTENT_WIDTH } from "./page-layout";
import { estimateTextHeight, type ReportSection, type TextBox } from "./pagination";
import type { Report } from "./report";

const CARD_GAP = 12;
/** Padding and border. */
const CARD_INSET = 13;
const CHART_HEIGHT = 160;
const TITLE_HEIGHT = 22;
const CHANGES_HEIGHT = 62;
const CHART_MARGIN = 6;
const LEGEND_HEIGHT = 28;
const NOTE_BOX: TextBox = { width: CONTENT_WIDTH, fontSize: 11, lineHeight: 16, weight: "regular" };

export const TREND_STYLE = `
.cards { display: flex; justify-content: space-between; }
.card { padding: ${CARD_INSET - 1}px; border: 1px solid ${palette.cardOutline}; border-radius: 12px; }
.card h3 { display: flex; justify-content: space-between; font-size: 15px; line-height: ${TITLE_HEIGHT}px; }
.card h3 span { font-size: 12px; font-weight: normal; }
.card svg { margin-bottom: ${CHART_MARGIN}px; }
.changes { display: flex; justify-content: space-between; height: ${CHANGES_HEIGHT}px; white-space: nowrap; }
.changes b { font-size: 17px; line-height: 22px; }
.legend { display: flex; align-items: center; height: ${LEGEND_HEIGHT}px; font-size: 11px; }
.legend span { margin: 0 14px 0 4px; }`;

const PATH_TEMPLATE = `<path d="{{d}}" fill="{{fill}}" stroke="{{stroke}}" stroke-width="{{strokeWidth}}" stroke-linejoin="round"/>`;

const TEMPLATE = `
<div class="cards">{{#cards}}
  <div class="card" style="width: {{cardWidth}}px">
    <h3>{{label}}<span>{{latestScore}}</span></h3>
    <svg width="{{frame.width}}" height="{{frame.height}}" font-size="{{frame.fontSize}}">
      {{#chart.paths}}${PATH_TEMPLATE}{{/chart.paths}}
      {{#chart.labels}}<text x="{{x}}" y="{{y}}" text-anchor="{{anchor}}" fill="{{fill}}">{{text}}</text>{{/chart.labels}}
    </svg>
    {{#latestScore}}<div class="changes">{{#figures}}<div><small>{{label}}</small><b>{{value}}</b><small>{{detail}}</small></div>{{/figures}}</div>{{/latestScore}}
    <small>{{bandSource}}</small>
  </div>
{{/cards}}</div>
<div class="legend">
  {{#legend}}<svg width="${LEGEND_MARKER_SIZE}" height="${LEGEND_MARKER_SIZE}">{{#marker}}${PATH_TEMPLATE}{{/marker}}</svg><span>{{label}}</span>{{/legend}}
</div>
<small>{{note}}</small>`;

export function buildTrendSection({ studies, patient }: Report): ReportSection {
  const kinds = listChartedKinds(studies);
  const cardWidth = (CONTENT_WIDTH + CARD_GAP) / kinds.length - CARD_GAP;
  const frame: ChartFrame = {
    width: cardWidth - 2 * CARD_INSET,
    height: CHART_HEIGHT,
    fontSize: 11,
  };
  const cards = kinds.map((kind) => {
    const band = findBand(patient.breed, kind);
    const changes = computeChanges(studies, kind);
    const bandSource = `Shaded band: ${formatBand(band)}. ${describeStatistic(band)} ${band.citation}.`;
    return {
      label: SCORES[kind].label,
      chart: buildChart(studies, kind, band, frame),
      latestScore: changes && formatLatestScore(changes),
      figures: changes && formatChanges(changes),
      bandSource,
      height:
        2 * CARD_INSET +
        TITLE_HEIGHT +
        CHART_HEIGHT +
        CHART_MARGIN +
        (changes ? CHANGES_HEIGHT : 0) +
        estimateTextHeight(bandSource, { ...NOTE_BOX, width: frame.width }),
    };
  });
  const legend = listMarkerTypes(studies).map((type) => ({
    marker: buildLegendMarker(type),
    label: MARKER_LABELS[type],
  }));
  const note = [
    studies.length > 1 && formatTrendNote(studies),
    BAND_NOTE,
    kinds.includes("vhs") && findBand(patient.breed, "vhs").breed === null && FALLBACK_NOTE,
  ]
    .filter(Boolean)
    .join(" ");

  const html = Mustache.render(TEMPLATE, { cardWidth, frame, cards, legend, note });
  const cardHeight = Math.max(...cards.map((card) => card.height));
  return {
    heading: buildHeading("Trend"),
    blocks: [{ html, height: cardHeight + LEGEND_HEIGHT + estimateTextHeight(note, NOTE_BOX) }],
  };
}
