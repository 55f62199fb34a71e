import { syncSkipped } from '../store/sync/syncStatusSlice';
import { createLiveUpdates } from './createLiveUpdates';
import { createScheduler } from './createScheduler';
import { createSession } from './createSession';
import { findOwnerKey, resolveAccount } from './identity/resolveAccount';
import { createTokenCache } from './identity/tokens';
import { createPhotoDownloader } from './photos/createPhotoDownloader';
import { createPhotoUploader } from './photos/createPhotoUploader';
import { verifyAllPhotoFiles } from './photos/photoFiles';
import { recordSyncFailure, syncAccount } from './syncAccount';
import { isUnexpectedError } from './syncErrors';

/**
 * @typedef {object} SyncContext
 * @property {object} store
 * @property {object} services
 * @property {(key: object, serverTime: number) => string} getToken
 * @property {() => boolean} isStopped
 * @property {(error: Error) => void} reportError Sends an unexpected error to the crash reporter.
 */

// A push of several batches, or of several photos, sends a burst of `changed` messages.
const CHANGE_DEBOUNCE_MS = 250;

/** Connects record sync, photo transfer and live updates. A stopped engine cannot be restarted. */
export function createSyncEngine({ store, services }) {
  let isStopped = false;
  let accountKeys = [];
  let nextAccountChoice = null;

  /** @type {SyncContext} */
  const context = {
    store,
    services,
    getToken: createTokenCache(),
    isStopped: () => isStopped,
    reportError(error) {
      if (isUnexpectedError(error)) {
        services.crashReporter.recordError(error);
      }
    },
  };
  const scheduler = createScheduler(runSync, context.reportError);
  const uploader = createPhotoUploader(context, getSession);
  const downloader = createPhotoDownloader(context, getSession);
  const liveUpdates = createLiveUpdates(services.clock, () =>
    scheduler.scheduleRun(CHANGE_DEBOUNCE_MS),
  );

  function getSession() {
    const key = findOwnerKey(store.getState(), accountKeys);
    return key ? createSession(context, key) : null;
  }

  async function readAccountState() {
    const accountChoice = nextAccountChoice;
    nextAccountChoice = null;
    const { accountState, keys } = await resolveAccount(context, accountChoice);
    accountKeys = keys;
    return accountState;
  }

  // Photos transfer after the run has ended, so that a large stash never delays an edit.
  async function runSync() {
    try {
      const accountState = await readAccountState();
      if (accountState !== 'ready') {
        liveUpdates.disconnect();
        store.dispatch(syncSkipped(accountState));
        return;
      }
      await syncAccount(context, accountKeys);
      liveUpdates.connect(getSession());
      uploader.startUploads();
    } catch (error) {
      await recordSyncFailure(context, error);
      throw error;
    } finally {
      downloader.startDownloads();
    }
  }

  return {
    scheduler,
    disconnectSocket: liveUpdates.disconnect,
    requestPhoto: (photoId) => downloader.requestPhoto(photoId).catch(context.reportError),
    restoreMissingPhotos: () =>
      verifyAllPhotoFiles(context).then(downloader.startDownloads, context.reportError),

    /** The next run applies `accountChoice`, so that the owner never changes during a run. */
    chooseAccount(accountChoice) {
      nextAccountChoice = accountChoice;
      return scheduler.forceRun();
    },

    stop() {
      isStopped = true;
      [scheduler, uploader, downloader].forEach((worker) => worker.stop());
      liveUpdates.disconnect();
    },
  };
}
