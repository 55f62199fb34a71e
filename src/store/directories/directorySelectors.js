import { createSelector } from '@reduxjs/toolkit';

import { groupItemIdsByEntry } from '../../domain/directories';
import { compareByName } from '../../domain/ordering';
import { selectActiveRecord, selectActiveRecords } from '../records/recordSelectors';

/** `(state, directoryType)` → the active entries of that directory, by name. */
export const selectDirectoryEntries = createSelector(
  [
    (state) => selectActiveRecords(state, 'directoryEntry'),
    (state, directoryType) => directoryType,
  ],
  (entries, directoryType) =>
    entries.filter(({ type }) => type === directoryType).sort(compareByName),
);

/** Returns `undefined` when `entryId` is null, dangling or deleted. */
export function selectDirectoryEntryName(state, entryId) {
  return selectActiveRecord(state, 'directoryEntry', entryId)?.name;
}

const selectItemIdsByEntryId = createSelector(
  [
    (state) => selectActiveRecords(state, 'fabric'),
    (state) => selectActiveRecords(state, 'notion'),
    (state) => selectActiveRecords(state, 'restock'),
    (state) => selectActiveRecords(state, 'shoppingItem'),
  ],
  (fabrics, notions, restocks, shoppingItems) =>
    groupItemIdsByEntry({ fabrics, notions, restocks, shoppingItems }),
);

/** Returns the number of active items that use the entry `entryId`. */
export function selectEntryUsageCount(state, entryId) {
  return selectItemIdsByEntryId(state).get(entryId)?.size ?? 0;
}
