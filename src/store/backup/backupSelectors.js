import { createSelector } from '@reduxjs/toolkit';

import { listPhotoIds, RECORD_TYPES_WITH_PHOTOS } from '../../domain/photos';
import { RECORD_TYPES } from '../../domain/records';
import { selectActiveRecords, selectRecordTable } from '../records/recordSelectors';

/** Returns record type → records. Tombstones are included: a project shows a deleted item's name. */
export function selectBackupRecords(state) {
  return Object.fromEntries(
    RECORD_TYPES.map((type) => [type, Object.values(selectRecordTable(state, type))]),
  );
}

export const selectActivePhotoCount = createSelector(
  RECORD_TYPES_WITH_PHOTOS.map((type) => (state) => selectActiveRecords(state, type)),
  (...recordLists) => new Set(recordLists.flat().flatMap(listPhotoIds)).size,
);
