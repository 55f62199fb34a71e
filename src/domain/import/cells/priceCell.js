import { Big } from 'big.js';

import { hasMinusSign, isZero } from '../../decimal';
import { deriveUnitPrice, parsePrice } from '../../money';
import { hasValue, PENDING_RESULT } from './cellResult';
import { isSameCurrency } from './currencySigns';
import { parseNumberCell } from './numberCell';
import { splitPrice } from './splitPrice';
import { isLengthUnit, METRES_PER_UNIT, UNIT_MISMATCH_ERROR } from './unitNames';

const FREE_PRICE = /^(free|gift|gifted)$/i;
// Such as "Price per half metre" or "Price per 10 cm".
const PARTIAL_UNIT_HEADER = /\bper (half|quarter|\d)/;
// Shops price by the metre or the yard, whatever unit a length is noted in.
const PRICING_UNITS = {
  centimetres: 'metres',
  millimetres: 'metres',
  inches: 'yards',
  feet: 'yards',
};
const STORED_DECIMALS = 10;

function convertUnitPrice(amount, statedUnit, purchaseUnit) {
  const unit = statedUnit ?? PRICING_UNITS[purchaseUnit] ?? purchaseUnit;
  if (isLengthUnit(unit) !== isLengthUnit(purchaseUnit)) {
    return { error: UNIT_MISMATCH_ERROR };
  }
  const unitPrice =
    isLengthUnit(unit) && unit !== 'metres'
      ? deriveUnitPrice(amount, METRES_PER_UNIT[unit])
      : Big(amount).round(STORED_DECIMALS).toFixed();
  return { value: { unitPrice } };
}

function parseAmount(text, context) {
  if (hasMinusSign(text)) {
    return parsePrice(text, {});
  }
  if (PARTIAL_UNIT_HEADER.test(context.column.baseName)) {
    return { error: 'Not the price of one metre, yard or piece' };
  }
  const parts = splitPrice(text);
  const amount = parts ? parseNumberCell(parts.numberText, context) : { error: 'Not a price' };
  return hasValue(amount) ? { value: { ...parts, amount: amount.value } } : amount;
}

/**
 * Parses a price to `{ totalPrice }`, or to `{ unitPrice }` per metre or piece. There is no value
 * for a price of 0, or while `purchaseUnit`, the unit of the amount bought, is unknown.
 *
 * @param {{ columnBasis?: 'unit' | 'total', rowCurrencySign?: string, purchaseUnit?: string }} options
 */
export function parsePriceCell(text, context, { columnBasis, rowCurrencySign, purchaseUnit }) {
  if (FREE_PRICE.test(text)) {
    return { isKeptInNotes: true };
  }
  const result = parseAmount(text, context);
  if (!hasValue(result)) {
    return result;
  }
  const { amount, currencySign, unit: cellUnit } = result.value;
  if (isZero(amount)) {
    return {};
  }

  const { column, conventions, requestAnswer } = context;
  const sign = currencySign ?? rowCurrencySign ?? column.currencySign;
  const isForeign = Boolean(sign) && !isSameCurrency(sign, conventions.currency);
  const handling = isForeign ? requestAnswer('foreignPrices') : 'keep';
  if (handling === 'notes') {
    return { isKeptInNotes: true };
  }
  const unit = cellUnit ?? (columnBasis === 'total' ? undefined : column.unit);
  const basis = unit ? 'unit' : (columnBasis ?? requestAnswer('priceBasis'));
  if (!handling || !basis) {
    return PENDING_RESULT;
  }
  if (!purchaseUnit) {
    return {};
  }
  return basis === 'total'
    ? { value: { totalPrice: amount } }
    : convertUnitPrice(amount, unit, purchaseUnit);
}
