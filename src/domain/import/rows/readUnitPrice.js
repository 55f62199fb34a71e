import { deriveUnitPrice, validatePriceLimit } from '../../money';
import { METRES_PER_YARD } from '../../units';
import { isSameCurrency } from '../cells/currencySigns';
import { parsePriceCell } from '../cells/priceCell';

const PRICE_COLUMNS = [
  { fieldName: 'unitPrice', columnBasis: 'unit' },
  { fieldName: 'price' },
  { fieldName: 'totalPrice', columnBasis: 'total' },
];
// The most that rounding to two decimals changes a price by.
const ROUNDING_ERROR = 0.00501;

/** A currency other than the app's stays in the notes, since no record field holds it. */
function parseCurrencyCell(text, { conventions }) {
  const sign = text.toUpperCase();
  return { value: sign, isKeptInNotes: !isSameCurrency(sign, conventions.currency) };
}

/**
 * Combines the price of a cell with `previousUnitPrice`, that of an earlier price column, if any.
 *
 * @returns {import('../../validation').ParseResult}
 */
function combinePrices(previousUnitPrice, { unitPrice, totalPrice }, quantity) {
  const cellUnitPrice = unitPrice ?? deriveUnitPrice(totalPrice, quantity);
  if (!previousUnitPrice) {
    return validatePriceLimit(cellUnitPrice);
  }
  const difference = Math.abs(Number(previousUnitPrice) - Number(cellUnitPrice));
  if (difference * Number(quantity) <= ROUNDING_ERROR) {
    return { value: previousUnitPrice };
  }
  // A unit price, possibly per yard, that was rounded from the total is less exact than the total.
  return difference * Number(METRES_PER_YARD) <= ROUNDING_ERROR
    ? validatePriceLimit(cellUnitPrice)
    : { error: 'Doesn’t agree with the row’s other price' };
}

/**
 * Returns the price per metre or piece: `'0'` when the row has none, and `null` while it awaits an
 * answer. Without a `purchase`, it only raises the questions of the price cells.
 */
export function readUnitPrice({ readOptionalCell, moveToNotes }, purchase) {
  const rowCurrencySign = readOptionalCell('currency', parseCurrencyCell).value;
  let unitPrice;
  for (const { fieldName, columnBasis } of PRICE_COLUMNS) {
    const options = { columnBasis, rowCurrencySign, purchaseUnit: purchase?.fileUnit };
    const price = readOptionalCell(fieldName, parsePriceCell, options);
    if (price.isPending) {
      return null;
    }
    const { value, error } = price.value
      ? combinePrices(unitPrice, price.value, purchase.quantity)
      : {};
    if (error) {
      moveToNotes(fieldName, error);
    }
    unitPrice = value ?? unitPrice;
  }
  return unitPrice ?? '0';
}
