import { createSelector } from '@reduxjs/toolkit';

import { listPhotoIds, RECORD_TYPES_WITH_PHOTOS } from '../../domain/photos';
import { selectRecordTable } from '../records/recordSelectors';

export function selectPhotoTable(state) {
  return state.photos;
}

export function selectPhoto(state, photoId) {
  return state.photos[photoId];
}

/** Returns the Set of photo ids that any record refers to. Tombstones count, so that Undo works. */
export const selectReferencedPhotoIds = createSelector(
  RECORD_TYPES_WITH_PHOTOS.map((type) => (state) => selectRecordTable(state, type)),
  (...tables) => new Set(tables.flatMap(Object.values).flatMap(listPhotoIds)),
);
