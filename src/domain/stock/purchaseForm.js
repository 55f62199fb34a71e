import { isPositive } from '../decimal';
import { deriveUnitPrice, validatePriceLimit } from '../money';
import {
  createNumericInput,
  parseMoneyInput,
  parseQuantityInput,
  parseUnitPriceInput,
} from '../numericInput';

/**
 * The amount and price of a purchase, as form values.
 *
 * @typedef {object} PurchaseValues
 * @property {import('../units').StoredUnit} unit
 * @property {import('../numericInput').NumericInput} quantity
 * @property {'unitPrice' | 'totalPrice'} priceMode The name of the price field that is in use.
 * @property {import('../numericInput').NumericInput} unitPrice
 * @property {import('../numericInput').NumericInput} totalPrice
 */

/** A price or threshold of 0 is shown as an empty field, which parses to 0 again. */
export function createZeroableInput(storedValue) {
  return isPositive(storedValue) ? createNumericInput(storedValue) : '';
}

/** @returns {PurchaseValues} */
export function createPurchaseValues({ unit, quantity, unitPrice }) {
  return {
    unit,
    quantity: createZeroableInput(quantity),
    priceMode: 'unitPrice',
    unitPrice: createZeroableInput(unitPrice),
    totalPrice: '',
  };
}

/**
 * Returns the ParseResults `{ quantity, unitPrice }`, or `{ quantity, totalPrice }` when either of
 * those two is invalid and no unit price can be derived from them.
 */
export function parsePurchaseValues(values, settings) {
  const options = { ...settings, unit: values.unit };
  const quantity = parseQuantityInput(values.quantity, options);
  if (values.priceMode === 'unitPrice') {
    return { quantity, unitPrice: parseUnitPriceInput(values.unitPrice, options) };
  }
  const totalPrice = parseMoneyInput(values.totalPrice, options);
  if (quantity.error || totalPrice.error) {
    return { quantity, totalPrice };
  }
  return {
    quantity,
    unitPrice: validatePriceLimit(deriveUnitPrice(totalPrice.value ?? '0', quantity.value)),
  };
}
