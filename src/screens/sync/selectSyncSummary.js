import { createSelector } from '@reduxjs/toolkit';

import { selectLocale, selectToday } from '../../store/device/deviceSlice';
import { selectFailedPhotoIds, selectLocalPhotoIds } from '../../store/sync/photoSyncSelectors';
import { selectFirstSyncProgress } from '../../store/sync/progressSelectors';
import {
  selectLastSyncAt,
  selectPendingEditCount,
  selectRejectedEntries,
} from '../../store/sync/syncSelectors';
import { selectSyncStatus } from '../../store/sync/syncStatusSlice';
import { formatFirstSyncProgress, formatLastSync, formatWaitingCounts } from './syncMessages';
import { ACCOUNT_SUMMARIES, ERROR_SUMMARIES, PROGRESS_SUMMARIES } from './syncSummaries';

const selectLastSyncText = createSelector(
  [selectLastSyncAt, selectToday, (state) => selectLocale(state).languageTag],
  formatLastSync,
);

function findBlockedSummary({ accountState, errorKind }) {
  if (errorKind) {
    return ERROR_SUMMARIES[errorKind] ?? ERROR_SUMMARIES.server;
  }
  return ACCOUNT_SUMMARIES[accountState];
}

function selectProgressSummary(state, waitingText) {
  const firstSyncProgress = selectFirstSyncProgress(state);
  if (firstSyncProgress) {
    return { ...PROGRESS_SUMMARIES.firstSync, detail: formatFirstSyncProgress(firstSyncProgress) };
  }
  const { isSyncing, accountState } = selectSyncStatus(state);
  if (isSyncing) {
    return PROGRESS_SUMMARIES.syncing;
  }
  if (waitingText) {
    return { ...PROGRESS_SUMMARIES.waiting, title: waitingText };
  }
  if (selectRejectedEntries(state).length > 0 || selectFailedPhotoIds(state).length > 0) {
    return PROGRESS_SUMMARIES.incomplete;
  }
  return accountState === 'unknown' ? PROGRESS_SUMMARIES.checking : PROGRESS_SUMMARIES.upToDate;
}

/** Returns `{ icon, tone, title, detail, waitingText, explanation }`. Compare with `shallowEqual`. */
export function selectSyncSummary(state) {
  const detail = selectLastSyncText(state);
  const waitingText = formatWaitingCounts(
    selectPendingEditCount(state),
    selectLocalPhotoIds(state).length,
  );
  const blockedSummary = findBlockedSummary(selectSyncStatus(state));
  return blockedSummary
    ? { detail, waitingText, ...blockedSummary }
    : { detail, ...selectProgressSummary(state, waitingText) };
}
