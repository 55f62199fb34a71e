import { Big } from 'big.js';

import { formatDecimal, isZero, parseDecimal } from './decimal';
import { parseFraction } from './fractions';
import { formatLimit, MAX_WIDTH_CM } from './limits';
import { isBlankInput, isTypedInput } from './numericInput';
import { CENTIMETRES_PER_INCH } from './units';

function getCentimetresPerUnit(lengthUnit) {
  return lengthUnit === 'yards' ? CENTIMETRES_PER_INCH : 1;
}

/** Parses an optional NumericInput, typed in inches when `lengthUnit` is yards, to centimetres. */
export function parseWidthInput(input, { lengthUnit, decimalSeparator }) {
  if (!isTypedInput(input)) {
    return { value: input.storedValue };
  }
  if (isBlankInput(input)) {
    return { value: null };
  }
  const width = parseDecimal(input, decimalSeparator) ?? parseFraction(input);
  const widthCm = Big(width ?? 0)
    .times(getCentimetresPerUnit(lengthUnit))
    .round(2)
    .toNumber();
  if (isZero(widthCm)) {
    return { error: 'Width must be a number more than 0' };
  }
  return widthCm > MAX_WIDTH_CM
    ? { error: `Width must be ${formatLimit(MAX_WIDTH_CM)} cm or less` }
    : { value: widthCm };
}

/** Formats `widthCm` in the unit that goes with `lengthUnit`, without a unit symbol. */
export function formatWidthNumber(widthCm, { lengthUnit, decimalSeparator }) {
  return formatDecimal(Big(widthCm).div(getCentimetresPerUnit(lengthUnit)), {
    maxDecimals: 1,
    decimalSeparator,
  });
}

export function formatWidthInput(input, settings) {
  return isTypedInput(input) ? input : formatWidthNumber(input.storedValue, settings);
}
