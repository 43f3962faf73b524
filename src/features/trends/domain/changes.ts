import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatCalendarDate, toLocalDate, type CalendarDate } from "../../../core/calendar-date";
import { hasWarning, type Measurement } from "../../measurements/domain/measurement";
import { hasReliableScore } from "../../measurements/domain/result";
import {
  formatScore,
  formatScoreChange,
  VARIATION_NOTE,
  type ScoreKind,
} from "../../measurements/domain/scores";

/** Over a shorter interval, the variation between radiographs dominates the rate. */
const MIN_RATE_INTERVAL_DAYS = 60;
const DAYS_PER_MONTH = 365.25 / 12;

const WARNED_RESULTS_NOTE = "Results with a warning are left out of the line and the changes.";

export interface DatedValue {
  value: number;
  date: CalendarDate;
}

/** Each change ends at `latest`, and its `date` is that of the study it starts from. */
export interface ScoreChanges {
  latest: DatedValue;
  sinceLast: DatedValue;
  sinceFirst: DatedValue;
  /** From the most recent study at least `MIN_RATE_INTERVAL_DAYS` before `latest`, if any. */
  perMonth: DatedValue | null;
}

export interface ChangeFigure {
  label: string;
  value: string;
  detail: string;
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

/** `studies` is newest first. Returns null with fewer than two scores that have no warning. */
export function computeChanges(studies: Measurement[], kind: ScoreKind): ScoreChanges | null {
  const [latest, ...earlier] = studies
    .filter((study) => hasReliableScore(study, kind))
    .map((study) => ({ value: study[kind]!, date: study.studyDate }));
  const [previous] = earlier;
  if (latest === undefined || previous === undefined) {
    return null;
  }
  const computeChange = ({ value, date }: DatedValue, divisor = 1): DatedValue => ({
    value: (latest.value - value) / divisor,
    date,
  });
  const countDays = ({ date }: DatedValue): number => countDaysBetween(date, latest.date);
  const rateStart = earlier.find((score) => countDays(score) >= MIN_RATE_INTERVAL_DAYS);
  return {
    latest,
    sinceLast: computeChange(previous),
    sinceFirst: computeChange(earlier.at(-1) ?? previous),
    perMonth: rateStart ? computeChange(rateStart, countDays(rateStart) / DAYS_PER_MONTH) : null,
  };
}

/** The text below the charts of `studies`. */
export function formatTrendNote(studies: Measurement[]): string {
  if (studies.length === 1) {
    return "Changes appear with a second study.";
  }
  const hasWarnedStudy = studies.some((study) => hasWarning(study.analysis));
  return hasWarnedStudy ? `${VARIATION_NOTE} ${WARNED_RESULTS_NOTE}` : VARIATION_NOTE;
}

/** Formats as "10.4 on 7 Mar 2026". */
export function formatLatestScore({ latest }: ScoreChanges): string {
  return `${formatScore(latest.value)} on ${formatCalendarDate(latest.date)}`;
}

export function formatChanges({ sinceLast, sinceFirst, perMonth }: ScoreChanges): ChangeFigure[] {
  const formatChange = (label: string, change: DatedValue, decimalCount = 1): ChangeFigure => ({
    label,
    value: formatScoreChange(change.value, decimalCount),
    detail: `from ${formatCalendarDate(change.date)}`,
  });
  return [
    formatChange("Since last", sinceLast),
    formatChange("Since first", sinceFirst),
    perMonth
      ? formatChange("Per month", perMonth, 2)
      : {
          label: "Per month",
          value: formatScore(null),
          detail: `needs ${MIN_RATE_INTERVAL_DAYS} days`,
        },
  ];
}
