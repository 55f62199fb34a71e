import { Big } from 'big.js';

import { countDecimalPlaces, formatDecimal, hasMinusSign, isZero, parseDecimal } from './decimal';
import { formatFraction, parseFraction } from './fractions';
import { formatLimit, MAX_QUANTITY } from './limits';
import { METRES_PER_YARD } from './units';

const STORED_LENGTH_DECIMALS = 6;

const UNIT_RULES = {
  metres: {
    suffix: /(m|metres?|meters?)\.?$/i,
    maxDecimals: 2,
    formatError: 'Enter a number, such as 2 or 1.5',
    decimalsError: 'Use at most 2 decimal places',
  },
  yards: {
    suffix: /(yds?|yards?)\.?$/i,
    maxDecimals: 4,
    formatError: 'Enter a number, such as 2 or 1½',
    decimalsError: 'Use at most 4 decimal places',
  },
  pieces: {
    suffix: /(pcs?|pieces?)\.?$/i,
    maxDecimals: 0,
    formatError: 'Enter a whole number, such as 12',
    decimalsError: 'Pieces must be a whole number',
  },
};

function convertYardsToMetres(yards) {
  return Big(yards).times(METRES_PER_YARD).round(STORED_LENGTH_DECIMALS).toFixed();
}

/**
 * Parses `text` typed in `unit` (`metres`, `yards` or `pieces`).
 *
 * @returns {import('./validation').ParseResult} `value` is a decimal string in metres or pieces.
 */
export function parseQuantity(text, { unit, decimalSeparator, allowZero = false }) {
  const rules = UNIT_RULES[unit];
  const minimumError = allowZero ? 'Amount must be 0 or more' : 'Amount must be more than 0';
  if (text.trim() === '') {
    return { error: 'Enter an amount' };
  }
  if (hasMinusSign(text)) {
    return { error: minimumError };
  }

  const numberText = text.trim().replace(rules.suffix, '');
  const decimal = parseDecimal(numberText, decimalSeparator);
  const amount = decimal ?? (unit === 'yards' ? parseFraction(numberText) : null);
  if (amount === null) {
    return { error: rules.formatError };
  }
  if (decimal !== null && countDecimalPlaces(decimal) > rules.maxDecimals) {
    return { error: rules.decimalsError };
  }

  const value = unit === 'yards' ? convertYardsToMetres(amount) : amount;
  if (isZero(value) && !allowZero) {
    return { error: minimumError };
  }
  if (Number(value) > MAX_QUANTITY) {
    return { error: `Amount must be ${formatLimit(MAX_QUANTITY)} or less` };
  }
  return { value };
}

/** Formats the magnitude of a stored `quantity` in the display `unit`, without a unit symbol. */
export function formatQuantityNumber(quantity, { unit, decimalSeparator }) {
  const magnitude = Big(quantity).abs();
  const amount = unit === 'yards' ? magnitude.div(METRES_PER_YARD) : magnitude;
  const fractionText = unit === 'yards' ? formatFraction(amount.toNumber()) : null;
  // Mixing metres and yards can leave a remainder that 2 decimals would show as 0.
  const maxDecimals = amount.lt('0.005') ? 4 : 2;
  return fractionText ?? formatDecimal(amount, { maxDecimals, decimalSeparator });
}
