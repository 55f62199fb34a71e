import { createSelector } from '@reduxjs/toolkit';

import { sumDecimals } from '../../domain/decimal';
import { groupByField } from '../../domain/grouping';
import {
  groupShoppingItems,
  sortProjectsForShopping,
  sortShoppingItems,
} from '../../domain/shopping/shoppingGroups';
import { formatShoppingListText } from '../../domain/shopping/shoppingListText';
import { listOpenItems } from '../../domain/shopping/shoppingTotals';
import { selectDirectoryEntryName } from '../directories/directorySelectors';
import { selectQueuePositions } from '../projects/queueSelectors';
import { selectActiveRecords, selectRecordTable } from '../records/recordSelectors';
import { selectCurrencyDecimals, selectFormatters } from '../settings/settingSelectors';

export function selectShoppingItems(state) {
  return selectActiveRecords(state, 'shoppingItem');
}

/** Returns a Map from project id to the items not yet bought. A project with none has no entry. */
export const selectOpenShoppingItemsByProjectId = createSelector(
  [selectShoppingItems],
  (shoppingItems) => groupByField(sortShoppingItems(listOpenItems(shoppingItems)), 'projectId'),
);

/** Returns `{ groups, total, openCount, boughtCount }`. `total` excludes bought items. */
export const selectShoppingList = createSelector(
  [
    selectShoppingItems,
    (state) => selectRecordTable(state, 'project'),
    selectQueuePositions,
    selectCurrencyDecimals,
  ],
  (shoppingItems, projectsById, queuePositions, currencyDecimals) => {
    const groups = groupShoppingItems(shoppingItems, {
      projectsById,
      queuePositions,
      currencyDecimals,
    });
    const openCount = listOpenItems(shoppingItems).length;
    return {
      groups,
      total: sumDecimals(groups.map(({ subtotal }) => subtotal)),
      openCount,
      boughtCount: shoppingItems.length - openCount,
    };
  },
);

export function selectShoppingListText(state) {
  return formatShoppingListText(selectShoppingList(state), {
    formatters: selectFormatters(state),
    currencyDecimals: selectCurrencyDecimals(state),
    getShopName: (shopId) => selectDirectoryEntryName(state, shopId),
  });
}

/** `(state, currentProjectId)` → the projects that are not completed, and the current one. */
export const selectAssignableProjects = createSelector(
  [
    (state) => selectActiveRecords(state, 'project'),
    selectQueuePositions,
    (state, currentProjectId) => currentProjectId,
  ],
  (projects, queuePositions, currentProjectId) =>
    sortProjectsForShopping(
      projects.filter(({ id, status }) => status !== 'completed' || id === currentProjectId),
      queuePositions,
    ),
);
