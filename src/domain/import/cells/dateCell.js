import { PENDING_RESULT } from './cellResult';
import { parseDateParts, parseMonthNameDate, parseSerialDate } from './dateFormats';

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_SUFFIX = /(T|,? (at )?)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})$/;
// May be an ISO date without its century.
const SHORT_DASHED_DATE = /^\d{2}-\d{2}-\d{2}$/;
const SERIAL_DATE = /^[2-5]\d{4}([.,]\d+)?$/;

function removeWeekdayAndTime(text) {
  return text.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
}

/** Returns `dayFirst` or `monthFirst` when a number above 12 proves the order of `text`. */
export function detectDateOrder(text) {
  const [, first, second] = YEAR_LAST_DATE.exec(removeWeekdayAndTime(text)) ?? [];
  if (Number(first) > 12 && Number(second) <= 12) {
    return 'dayFirst';
  }
  return Number(second) > 12 && Number(first) <= 12 ? 'monthFirst' : undefined;
}

function parseYearLastDate([, first, second, year], { conventions, requestAnswer }) {
  const dayFirst = parseDateParts(year, second, first);
  const monthFirst = parseDateParts(year, first, second);
  if (dayFirst.error || monthFirst.error || dayFirst.value === monthFirst.value) {
    return dayFirst.error ? monthFirst : dayFirst;
  }
  const dateOrder = conventions.dateOrder ?? requestAnswer('dateOrder');
  return { dayFirst, monthFirst }[dateOrder] ?? PENDING_RESULT;
}

function parseShortDashedDate(match, context) {
  const yearFirst = parseDateParts(...match.slice(1));
  const yearPosition = yearFirst.error ? 'last' : context.requestAnswer('yearPosition');
  if (!yearPosition) {
    return PENDING_RESULT;
  }
  return yearPosition === 'first' ? yearFirst : parseYearLastDate(match, context);
}

/** Parses a date to `YYYY-MM-DD`. A time and its zone are dropped, so the day stays as written. */
export function parseDateCell(text, context) {
  const dateText = removeWeekdayAndTime(text);
  const yearFirstMatch = YEAR_FIRST_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  if (yearFirstMatch) {
    return parseDateParts(...yearFirstMatch.slice(1));
  }
  const yearLastMatch = YEAR_LAST_DATE.exec(dateText);
  if (yearLastMatch) {
    return SHORT_DASHED_DATE.test(dateText)
      ? parseShortDashedDate(yearLastMatch, context)
      : parseYearLastDate(yearLastMatch, context);
  }
  return SERIAL_DATE.test(dateText) ? parseSerialDate(dateText) : parseMonthNameDate(dateText);
}
