import { sumDecimals } from '../decimal';
import { MAX_QUANTITY } from '../limits';
import { calculateShortfall } from '../stock/stockLevel';

function filterLinkedItems(shoppingItems, stockItem) {
  return shoppingItems.filter(
    ({ itemId, unit }) => itemId === stockItem.id && unit === stockItem.unit,
  );
}

/**
 * Returns the `shortfall` of using `quantity` of `stockItem` in place of `savedQuantity`, and the
 * `unlistedShortfall`, the part of it that `shoppingItems` do not cover. A bought shopping item
 * still counts as cover, because it is not in stock yet.
 */
export function calculateOveruse(stockItem, { quantity, savedQuantity = '0', shoppingItems }) {
  const available = sumDecimals([stockItem.remaining, savedQuantity]);
  const listedAmounts = filterLinkedItems(shoppingItems, stockItem).map(({ amount }) => amount);
  return {
    shortfall: calculateShortfall(quantity, available),
    unlistedShortfall: calculateShortfall(quantity, sumDecimals([available, ...listedAmounts])),
  };
}

/** Returns the fields that add `amount` to the project's open line for `stockItem`, or a new line. */
export function createShortfallItem(stockItem, { amount, projectId, shoppingItems }) {
  const openItem = filterLinkedItems(shoppingItems, stockItem).find(
    (shoppingItem) => shoppingItem.projectId === projectId && !shoppingItem.bought,
  );
  const combinedAmount = sumDecimals([amount, openItem?.amount ?? '0']);
  if (openItem && Number(combinedAmount) <= MAX_QUANTITY) {
    return { id: openItem.id, amount: combinedAmount };
  }
  return {
    name: stockItem.name,
    kind: stockItem.kind,
    amount,
    unit: stockItem.unit,
    estUnitPrice: stockItem.unitPrice,
    shopId: stockItem.record.shopId ?? null,
    itemId: stockItem.id,
    projectId,
    bought: false,
  };
}
