import { createSelector } from '@reduxjs/toolkit';

import { sortStockItems } from '../../domain/stock/stockSorting';
import { calculateStockTotals } from '../../domain/stock/stockTotals';
import { listStoragePlaces } from '../../domain/stock/storagePlaces';
import { selectActiveRecords } from '../records/recordSelectors';
import { selectPreference } from '../settings/preferencesSlice';
import { selectStockItems } from './stockSelectors';

// Each selector takes `(state, kind)`.

export function selectStockLayout(state, kind) {
  return selectPreference(state, `${kind}Layout`);
}

export function selectStockSortOrder(state, kind) {
  return selectPreference(state, `${kind}SortOrder`);
}

export const selectSortedStockItems = createSelector(
  [selectStockItems, selectStockSortOrder],
  sortStockItems,
);

export const selectStockTotals = createSelector([selectStockItems], calculateStockTotals);

export const selectStoragePlaces = createSelector([selectActiveRecords], listStoragePlaces);
