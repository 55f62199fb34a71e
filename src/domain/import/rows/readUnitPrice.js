import { Big } from 'big.js';

import { deriveUnitPrice, validatePriceLimit } from '../../money';
import { hasValue } from '../cells/cellResult';
import { parseCurrencyCell, parsePriceCell } from '../cells/priceCell';
import { isLengthUnit, METRES_PER_UNIT } from '../cells/unitNames';

const PRICE_COLUMNS = [
  { fieldName: 'unitPrice', columnBasis: 'unit' },
  { fieldName: 'price' },
  { fieldName: 'totalPrice', columnBasis: 'total' },
];
// Shops price by the metre or the yard, whatever unit a length is noted in.
const PRICING_UNITS = {
  centimetres: 'metres',
  millimetres: 'metres',
  inches: 'yards',
  feet: 'yards',
};
const STORED_DECIMALS = 10;
// The most that rounding to two decimals changes a price by.
const ROUNDING_ERROR = 0.00501;

function convertToUnitPrice({ amount, basis, unit }, { quantity, fileUnit }) {
  if (basis === 'total') {
    return validatePriceLimit(deriveUnitPrice(amount, quantity));
  }
  const pricingUnit = unit ?? PRICING_UNITS[fileUnit] ?? fileUnit;
  if (isLengthUnit(pricingUnit) !== isLengthUnit(fileUnit)) {
    return { error: 'Its unit doesn’t go with the amount bought' };
  }
  const isStoredUnit = pricingUnit === 'metres' || !isLengthUnit(pricingUnit);
  return validatePriceLimit(
    isStoredUnit
      ? Big(amount).round(STORED_DECIMALS).toFixed()
      : deriveUnitPrice(amount, METRES_PER_UNIT[pricingUnit]),
  );
}

function parseUnitPriceCell(text, context, options) {
  const price = parsePriceCell(text, context, options);
  if (!hasValue(price)) {
    return price;
  }
  return options.purchase ? convertToUnitPrice(price.value, options.purchase) : {};
}

/** Returns the price to keep when a later column gives `otherPrice`, or `null` if they conflict. */
function reconcilePrices(unitPrice, otherPrice, quantity) {
  const difference = Math.abs(Number(unitPrice) - Number(otherPrice));
  if (difference * Number(quantity) <= ROUNDING_ERROR) {
    return unitPrice;
  }
  // The unit price was rounded from the total, which is therefore the exact figure.
  return difference * Number(METRES_PER_UNIT.yards) <= ROUNDING_ERROR ? otherPrice : null;
}

/**
 * Returns the price per metre or piece: `'0'` when the row has none, and `null` while it awaits an
 * answer. Without a `purchase`, it only raises the questions of the price cells.
 */
export function readUnitPrice(rowReader, purchase) {
  const rowCurrencySign = rowReader.readOptionalCell('currency', parseCurrencyCell).value;
  let unitPrice;
  for (const { fieldName, columnBasis } of PRICE_COLUMNS) {
    const options = { columnBasis, rowCurrencySign, purchase };
    const { value, isPending } = rowReader.readOptionalCell(fieldName, parseUnitPriceCell, options);
    if (isPending) {
      return null;
    }
    const reconciledPrice =
      unitPrice && value ? reconcilePrices(unitPrice, value, purchase.quantity) : value;
    if (reconciledPrice === null) {
      rowReader.moveToNotes(fieldName, 'Not the amount times the unit price');
    }
    unitPrice = reconciledPrice ?? unitPrice;
  }
  return unitPrice ?? '0';
}
