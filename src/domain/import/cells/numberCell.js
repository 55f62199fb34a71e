import { Big } from 'big.js';

import { parseDecimal } from '../../decimal';
import { parseFraction } from '../../fractions';
import { PENDING_RESULT } from './cellResult';

// Either three decimals or one group of thousands.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e[+-]\d{1,2}$/i;
// Other denominators are not cut lengths: `44/45` is a range and `3/12` a date.
const CUT_FRACTION = /([¼-¾⅐-⅞]|\b(1[/⁄]2|[12][/⁄]3|[1-3][/⁄]4|[1-7][/⁄]8|(1[0-5]|[1-9])[/⁄]16))$/;
const DIGITS_AND_SEPARATORS = /\d[\d.,]*\d/;
const FINAL_SEPARATOR = /([.,])\d+$/;

/** Returns the decimal separator that the number in `text` proves, or `undefined`. */
export function detectDecimalSeparator(text) {
  const numberText = DIGITS_AND_SEPARATORS.exec(text)?.[0] ?? '';
  const separator = FINAL_SEPARATOR.exec(numberText)?.[1];
  const isRepeated = numberText.indexOf(separator) !== numberText.lastIndexOf(separator);
  return isRepeated || AMBIGUOUS_NUMBER.test(numberText) ? undefined : separator;
}

/** Parses an unsigned decimal or fraction to a decimal string. */
export function parseNumberCell(text, { conventions, requestAnswer }) {
  if (AMBIGUOUS_NUMBER.test(text)) {
    const decimalSeparator = conventions.decimalSeparator ?? requestAnswer('decimalSeparator');
    return decimalSeparator ? { value: parseDecimal(text, decimalSeparator) } : PENDING_RESULT;
  }
  if (SCIENTIFIC_NUMBER.test(text)) {
    return { value: Big(text.replace(',', '.')).toFixed() };
  }
  const value = parseDecimal(text) ?? (CUT_FRACTION.test(text) ? parseFraction(text) : null);
  return value === null ? { error: 'Not a number' } : { value };
}
