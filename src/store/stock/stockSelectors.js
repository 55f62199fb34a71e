import { createSelector } from '@reduxjs/toolkit';

import { clampToZero } from '../../domain/decimal';
import { groupByField } from '../../domain/grouping';
import { calculateLineAmount } from '../../domain/money';
import { isActiveRecord } from '../../domain/records';
import { calculateStockLevel } from '../../domain/stock/stockLevel';
import { memoizeByRecord } from '../records/memoizeByRecord';
import { selectActiveRecords, selectRecord, selectRecordTable } from '../records/recordSelectors';
import { selectCurrencyDecimals } from '../settings/settingSelectors';

/**
 * A fabric or notion with its derived figures. Its identity changes only when one of them may have.
 *
 * @typedef {import('../../domain/stock/stockLevel').StockLevel & {
 *   id: string, kind: 'fabric' | 'notion', name: string, record: object, worth: string,
 *   shopIds: string[],
 * }} StockItem
 */

export const selectRestocksByItemId = createSelector(
  [(state) => selectActiveRecords(state, 'restock')],
  (restocks) => groupByField(restocks, 'itemId'),
);

export const selectAdjustmentsByItemId = createSelector(
  [(state) => selectActiveRecords(state, 'stockAdjustment')],
  (adjustments) => groupByField(adjustments, 'itemId'),
);

/** Returns `{ planned, consumed }` Maps. Uses of a deleted or missing project are in neither. */
export const selectUsesByItemId = createSelector(
  [
    (state) => selectActiveRecords(state, 'materialUse'),
    (state) => selectRecordTable(state, 'project'),
  ],
  (materialUses, projectsById) => {
    const plannedUses = [];
    const consumedUses = [];
    for (const materialUse of materialUses) {
      const project = projectsById[materialUse.projectId];
      if (isActiveRecord(project)) {
        const uses = project.status === 'want' ? plannedUses : consumedUses;
        uses.push(materialUse);
      }
    }
    return {
      planned: groupByField(plannedUses, 'itemId'),
      consumed: groupByField(consumedUses, 'itemId'),
    };
  },
);

const createStockItem = memoizeByRecord(
  (record, kind, restocks, adjustments, plannedUses, consumedUses, currencyDecimals) => {
    const level = calculateStockLevel(record, { restocks, adjustments, plannedUses, consumedUses });
    const worth = calculateLineAmount(
      clampToZero(level.remaining),
      level.unitPrice,
      currencyDecimals,
    );
    const shopIds = [record, ...(restocks ?? [])].map(({ shopId }) => shopId);
    return { id: record.id, kind, name: record.name, record, worth, shopIds, ...level };
  },
);

const selectStockItemGetter = createSelector(
  [selectRestocksByItemId, selectAdjustmentsByItemId, selectUsesByItemId, selectCurrencyDecimals],
  (restocks, adjustments, uses, currencyDecimals) => (kind, record) =>
    createStockItem(
      record,
      kind,
      restocks.get(record.id),
      adjustments.get(record.id),
      uses.planned.get(record.id),
      uses.consumed.get(record.id),
      currencyDecimals,
    ),
);

/** `(state, kind)` → the active StockItems of `kind`, unsorted. */
export const selectStockItems = createSelector(
  [selectActiveRecords, selectStockItemGetter, (state, kind) => kind],
  (records, getStockItem, kind) => records.map((record) => getStockItem(kind, record)),
);

/** Returns the StockItem, also of a deleted item, or `undefined` for a dangling `itemId`. */
export function selectStockItem(state, kind, itemId) {
  const record = selectRecord(state, kind, itemId);
  return record && selectStockItemGetter(state)(kind, record);
}
