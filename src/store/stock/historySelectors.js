import { createSelector } from '@reduxjs/toolkit';

import { sumDecimals } from '../../domain/decimal';
import { groupByField } from '../../domain/grouping';
import { buildStockHistory, listPurchases } from '../../domain/stock/stockHistory';
import { selectRecordTable } from '../records/recordSelectors';
import {
  selectAdjustmentsByItemId,
  selectRestocksByItemId,
  selectUsesByItemId,
} from './stockSelectors';

// Each selector takes `(state, item)`, where `item` is a fabric or notion record.

export const selectStockHistory = createSelector(
  [(state, item) => item, selectRestocksByItemId, selectAdjustmentsByItemId, selectUsesByItemId],
  (item, restocks, adjustments, uses) =>
    buildStockHistory(item, {
      restocks: restocks.get(item.id),
      adjustments: adjustments.get(item.id),
      plannedUses: uses.planned.get(item.id),
      consumedUses: uses.consumed.get(item.id),
    }),
);

export const selectPurchases = createSelector([selectStockHistory], listPurchases);

/** Returns `{ project, quantity }` for each project that uses the item, most recent first. */
export const selectProjectUsages = createSelector(
  [selectStockHistory, (state) => selectRecordTable(state, 'project')],
  (history, projectsById) => {
    const materialUses = history
      .filter(({ type }) => type === 'materialUse')
      .map(({ record }) => record);
    return [...groupByField(materialUses, 'projectId')].map(([projectId, uses]) => ({
      project: projectsById[projectId],
      quantity: sumDecimals(uses.map(({ quantity }) => quantity)),
    }));
  },
);

/** Returns the projects that prevent deleting the item: those that are not completed. */
export const selectBlockingProjects = createSelector([selectProjectUsages], (usages) =>
  usages.map(({ project }) => project).filter(({ status }) => status !== 'completed'),
);
