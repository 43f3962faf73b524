import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { format } from "date-fns/format";
import {
  formatCalendarDate,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from "../../../core/calendar-date";

const SCORE_STEPS = [0.5, 1, 2];
const MAX_SCORE_SPAN_IN_STEPS = 4;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];

export interface DateTick {
  date: CalendarDate;
  label: string;
}

/** Returns evenly spaced scores, ascending, whose first and last enclose all `values`. */
export function listScoreTicks(values: number[]): number[] {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const step = SCORE_STEPS.find((each) => (high - low) / each <= MAX_SCORE_SPAN_IN_STEPS) ?? 2;
  const firstIndex = Math.floor(low / step);
  const tickCount = Math.ceil(high / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/**
 * Returns 2 to `maxCount` starts of months or years between `first` and `last`, or else those two
 * dates themselves.
 */
export function listDateTicks(
  first: CalendarDate,
  last: CalendarDate,
  maxCount: number,
): DateTick[] {
  const start = toLocalDate(first);
  const months = eachMonthOfInterval({ start, end: toLocalDate(last) }).filter(
    (month) => month >= start,
  );
  const listMonths = (step: number): Date[] =>
    months.filter((month) => (month.getFullYear() * 12 + month.getMonth()) % step === 0);
  const step = MONTH_STEPS.find((each) => listMonths(each).length <= maxCount);

  if (step === undefined || listMonths(step).length < 2) {
    return [...new Set([first, last])].map((date) => ({ date, label: formatCalendarDate(date) }));
  }
  return listMonths(step).map((month) => ({
    date: toCalendarDate(month),
    label: format(month, step < 12 ? "MMM yyyy" : "yyyy"),
  }));
}
