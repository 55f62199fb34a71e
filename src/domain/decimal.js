import { Big } from 'big.js';

const MILLION = 1e6;
// A double reproduces every decimal of up to 15 significant digits.
const MAX_EXACT_MILLIONTHS = 1e15;

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Groups before the last may have two digits, as in the Indian 1,00,000.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

/**
 * Parses an unsigned number with `.` or `,` as its decimal mark and optional digit grouping.
 * `decimalSeparator` decides only the ambiguous form, such as `1,000`.
 *
 * @returns {string | null} A decimal string, or `null` when `text` is not a number.
 */
export function parseDecimal(text, decimalSeparator = '.') {
  const numberText = text.trim().replace(/\s/g, ' ');
  const isUngrouped = UNGROUPED_NUMBER.test(numberText);
  const groupedMatch = GROUPED_NUMBER.exec(numberText);
  if (groupedMatch) {
    const [, integerPart, groupSeparator, fractionPart = '0'] = groupedMatch;
    if (!isUngrouped || groupSeparator !== decimalSeparator) {
      return Big(`${integerPart.replace(/\D/g, '')}.${fractionPart}`).toFixed();
    }
  }
  return isUngrouped ? Big(numberText.replace(',', '.')).toFixed() : null;
}

export function hasMinusSign(text) {
  return /^\s*[-−–]/.test(text);
}

export function countDecimalPlaces(value) {
  return value.split('.')[1]?.length ?? 0;
}

/** Adds whole millionths, which is exact and fast, unless a value or the total needs more digits. */
export function sumDecimals(values) {
  let totalMillionths = 0;
  for (const value of values) {
    const number = Number(value);
    const millionths = Math.round(number * MILLION);
    totalMillionths += millionths;
    if (millionths / MILLION !== number || Math.abs(totalMillionths) >= MAX_EXACT_MILLIONTHS) {
      return values.reduce((total, addend) => total.plus(addend), Big(0)).toFixed();
    }
  }
  return String(totalMillionths / MILLION);
}

export function subtractDecimals(minuend, subtrahend) {
  return Big(minuend).minus(subtrahend).toFixed();
}

export function negateDecimal(value) {
  return subtractDecimals(0, value);
}

export function isZero(value) {
  return Number(value) === 0;
}

export function isNegative(value) {
  return Number(value) < 0;
}

export function isPositive(value) {
  return Number(value) > 0;
}

export function clampToZero(value) {
  return isNegative(value) ? '0' : value;
}

/** Formats `value` without grouping or trailing zeros, rounded half up to `maxDecimals`. */
export function formatDecimal(value, { maxDecimals, decimalSeparator = '.' }) {
  return Big(value).round(maxDecimals).toFixed().replace('.', decimalSeparator);
}
