import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` day of `instant` (a Date, ISO timestamp or epoch ms) in the device's time zone. */
export function toCalendarDate(instant) {
  const date = new Date(instant);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local midnight of `calendarDate`. `new Date(calendarDate)` would return UTC midnight. */
export function toLocalDate(calendarDate) {
  return parseISO(calendarDate);
}

export function getYear(calendarDate) {
  return Number(calendarDate.slice(0, 4));
}

/** Formats `calendarDate` as `4 Mar 2025`, without the year when it equals `currentYear`. */
export function formatCalendarDate(calendarDate, currentYear) {
  const pattern = getYear(calendarDate) === currentYear ? 'd MMM' : 'd MMM yyyy';
  return format(toLocalDate(calendarDate), pattern);
}
