import { Big } from 'big.js';

import { countDecimalPlaces, hasMinusSign, parseDecimal } from './decimal';
import { formatLimit, MAX_PRICE } from './limits';
import { METRES_PER_YARD } from './units';

export const TYPED_UNIT_PRICE_DECIMALS = 4;
const DERIVED_UNIT_PRICE_DECIMALS = 10;

/** Returns `quantity` × `unitPrice`, rounded half up to `currencyDecimals`. */
export function calculateLineAmount(quantity, unitPrice, currencyDecimals) {
  return Big(quantity).times(unitPrice).round(currencyDecimals, Big.roundHalfUp).toFixed();
}

/** Returns `total` ÷ `quantity`, rounded up so that the line amount equals `total` again. */
export function deriveUnitPrice(total, quantity) {
  return Big(total).div(quantity).round(DERIVED_UNIT_PRICE_DECIMALS, Big.roundUp).toFixed();
}

export function convertToStoredUnitPrice(price, displayUnit) {
  return displayUnit === 'yards' ? deriveUnitPrice(price, METRES_PER_YARD) : price;
}

export function convertToDisplayUnitPrice(storedPrice, displayUnit) {
  const factor = displayUnit === 'yards' ? METRES_PER_YARD : 1;
  return Big(storedPrice).times(factor).round(TYPED_UNIT_PRICE_DECIMALS).toFixed();
}

/** @returns {import('./validation').ParseResult} */
export function validatePriceLimit(value) {
  return Big(value).gt(MAX_PRICE)
    ? { error: `Price must be ${formatLimit(MAX_PRICE)} or less` }
    : { value };
}

/** @returns {import('./validation').ParseResult} `value` is `null` when `text` is blank. */
export function parsePrice(text, { decimalSeparator, maxDecimals = TYPED_UNIT_PRICE_DECIMALS }) {
  if (text.trim() === '') {
    return { value: null };
  }
  if (hasMinusSign(text)) {
    return { error: 'Price must be 0 or more' };
  }
  const value = parseDecimal(text, decimalSeparator);
  if (value === null) {
    return { error: 'Enter the price as a number' };
  }
  if (countDecimalPlaces(value) > maxDecimals) {
    return {
      error: maxDecimals === 0 ? 'Use a whole number' : `Use at most ${maxDecimals} decimal places`,
    };
  }
  return validatePriceLimit(value);
}
