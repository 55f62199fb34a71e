import { createSlice } from '@reduxjs/toolkit';

import { recordsPulled, recordsSaved } from '../records/recordActions';

/** The sync state that is persisted together with the records. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    /** Record id → record type, for each edit that the server has not returned yet. */
    pendingIds: {},
    cursor: null,
    ownerId: null,
    lastSyncAt: null,
    /** Server time minus device time, in milliseconds. */
    serverClockOffset: 0,
  },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(recordsSaved, (state, { payload }) => {
        for (const { type, record } of payload.entries) {
          state.pendingIds[record.id] = type;
        }
      })
      .addCase(recordsPulled, (state, { payload }) => {
        for (const { record } of payload.entries) {
          delete state.pendingIds[record.id];
        }
        state.cursor = payload.cursor;
      });
  },
});
