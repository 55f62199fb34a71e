import { createSelector } from '@reduxjs/toolkit';

import { EPOCH_TIMESTAMP } from '../../domain/records';

export const selectSyncState = (state) => state.sync;
export const selectLastSyncAt = (state) => state.sync.lastSyncAt;

const PENDING_INPUTS = [
  (state) => state.sync.pendingIds,
  (state) => state.records,
  (state) => state.syncStatus.rejections,
];

function listEntries(ids, pendingIds, tables) {
  return ids.map((id) => ({ type: pendingIds[id], record: tables[pendingIds[id]][id] }));
}

/** A rejection applies to one version, so editing the record makes it pushable again. */
function isRejected(record, rejections) {
  return rejections[record.id]?.updatedAt === record.updatedAt;
}

/** Returns a RecordEntry for each pending record that the server has not rejected. */
export const selectPushableEntries = createSelector(
  PENDING_INPUTS,
  (pendingIds, tables, rejections) =>
    listEntries(Object.keys(pendingIds), pendingIds, tables).filter(
      ({ record }) => !isRejected(record, rejections),
    ),
);

/** Returns `{ type, record, isOverQuota }` for each pending record that the server rejected. */
export const selectRejectedEntries = createSelector(
  PENDING_INPUTS,
  (pendingIds, tables, rejections) => {
    const ids = Object.keys(rejections).filter((id) => id in pendingIds);
    return listEntries(ids, pendingIds, tables)
      .filter(({ record }) => isRejected(record, rejections))
      .map((entry) => ({ ...entry, isOverQuota: rejections[entry.record.id].isOverQuota }));
  },
);

/** Counts the owner's own pushable edits. Defaults, which carry EPOCH_TIMESTAMP, are not edits. */
export const selectPendingEditCount = createSelector(
  [selectPushableEntries],
  (entries) => entries.filter(({ record }) => record.updatedAt !== EPOCH_TIMESTAMP).length,
);
