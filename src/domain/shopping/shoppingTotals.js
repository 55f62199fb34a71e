import { sumDecimals } from '../decimal';
import { calculateLineAmount } from '../money';

export function listOpenItems(shoppingItems) {
  return shoppingItems.filter((shoppingItem) => !shoppingItem.bought);
}

export function calculateEstimatedPrice({ amount, estUnitPrice }, currencyDecimals) {
  return calculateLineAmount(amount, estUnitPrice, currencyDecimals);
}

/** Sums the rounded estimated prices of the `shoppingItems` that are not bought. */
export function calculateTotalToPay(shoppingItems, currencyDecimals) {
  return sumDecimals(
    listOpenItems(shoppingItems).map((item) => calculateEstimatedPrice(item, currencyDecimals)),
  );
}
