import { createSlice } from '@reduxjs/toolkit';

import { recordsSaved } from '../records/recordActions';
import { syncReset, syncSucceeded } from './syncActions';

/**
 * `noKey`: nothing to sync yet. `keyMissing`: iCloud holds no key, though this stash has an owner.
 * `otherAccount`: iCloud holds only keys of other owners.
 *
 * @typedef {'unknown' | 'signedOut' | 'noKey' | 'keyMissing' | 'otherAccount' | 'ready'} AccountState
 */

/** The outcome and progress of sync since launch. Not persisted. */
export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    /** @type {AccountState} */
    accountState: 'unknown',
    isSyncing: false,
    /** Why the last run failed: the `kind` of an ApiError, `offline` or `unexpected`. */
    errorKind: null,
    /** Record id → `{ updatedAt, isOverQuota }` of the version that the server rejected. */
    rejections: {},
    isOverPhotoQuota: false,
    /** The records received in a first sync, or `null` when none is in progress. */
    firstSyncRecordCount: null,
    /** Counts `recordsSaved` actions, so that a subscriber can tell an edit from a pull. */
    saveCount: 0,
    /** Counts `syncReset` actions. A response to a request from before a reset is dropped. */
    resetCount: 0,
  },
  reducers: {
    syncStarted(state) {
      state.accountState = 'ready';
      state.isSyncing = true;
    },
    syncSkipped(state, { payload: accountState }) {
      state.accountState = accountState;
      state.isSyncing = false;
      state.errorKind = null;
      state.firstSyncRecordCount = null;
    },
    syncFailed(state, { payload: errorKind }) {
      state.isSyncing = false;
      state.errorKind = errorKind;
    },
    recordsRejected(state, { payload: rejections }) {
      Object.assign(state.rejections, rejections);
    },
    photoQuotaChecked(state, { payload: isOverPhotoQuota }) {
      state.isOverPhotoQuota = isOverPhotoQuota;
    },
    firstSyncProgressed(state, { payload: recordCount }) {
      state.firstSyncRecordCount = (state.firstSyncRecordCount ?? 0) + recordCount;
    },
    firstSyncEnded(state) {
      state.firstSyncRecordCount = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(recordsSaved, (state) => {
        state.saveCount += 1;
      })
      .addCase(syncReset, (state) => {
        state.resetCount += 1;
        state.rejections = {};
      })
      .addCase(syncSucceeded, (state) => {
        state.isSyncing = false;
        state.errorKind = null;
      });
  },
  selectors: {
    selectSyncStatus: (state) => state,
    selectAccountState: (state) => state.accountState,
    selectIsSignedOut: (state) =>
      state.accountState === 'signedOut' || state.errorKind === 'unauthorized',
    selectIsSyncPaused: (state) => ['keyMissing', 'otherAccount'].includes(state.accountState),
  },
});

export const {
  syncStarted,
  syncSkipped,
  syncFailed,
  recordsRejected,
  photoQuotaChecked,
  firstSyncProgressed,
  firstSyncEnded,
} = syncStatusSlice.actions;
export const { selectSyncStatus, selectAccountState, selectIsSignedOut, selectIsSyncPaused } =
  syncStatusSlice.selectors;
