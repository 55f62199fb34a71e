import { createSelector } from '@reduxjs/toolkit';

import { compareByCreation } from '../../domain/ordering';
import { orderMaterialOptions } from '../../domain/projects/materialUse';
import { calculateOveruse } from '../../domain/projects/overuse';
import { selectActiveRecord, selectActiveRecords } from '../records/recordSelectors';
import { selectStockItem, selectStockItems } from '../stock/stockSelectors';
import { selectUsesByProjectId } from './costSelectors';

const NO_OVERUSE = { shortfall: '0', unlistedShortfall: '0' };

/** `(state, projectId)` → the project's material uses, oldest first. */
export const selectProjectMaterialUses = createSelector(
  [selectUsesByProjectId, (state, projectId) => projectId],
  (usesByProjectId, projectId) =>
    [...(usesByProjectId.get(projectId) ?? [])].sort(compareByCreation),
);

/** `(state, kind)` → the StockItems that can be added to a project. */
export const selectMaterialOptions = createSelector([selectStockItems], orderMaterialOptions);

/** Returns `{ shortfall, unlistedShortfall }` for an unsaved use, whose `id` is absent if it is new. */
export function selectOveruse(state, { id, itemKind, itemId, quantity }) {
  if (!selectActiveRecord(state, itemKind, itemId)) {
    return NO_OVERUSE;
  }
  return calculateOveruse(selectStockItem(state, itemKind, itemId), {
    quantity,
    savedQuantity: selectActiveRecord(state, 'materialUse', id)?.quantity,
    shoppingItems: selectActiveRecords(state, 'shoppingItem'),
  });
}
