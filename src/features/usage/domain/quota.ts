import type { Schemas } from "../../../core/api/types";
import { formatCalendarDate } from "../../../core/calendar-date";

export type Usage = Schemas["Usage"];

export const LIMIT_MESSAGE = "Monthly limit reached — ask your clinic about Pro";

export interface Counter {
  used: number;
  /** Null on Pro, as is `remaining`. */
  limit: number | null;
  remaining: number | null;
}

/** For display only: the server enforces the limits. */
export interface Quota {
  previews: Counter;
  saves: Counter;
  /** True when either counter is at its limit. */
  isLimitReached: boolean;
  /** The first day of the next month, formatted. */
  resetDate: string;
}

/** Returns the UTC month of `instant` as `YYYY-MM`. */
export function getUtcMonth(instant: Date): string {
  return instant.toISOString().slice(0, 7);
}

function buildCounter(used: number, limit: number | null): Counter {
  return { used, limit, remaining: limit === null ? null : Math.max(limit - used, 0) };
}

function formatResetDate(month: string): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + 1);
  return formatCalendarDate(`${getUtcMonth(date)}-01`);
}

/** A cached `usage` from before `currentMonth` counts as zero. */
export function computeQuota(usage: Usage, currentMonth: string): Quota {
  const isOutdated = usage.month < currentMonth;
  const previews = buildCounter(isOutdated ? 0 : usage.previews, usage.previewLimit);
  const saves = buildCounter(isOutdated ? 0 : usage.saves, usage.saveLimit);
  return {
    previews,
    saves,
    isLimitReached: previews.remaining === 0 || saves.remaining === 0,
    resetDate: formatResetDate(isOutdated ? currentMonth : usage.month),
  };
}
