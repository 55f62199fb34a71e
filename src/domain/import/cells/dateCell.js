import { addDays, isExists, isValid, parse } from 'date-fns';

import { toCalendarDate } from '../../calendarDate';
import { PENDING_RESULT } from './cellResult';

const DATE_ERROR = { error: 'Not a full date' };
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_SUFFIX = /(T|,? (at )?)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})$/;
const SERIAL_DATE = /^[2-5]\d{4}([.,]\d+)?$/;
// Two-digit years come first, since `yyyy` would read `24` as the year 24.
const MONTH_NAME_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy', 'yyyy MMMM d'];

// Day 0 of the serial dates in Excel, Google Sheets and LibreOffice.
const SERIAL_EPOCH = new Date(1899, 11, 30);
// date-fns reads a two-digit year as one within 50 years of this date: 1950 to 2049.
const REFERENCE_DATE = new Date(2000, 0, 1);
const MIN_YEAR = 1900;
const MAX_YEAR = 2099;

function removeWeekdayAndTime(text) {
  return text.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
}

function toDateResult(date) {
  const year = date?.getFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? { value: toCalendarDate(date) } : DATE_ERROR;
}

function parseDateParts(yearText, monthText, dayText) {
  const year =
    yearText.length === 2 ? parse(yearText, 'yy', REFERENCE_DATE).getFullYear() : Number(yearText);
  const dateParts = [year, Number(monthText) - 1, Number(dayText)];
  return isExists(...dateParts) ? toDateResult(new Date(...dateParts)) : DATE_ERROR;
}

function parseMonthNameDate(text) {
  const words = text
    .replace(/(\d)(st|nd|rd|th)\b( of)?/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./'’-]+/g, ' ');
  for (const format of MONTH_NAME_FORMATS) {
    const date = parse(words, format, REFERENCE_DATE);
    if (isValid(date)) {
      return toDateResult(date);
    }
  }
  return DATE_ERROR;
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

/** Parses a date to `YYYY-MM-DD`. A time and its zone are dropped, so the day stays as written. */
export function parseDateCell(text, context) {
  const dateText = removeWeekdayAndTime(text);
  const yearFirstMatch = YEAR_FIRST_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  if (yearFirstMatch) {
    return parseDateParts(...yearFirstMatch.slice(1));
  }
  const yearLastMatch = YEAR_LAST_DATE.exec(dateText);
  if (yearLastMatch) {
    return parseYearLastDate(yearLastMatch, context);
  }
  return SERIAL_DATE.test(dateText)
    ? toDateResult(addDays(SERIAL_EPOCH, Number.parseInt(dateText, 10)))
    : parseMonthNameDate(dateText);
}
