import { Big } from 'big.js';

import { hasMinusSign, negateDecimal } from '../../decimal';
import { parseQuantity } from '../../quantity';
import { hasValue, PENDING_RESULT } from './cellResult';
import { splitMeasure } from './measure';
import { parseNumberCell } from './numberCell';
import { findCellUnit, isLengthUnit, METRES_PER_UNIT, UNIT_MISMATCH_ERROR } from './unitNames';

const STORED_DECIMALS = 6;
const UNIT_ERROR = 'Use m, cm, yd, in or pieces';

export function parseUnitCell(text) {
  const unit = findCellUnit(text);
  return unit ? { value: unit } : { error: UNIT_ERROR };
}

/** In metres both readings of `1.234` are unusual, so the file's other numbers do not decide. */
function parseAmount(numberText, unit, context) {
  return parseNumberCell(numberText, unit === 'metres' ? { ...context, conventions: {} } : context);
}

function convertAmount(amount, unit, allowZero) {
  if (unit === 'pieces') {
    return parseQuantity(amount, { unit, decimalSeparator: '.', allowZero });
  }
  if (!isLengthUnit(unit)) {
    return { error: UNIT_ERROR };
  }
  const metres = Big(amount).times(METRES_PER_UNIT[unit]).round(STORED_DECIMALS);
  // A converted or exported length has more decimals than a typed one, so only its range is checked.
  const { error } = parseQuantity(metres.toFixed(2, Big.roundUp), {
    unit: 'metres',
    decimalSeparator: '.',
    allowZero,
  });
  return error ? { error } : { value: metres.toFixed() };
}

/**
 * Parses the amount bought to `{ quantity, fileUnit, isUnitAssumed }`, with `quantity` in metres or
 * pieces. The unit is that of the cell, or else `rowUnit`, or else that of the header.
 */
export function parsePurchasedCell(text, context, { kind, rowUnit }) {
  if (hasMinusSign(text)) {
    return parseQuantity(text, { unit: 'metres' });
  }
  const { numberText, unit: cellUnit } = splitMeasure(text);
  const statedUnit = cellUnit ?? rowUnit ?? context.column.unit;
  if (kind === 'fabric' && statedUnit === 'pieces') {
    return { error: 'A fabric needs a length, not a number of pieces' };
  }
  const amount = parseAmount(numberText, statedUnit, context);
  if (!hasValue(amount)) {
    return amount;
  }
  const isUnitAssumed =
    !statedUnit &&
    kind === 'notion' &&
    Number.isInteger(Number(amount.value)) &&
    !context.column.baseName.includes('length');
  const fileUnit = statedUnit ?? (isUnitAssumed ? 'pieces' : context.requestAnswer('lengthUnit'));
  if (!fileUnit) {
    return PENDING_RESULT;
  }
  const { value, error } = convertAmount(amount.value, fileUnit, false);
  return error ? { error } : { value: { quantity: value, fileUnit, isUnitAssumed } };
}

/** Parses an amount of 0 or more. When nothing states its unit, it is in `purchaseUnit`. */
export function parseStockCell(text, context, { rowUnit, purchaseUnit }) {
  const { numberText, unit: cellUnit } = splitMeasure(text);
  const unit = cellUnit ?? rowUnit ?? context.column.unit ?? purchaseUnit;
  if (isLengthUnit(unit) !== isLengthUnit(purchaseUnit)) {
    return { error: UNIT_MISMATCH_ERROR };
  }
  const amount = parseAmount(numberText, unit, context);
  return hasValue(amount) ? convertAmount(amount.value, unit, true) : amount;
}

/** Remaining stock is negative when projects use more than was bought. */
export function parseRemainingCell(text, context, units) {
  if (!hasMinusSign(text)) {
    return parseStockCell(text, context, units);
  }
  const magnitude = parseStockCell(text.slice(1), context, units);
  return hasValue(magnitude) ? { value: negateDecimal(magnitude.value) } : magnitude;
}
