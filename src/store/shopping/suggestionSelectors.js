import { createSelector } from '@reduxjs/toolkit';

import { excludeListedItems, listItemsToReorder } from '../../domain/shopping/suggestions';
import { selectStockItems } from '../stock/stockSelectors';
import { selectShoppingItems } from './shoppingSelectors';

// A selector of its own, so that a change to the shopping list does not scan the whole stock.
const selectItemsToReorder = createSelector(
  [(state) => selectStockItems(state, 'fabric'), (state) => selectStockItems(state, 'notion')],
  (fabrics, notions) => listItemsToReorder([...fabrics, ...notions]),
);

/** Returns the StockItems that are running low and are not on the shopping list. */
export const selectSuggestedStockItems = createSelector(
  [selectItemsToReorder, selectShoppingItems],
  excludeListedItems,
);
