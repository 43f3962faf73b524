import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** A date without a time or time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** Returns the date that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, "yyyy-MM-dd");
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** Formats as "7 Mar 2026", which no locale reads as another date. */
export function formatCalendarDate(date: CalendarDate): string {
  return format(toLocalDate(date), "d MMM yyyy");
}

/** Formats an ISO 8601 `timestamp` in the device's time zone, as "7 Mar 2026, 14:05". */
export function formatTimestamp(timestamp: string): string {
  return format(new Date(timestamp), "d MMM yyyy, HH:mm");
}
