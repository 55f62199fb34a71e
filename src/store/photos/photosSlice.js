import { createSlice } from '@reduxjs/toolkit';

/**
 * Paths are relative to the photo directory, because iOS moves the app container on update.
 * A path is absent until its file is on this device.
 *
 * @typedef {object} Photo
 * @property {string} id
 * @property {string} [localPath]
 * @property {string} [thumbnailPath]
 * @property {'local' | 'uploaded' | 'failed'} syncState
 */

export const photosSlice = createSlice({
  name: 'photos',
  initialState: {},
  reducers: {
    /** Payload: an array of `{ id, ...changedFields }`. */
    photosUpserted(state, { payload: photos }) {
      for (const photo of photos) {
        state[photo.id] = { ...state[photo.id], ...photo };
      }
    },
    photosRemoved(state, { payload: photoIds }) {
      for (const photoId of photoIds) {
        delete state[photoId];
      }
    },
  },
});

export const { photosUpserted, photosRemoved } = photosSlice.actions;
