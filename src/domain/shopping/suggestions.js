import { isPositive } from '../decimal';
import { compareByName } from '../ordering';
import { getStockFields } from '../stock/itemFields';
import { normalizeName } from '../text';

// Every used-up item is at the default threshold of 0, and most of those are never bought again.
function needsReorder({ record, isLowStock, isOverused, planned }) {
  const hasThreshold = isPositive(getStockFields(record).lowThreshold);
  return hasThreshold ? isLowStock : isOverused && isPositive(planned);
}

/**
 * Returns the `stockItems` that reached a threshold above 0 or cannot cover their planned uses,
 * lowest `remainingRatio` first. Used-up items accumulate over the years, so they come last.
 */
export function listItemsToReorder(stockItems) {
  return stockItems
    .filter(needsReorder)
    .sort(
      (first, second) =>
        Number(first.isUsedUp) - Number(second.isUsedUp) ||
        first.remainingRatio - second.remainingRatio ||
        compareByName(first, second),
    );
}

function getNameKey({ kind, name }) {
  return `${kind}:${normalizeName(name)}`;
}

/** Removes the `stockItems` that one of `shoppingItems` links to or shares a kind and name with. */
export function excludeListedItems(stockItems, shoppingItems) {
  const listedIds = new Set(shoppingItems.map(({ itemId }) => itemId));
  const listedNameKeys = new Set(shoppingItems.map(getNameKey));
  return stockItems.filter(
    (stockItem) => !listedIds.has(stockItem.id) && !listedNameKeys.has(getNameKey(stockItem)),
  );
}
