import { createSelector } from '@reduxjs/toolkit';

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
