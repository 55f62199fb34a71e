import { isPositive } from '../decimal';
import { calculateLineAmount, deriveUnitPrice, validatePriceLimit } from '../money';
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

/** Returns `{ unitPrice, totalPrice }`, or `null` while the amount or the price is invalid. */
export function calculatePurchasePrices(values, settings) {
  const { quantity, unitPrice } = parsePurchaseValues(values, settings);
  if (!quantity.value || !unitPrice?.value) {
    return null;
  }
  const totalPrice = calculateLineAmount(
    quantity.value,
    unitPrice.value,
    settings.currencyDecimals,
  );
  return { unitPrice: unitPrice.value, totalPrice };
}

/** Returns the values that change when the owner switches to the other price field. */
export function switchPriceMode(values, settings) {
  const priceMode = values.priceMode === 'unitPrice' ? 'totalPrice' : 'unitPrice';
  const prices = calculatePurchasePrices(values, settings);
  return {
    priceMode,
    [priceMode]: prices ? createZeroableInput(prices[priceMode]) : values[priceMode],
  };
}
