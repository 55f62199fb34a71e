import { createSelector } from '@reduxjs/toolkit';

import { selectActiveRecord } from '../records/recordSelectors';
import { selectPurchases } from './historySelectors';
import { selectStockItem } from './stockSelectors';

/** `(state, stockItem)` → the shopping item fields that repeat its last purchase. */
export const selectReorderFields = createSelector(
  [(state, stockItem) => stockItem, (state, stockItem) => selectPurchases(state, stockItem.record)],
  ({ id, kind, name, unit }, [lastPurchase]) => ({
    itemId: id,
    kind,
    name,
    unit,
    amount: lastPurchase.quantity,
    estUnitPrice: lastPurchase.unitPrice,
    shopId: lastPurchase.shopId ?? null,
  }),
);

/** Returns the StockItem that `shoppingItem` was listed for, if it exists and has the same unit. */
export function selectLinkedStockItem(state, shoppingItem) {
  if (!shoppingItem || !selectActiveRecord(state, shoppingItem.kind, shoppingItem.itemId)) {
    return undefined;
  }
  const stockItem = selectStockItem(state, shoppingItem.kind, shoppingItem.itemId);
  return stockItem.unit === shoppingItem.unit ? stockItem : undefined;
}
