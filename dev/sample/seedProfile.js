import { listPhotoIds } from '../../src/domain/photos';
import { openStore } from '../../src/store/persistence/openStore';
import { STORAGE_KEY } from '../../src/store/persistence/storedState';
import { photosUpserted } from '../../src/store/photos/photosSlice';
import { saveRecords } from '../../src/store/records/saveRecords';
import { buildLargeStash } from './buildLargeStash';
import { buildSampleStash } from './buildSampleStash';
import { listRecordEntries } from './listRecordEntries';
import { listSamplePhotos } from './listSamplePhotos';
import { storeSamplePhoto } from './photos/storeSamplePhoto';

const STASH_BUILDERS = new Map([
  ['sample', buildSampleStash],
  ['large', buildLargeStash],
]);

/** Stores the stash of `profile` on its first device, unless that device already has stored state. */
export async function seedProfile({ profile, device }, services) {
  const buildStash = STASH_BUILDERS.get(profile);
  if (!buildStash || device !== '1' || (await services.storage.getItem(STORAGE_KEY)) !== null) {
    return;
  }

  const nowMs = services.clock.getTime();
  const writes = listRecordEntries(buildStash(nowMs)).map((entry) => ({
    ...entry,
    updatedAt: entry.record.updatedAt,
  }));
  const photoIds = new Set(writes.flatMap(({ record }) => listPhotoIds(record)));
  const photos = await Promise.all(
    listSamplePhotos(nowMs)
      .filter(({ id }) => photoIds.has(id))
      .map((photo) => storeSamplePhoto(photo, services.photoFiles)),
  );

  const { store, flushStore } = await openStore(services);
  store.dispatch(photosUpserted(photos));
  store.dispatch(saveRecords(writes));
  await flushStore();
}
