import { Big } from 'big.js';
import Papa from 'papaparse';

import { countDecimalPlaces } from '../decimal';
import { escapeCellText } from './textEscaping';

/** @typedef {{ header: string, formatCell: (item: object, settings: object) => string }} CsvColumn */

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

function formatNumber(value, minDecimals, decimalSeparator) {
  if (value === null || value === undefined) {
    return '';
  }
  const decimalCount = Math.max(minDecimals, countDecimalPlaces(Big(value).toFixed()));
  // `1.375` could be read as thousands, and `1.3750` cannot.
  return Big(value)
    .toFixed(decimalCount === 3 ? 4 : decimalCount)
    .replace('.', decimalSeparator);
}

/** @returns {CsvColumn} */
export function createTextColumn(header, getText) {
  return { header, formatCell: (item) => escapeCellText((getText(item) ?? '').trim()) };
}

export function createDateColumn(header, getCalendarDate) {
  return { header, formatCell: (item) => getCalendarDate(item) ?? '' };
}

export function createBooleanColumn(header, getValue) {
  return { header, formatCell: (item) => (getValue(item) ? 'Yes' : 'No') };
}

/** A negative number is not escaped, so that a spreadsheet can add it up. */
export function createNumberColumn(header, getValue) {
  return {
    header,
    formatCell: (item, { decimalSeparator }) => formatNumber(getValue(item), 0, decimalSeparator),
  };
}

export function createMoneyColumn(label, currency, getAmount) {
  return {
    header: `${label} (${currency})`,
    formatCell: (item, { currencyDecimals, decimalSeparator }) =>
      formatNumber(getAmount(item), currencyDecimals, decimalSeparator),
  };
}

/**
 * Spreadsheets in a region with a decimal comma expect semicolons between cells.
 *
 * @param {import('../formatters').FormatSettings} settings
 */
export function formatCsv(items, columns, settings) {
  const headers = columns.map(({ header }) => header);
  const rows = items.map((item) => columns.map(({ formatCell }) => formatCell(item, settings)));
  const csv = Papa.unparse([headers, ...rows], {
    delimiter: settings.decimalSeparator === ',' ? ';' : ',',
    // A spreadsheet that assumes another delimiter must not split a formula off the owner's text.
    quotes: (cell) => /[;\t]|,(?!\d)/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
