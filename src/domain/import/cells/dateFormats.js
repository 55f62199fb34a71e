import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { toCalendarDate } from '../../calendarDate';

const DATE_ERROR = { error: 'Not a full date' };
// Two-digit years come first, since `yyyy` would read `24` as the year 24.
const MONTH_NAME_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy', 'yyyy MMMM d'];

// Day 0 of the serial dates in Excel, Google Sheets and LibreOffice.
const SERIAL_EPOCH = new Date(1899, 11, 30);
// date-fns reads a two-digit year as one within 50 years of this date: 1950 to 2049.
const REFERENCE_DATE = new Date(2000, 0, 1);
const MIN_YEAR = 1900;
const MAX_YEAR = 2099;

function toDateResult(date) {
  const year = date?.getFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? { value: toCalendarDate(date) } : DATE_ERROR;
}

export function parseDateParts(yearText, monthText, dayText) {
  const year =
    yearText.length === 2 ? parse(yearText, 'yy', REFERENCE_DATE).getFullYear() : Number(yearText);
  const dateParts = [year, Number(monthText) - 1, Number(dayText)];
  return isExists(...dateParts) ? toDateResult(new Date(...dateParts)) : DATE_ERROR;
}

export function parseMonthNameDate(text) {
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

export function parseSerialDate(text) {
  return toDateResult(addDays(SERIAL_EPOCH, Number.parseInt(text, 10)));
}
