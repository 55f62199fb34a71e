import { hasMinusSign, isZero } from '../../decimal';
import { parsePrice } from '../../money';
import { hasValue, PENDING_RESULT } from './cellResult';
import { findCurrencySignOrCode, isSameCurrency } from './currencySigns';
import { parseNumberCell } from './numberCell';
import { findCellUnit } from './unitNames';

const FREE_PRICE = /^(free|gift|gifted)$/i;
// Such as "Price per half metre" or "Price per 10 cm".
const PARTIAL_UNIT_HEADER = /\bper (half|quarter|\d)/;
const UNIT_SUFFIX = /(?:\/|\b(?:per|a) ) ?([a-z]+)\.?$|\b(each|ea)\.?$/i;
// `12,-` is a whole price in much of Europe.
const SIGN_AND_NUMBER = /^([^\d.,]*|[a-z]+\. ?)([.,]?\d(?:.*\d)?)(?:[.,][-–])?(\D*)$/i;

/** Splits `$12.99/yd` into `{ numberText, currencySign, unit }`. Returns `null` for other text. */
export function splitPrice(text) {
  const unitMatch = UNIT_SUFFIX.exec(text);
  const unit = unitMatch ? findCellUnit(unitMatch[1] ?? unitMatch[2]) : undefined;
  const match = SIGN_AND_NUMBER.exec(unit ? text.slice(0, unitMatch.index) : text);
  if (!match) {
    return null;
  }
  const [, prefix, numberText, suffix] = match;
  const signText = `${prefix}${suffix}`.trim();
  const currencySign = signText ? findCurrencySignOrCode(signText) : undefined;
  return signText && !currencySign ? null : { numberText, currencySign, unit };
}

/**
 * Parses a price to `{ amount, basis, unit }`. `basis` is `unit` or `total`, and `unit` is set when
 * the cell or the header names one.
 *
 * @param {{ columnBasis?: 'unit' | 'total', rowCurrencySign?: string }} options
 */
export function parsePriceCell(text, context, { columnBasis, rowCurrencySign }) {
  if (hasMinusSign(text)) {
    return parsePrice(text, {});
  }
  const { column, conventions, requestAnswer } = context;
  if (PARTIAL_UNIT_HEADER.test(column.baseName)) {
    return { error: 'Not the price of one metre, yard or piece' };
  }
  const parts = splitPrice(FREE_PRICE.test(text) ? '0' : text);
  const amount = parts ? parseNumberCell(parts.numberText, context) : { error: 'Not a price' };
  if (!hasValue(amount)) {
    return amount;
  }
  if (isZero(amount.value)) {
    return { value: { amount: '0', basis: 'total' } };
  }

  const sign = parts.currencySign ?? rowCurrencySign ?? column.currencySign;
  const isForeign = Boolean(sign) && !isSameCurrency(sign, conventions.currency);
  const handling = isForeign ? requestAnswer('foreignPrices') : 'keep';
  if (handling === 'notes') {
    return { isKeptInNotes: true };
  }
  const unit = parts.unit ?? (columnBasis === 'total' ? undefined : column.unit);
  const basis = unit ? 'unit' : (columnBasis ?? requestAnswer('priceBasis'));
  return basis && handling ? { value: { amount: amount.value, basis, unit } } : PENDING_RESULT;
}

/** A currency other than the app's also stays in the notes, since no record field holds it. */
export function parseCurrencyCell(text, { conventions }) {
  const sign = text.toUpperCase();
  return { value: sign, isKeptInNotes: !isSameCurrency(sign, conventions.currency) };
}
