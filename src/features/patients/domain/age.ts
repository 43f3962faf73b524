import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMonths } from "date-fns/differenceInMonths";
import { toLocalDate, type CalendarDate } from "../../../core/calendar-date";
import { formatCount } from "../../../core/text";

/** Formats completed units: weeks under 3 months, months under 2 years, and then years. */
export function formatAge(birthDate: CalendarDate, today: CalendarDate): string {
  const start = toLocalDate(birthDate);
  const end = toLocalDate(today);
  const monthCount = differenceInMonths(end, start);
  if (monthCount >= 24) {
    return formatCount(Math.floor(monthCount / 12), "year");
  }
  if (monthCount >= 3) {
    return formatCount(monthCount, "month");
  }
  // A birth date entered in another time zone can be a day ahead of `today`.
  const dayCount = Math.max(0, differenceInCalendarDays(end, start));
  return formatCount(Math.floor(dayCount / 7), "week");
}
