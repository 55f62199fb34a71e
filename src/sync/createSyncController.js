import { createSyncEngine } from './createSyncEngine';
import { subscribeToTriggers } from './subscribeToTriggers';

/** The app's handle on sync. Before `start` and after `stop`, its other functions do nothing. */
export function createSyncController({ store, services }) {
  let engine = null;
  let unsubscribeFromTriggers = null;

  return {
    start() {
      if (engine) {
        return;
      }
      engine = createSyncEngine({ store, services });
      unsubscribeFromTriggers = subscribeToTriggers({ store, services }, engine);
      engine.scheduler.requestRun();
      engine.restoreMissingPhotos();
    },

    stop() {
      if (!engine) {
        return;
      }
      unsubscribeFromTriggers();
      engine.stop();
      engine = null;
    },

    /** Resolves when the records have synced or the run has failed. Never rejects. */
    async syncNow() {
      await engine?.scheduler.forceRun();
    },

    /** Downloads the missing files of `photoId` ahead of every other photo. */
    requestPhoto(photoId) {
      engine?.requestPhoto(photoId);
    },

    /** While sync is paused: adds this device's stash to the signed-in iCloud account. */
    async copyStashToAccount() {
      await engine?.chooseAccount('copy');
    },

    /** While sync is paused: replaces this device's stash with that of the signed-in account. */
    async switchToAccountStash() {
      await engine?.chooseAccount('switch');
    },
  };
}
