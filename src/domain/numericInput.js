import { Big } from 'big.js';

import { countDecimalPlaces } from './decimal';
import {
  convertToDisplayUnitPrice,
  convertToStoredUnitPrice,
  parsePrice,
  validatePriceLimit,
} from './money';
import { formatQuantityNumber, parseQuantity } from './quantity';
import { getDisplayUnit } from './units';

/**
 * The form value of a numeric field: the typed text, or `{ storedValue }` until the owner types.
 * An untouched value is never parsed back from its rounded display text, so reopening a form or
 * switching between metres and yards cannot change it.
 *
 * @typedef {string | { storedValue: string | number }} NumericInput
 */

/** @returns {NumericInput} */
export function createNumericInput(storedValue) {
  return storedValue === null || storedValue === undefined ? '' : { storedValue };
}

export function isTypedInput(input) {
  return typeof input === 'string';
}

export function isBlankInput(input) {
  return isTypedInput(input) && input.trim() === '';
}

// Below, `unit` is the stored unit and the other options are the fields of `FormatSettings`.

export function parseQuantityInput(input, { unit, lengthUnit, decimalSeparator, allowZero }) {
  if (isTypedInput(input)) {
    return parseQuantity(input, {
      unit: getDisplayUnit(unit, lengthUnit),
      decimalSeparator,
      allowZero,
    });
  }
  // After the form's unit changes to pieces, a stored length may not be a whole number.
  return unit === 'pieces'
    ? parseQuantity(input.storedValue, { unit, decimalSeparator: '.', allowZero })
    : { value: input.storedValue };
}

export function formatQuantityInput(input, { unit, lengthUnit, decimalSeparator }) {
  if (isTypedInput(input)) {
    return input;
  }
  const displayUnit = getDisplayUnit(unit, lengthUnit);
  return formatQuantityNumber(input.storedValue, { unit: displayUnit, decimalSeparator });
}

/** Parses a price per display unit to a price per stored unit. A blank input is 0. */
export function parseUnitPriceInput(input, { unit, lengthUnit, decimalSeparator }) {
  if (!isTypedInput(input)) {
    return { value: input.storedValue };
  }
  const { value, error } = parsePrice(input, { decimalSeparator });
  if (error) {
    return { error };
  }
  return validatePriceLimit(
    convertToStoredUnitPrice(value ?? '0', getDisplayUnit(unit, lengthUnit)),
  );
}

/** Parses an amount of money, such as a total or a sale price. A blank input is `null`. */
export function parseMoneyInput(input, { decimalSeparator, currencyDecimals }) {
  if (!isTypedInput(input)) {
    return { value: input.storedValue };
  }
  return parsePrice(input, { decimalSeparator, maxDecimals: currencyDecimals });
}

/** Formats a unit price when `unit` is given, and an amount of money otherwise. */
export function formatPriceInput(input, { unit, lengthUnit, decimalSeparator, currencyDecimals }) {
  if (isTypedInput(input)) {
    return input;
  }
  const price = unit
    ? convertToDisplayUnitPrice(input.storedValue, getDisplayUnit(unit, lengthUnit))
    : input.storedValue;
  const decimalCount = Math.max(currencyDecimals, countDecimalPlaces(price));
  return Big(price).toFixed(decimalCount).replace('.', decimalSeparator);
}
