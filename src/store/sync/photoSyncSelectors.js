import { createSelector } from '@reduxjs/toolkit';

import { listPhotoIds, RECORD_TYPES_WITH_PHOTOS } from '../../domain/photos';
import { isActiveRecord } from '../../domain/records';
import { selectPhotoTable, selectReferencedPhotoIds } from '../photos/photoSelectors';

/** Returns a selector for the ids of the referenced photos whose Photo, if any, `isMatch`. */
function createPhotoIdSelector(isMatch) {
  return createSelector([selectReferencedPhotoIds, selectPhotoTable], (photoIds, photos) =>
    [...photoIds].filter((photoId) => isMatch(photos[photoId] ?? {})),
  );
}

export const selectLocalPhotoIds = createPhotoIdSelector(
  (photo) => photo.localPath && photo.syncState === 'local',
);

export const selectFailedPhotoIds = createPhotoIdSelector(
  (photo) => photo.localPath && photo.syncState === 'failed',
);

export const selectPhotoIdsWithoutThumbnail = createPhotoIdSelector(
  (photo) => !photo.thumbnailPath,
);

export const selectPhotoIdsWithOnlyThumbnail = createPhotoIdSelector(
  (photo) => photo.thumbnailPath && !photo.localPath,
);

/** Returns a RecordEntry for each active record that has a photo whose upload failed. */
export const selectEntriesWithFailedPhotos = createSelector(
  [selectFailedPhotoIds, (state) => state.records],
  (failedPhotoIds, tables) => {
    if (failedPhotoIds.length === 0) {
      return [];
    }
    const failedIdSet = new Set(failedPhotoIds);
    return RECORD_TYPES_WITH_PHOTOS.flatMap((type) =>
      Object.values(tables[type])
        .filter(isActiveRecord)
        .filter((record) => listPhotoIds(record).some((photoId) => failedIdSet.has(photoId)))
        .map((record) => ({ type, record })),
    );
  },
);
