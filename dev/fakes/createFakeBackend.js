import { RECORD_TYPES } from '../../src/domain/records';
import { handleDownload, handleUpload } from './backend/mediaEndpoints';
import { handlePull, handlePush } from './backend/recordEndpoints';
import { verifyToken } from './backend/verifyToken';

const HANDLERS = {
  pushRecords: handlePush,
  pullRecords: handlePull,
  uploadPhoto: handleUpload,
  downloadPhoto: handleDownload,
};

const DEFAULT_SETTINGS = {
  recordTypes: RECORD_TYPES,
  maxRecordCount: 250_000,
  maxPhotoByteCount: 5 * 1024 ** 3,
};

function copyOwner({ rows, cursors, photos } = {}) {
  return { rows: new Map(rows), cursors: new Set(cursors), photos: new Map(photos) };
}

function copyOwners(ownersById) {
  return new Map([...ownersById].map(([ownerId, owner]) => [ownerId, copyOwner(owner)]));
}

/** The server's sync and media endpoints in memory. Devices reach it through `createFakeApi`. */
export function createFakeBackend(settingOverrides = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...settingOverrides };
  const subscriptions = new Set();
  let ownersById = new Map();
  let lastChangeTime = 0;

  function getOwner(ownerId) {
    if (!ownersById.has(ownerId)) {
      ownersById.set(ownerId, copyOwner());
    }
    return ownersById.get(ownerId);
  }

  function createCursor() {
    lastChangeTime = Math.max(Date.now(), lastChangeTime + 1);
    return new Date(lastChangeTime).toISOString();
  }

  function notifySubscribers(ownerId) {
    [...subscriptions]
      .filter((subscription) => subscription.ownerId === ownerId)
      .forEach((subscription) => subscription.onChange());
  }

  return {
    settings,

    /** Returns `{ status, data }`. `operation` is the name of an API client method. */
    handleRequest(operation, token, ...parameters) {
      const ownerId = verifyToken(token, Date.now());
      if (!ownerId) {
        return { status: 401, data: { detail: 'The token is invalid.' } };
      }
      const notifyOwner = () => notifySubscribers(ownerId);
      const context = { owner: getOwner(ownerId), settings, createCursor, notifyOwner };
      return HANDLERS[operation](context, ...parameters);
    },

    /** Returns the unsubscribe function, or `null` if `token` is invalid. */
    subscribe(token, onChange) {
      const subscription = { ownerId: verifyToken(token, Date.now()), onChange };
      if (!subscription.ownerId) {
        return null;
      }
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    listRecords: (ownerId) =>
      [...getOwner(ownerId).rows.values()].map((row) => JSON.parse(row.document)),
    listPhotoIds: (ownerId) => [...getOwner(ownerId).photos.keys()],
    createBackup: () => copyOwners(ownersById),
    restoreBackup(backup) {
      ownersById = copyOwners(backup);
    },
  };
}
