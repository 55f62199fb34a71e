import { ApiError } from '../api/ApiError';
import { serverClockOffsetChanged } from '../store/sync/syncActions';
import { selectSyncState } from '../store/sync/syncSelectors';
import { selectSyncStatus } from '../store/sync/syncStatusSlice';
import { estimateClockOffset } from './clockOffset';
import { StaleSessionError } from './syncErrors';

/**
 * Returns the API as the owner of `key`. Each request resolves to its body or throws an ApiError.
 * The session becomes stale when sync stops or is reset, as it is on every change of owner. It
 * then sends nothing more and drops the responses that are still due.
 *
 * @param {import('./createSyncEngine').SyncContext} context
 */
export function createSession({ store, services, getToken, isStopped }, key) {
  const { api, clock } = services;
  const getClockOffset = () => selectSyncState(store.getState()).serverClockOffset;
  const getResetCount = () => selectSyncStatus(store.getState()).resetCount;
  const initialResetCount = getResetCount();

  const isActive = () => !isStopped() && getResetCount() === initialResetCount;
  const getCurrentToken = () => getToken(key, clock.getTime() + getClockOffset());

  function assertActive() {
    if (!isActive()) {
      throw new StaleSessionError();
    }
  }

  async function sendOnce(callApi) {
    assertActive();
    const sentAt = clock.getTime();
    const response = await callApi(getCurrentToken());
    assertActive();
    const times = { serverTime: response.serverTime, sentAt, receivedAt: clock.getTime() };
    const clockOffset = estimateClockOffset(getClockOffset(), times);
    if (clockOffset !== getClockOffset()) {
      store.dispatch(serverClockOffsetChanged(clockOffset));
    }
    return response;
  }

  async function sendRequest(callApi) {
    let response = await sendOnce(callApi);
    if (response.status === 401) {
      // If the device clock was the cause, the first response has corrected the offset.
      response = await sendOnce(callApi);
    }
    if (response.status >= 300) {
      throw new ApiError(response);
    }
    return response.data;
  }

  return {
    ownerId: key.ownerId,
    isActive,
    assertActive,
    pushRecords: (records) => sendRequest((token) => api.pushRecords(token, records)),
    pullRecords: (cursor) => sendRequest((token) => api.pullRecords(token, cursor)),
    uploadPhoto: (photoId, bytes) => sendRequest((token) => api.uploadPhoto(token, photoId, bytes)),
    downloadPhoto: (photoId, size) =>
      sendRequest((token) => api.downloadPhoto(token, photoId, size)),
    openEventSocket: (listeners) => api.openEventSocket(getCurrentToken(), listeners),
  };
}
