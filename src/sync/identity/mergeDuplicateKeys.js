import { listPhotoIds } from '../../domain/photos';
import { supersedesRecord } from '../../domain/records';
import { selectPhoto } from '../../store/photos/photoSelectors';
import { photosUpserted } from '../../store/photos/photosSlice';
import { recordsSaved } from '../../store/records/recordActions';
import { selectSyncState } from '../../store/sync/syncSelectors';
import { resetSync } from '../../store/sync/syncThunks';
import { createSession } from '../createSession';
import { downloadPhotoFiles, listMissingSizes } from '../photos/photoFiles';
import { pullPages } from '../records/pullRecords';

function isNewerThanLocal(state, { type, record }) {
  return supersedesRecord(record.updatedAt, state.records[type]?.[record.id]);
}

/** Saves the newer records of the session's owner as pending. Returns the ids of all its photos. */
async function copyRecords({ store }, session) {
  const photoIds = [];
  await pullPages(session, null, (pulledEntries) => {
    const entries = pulledEntries.filter((entry) => isNewerThanLocal(store.getState(), entry));
    if (entries.length > 0) {
      store.dispatch(recordsSaved({ entries }));
    }
    photoIds.push(...pulledEntries.flatMap(({ record }) => listPhotoIds(record)));
  });
  return new Set(photoIds);
}

async function copyPhoto(context, session, photoId) {
  const sizes = listMissingSizes(selectPhoto(context.store.getState(), photoId));
  if (sizes.length === 0) {
    return;
  }
  try {
    const photo = await downloadPhotoFiles(context, session, photoId, sizes);
    context.store.dispatch(photosUpserted([{ ...photo, syncState: 'local' }]));
  } catch (error) {
    // The device that still holds an absent photo uploads it once it has merged too.
    if (error.kind !== 'notFound') {
      throw error;
    }
  }
}

/**
 * Two devices of one account can each create a key before iCloud delivers the other's. Pulls the
 * records and photos of each newer key once, then gives the whole stash to the oldest.
 */
export async function mergeDuplicateKeys(context, [oldestKey, ...newerKeys]) {
  const { ownerId, mergedOwnerIds } = selectSyncState(context.store.getState());
  const unmergedKeys = newerKeys.filter((key) => !mergedOwnerIds.includes(key.ownerId));
  if (unmergedKeys.length === 0 && ownerId === oldestKey.ownerId) {
    return;
  }
  for (const key of unmergedKeys) {
    const session = createSession(context, key);
    for (const photoId of await copyRecords(context, session)) {
      await copyPhoto(context, session, photoId);
    }
  }
  context.store.dispatch(
    resetSync({ ownerId: oldestKey.ownerId, mergedOwnerIds: newerKeys.map((key) => key.ownerId) }),
  );
}
