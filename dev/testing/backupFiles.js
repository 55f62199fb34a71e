import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { MANIFEST_ENTRY_NAME } from '../../src/domain/backup/manifest';
import { getPhotoPaths } from '../../src/domain/photos';
import { openBackup, restoreBackup } from '../../src/store/backup/restoreThunks';
import { shareBackup } from '../../src/store/backup/shareBackup';
import { selectReferencedPhotoIds } from '../../src/store/photos/photoSelectors';
import { photosUpserted } from '../../src/store/photos/photosSlice';
import { createPickedFile } from '../fakes/createFakeFilePicker';
import { createTestStore } from './createTestStore';

/** Returns `{ store, services }` with `records`, and both files of each photo that they refer to. */
export function createDeviceWithPhotos(records) {
  const { store, services } = createTestStore({ records });
  for (const id of selectReferencedPhotoIds(store.getState())) {
    const paths = getPhotoPaths(id);
    for (const path of Object.values(paths)) {
      services.photoFiles.files.set(path, Uint8Array.from(strToU8(`JPEG data of ${path}`)));
    }
    store.dispatch(photosUpserted([{ id, ...paths, syncState: 'local' }]));
  }
  return { store, services };
}

export async function exportBackupBytes({ store, services }) {
  await store.dispatch(shareBackup());
  return services.sharing.sharedFiles.at(-1).bytes;
}

export function buildBackupBytes(records) {
  return exportBackupBytes(createDeviceWithPhotos(records));
}

export function openBackupBytes(store, bytes) {
  return store.dispatch(openBackup(createPickedFile('backup.zip', bytes)));
}

export async function restoreBackupBytes(store, bytes, undeleteTypes) {
  const { backup } = await openBackupBytes(store, bytes);
  await store.dispatch(restoreBackup(backup, undeleteTypes));
}

/** Reads the manifest with fflate's own reader, independently of the app's. */
export function extractManifest(bytes) {
  return JSON.parse(strFromU8(unzipSync(bytes)[MANIFEST_ENTRY_NAME]));
}

/** Zips the backup `bytes` again, with `manifestFields` and `entries` added or replaced. */
export function modifyBackup(bytes, { manifestFields, entries }) {
  const manifestBytes = strToU8(JSON.stringify({ ...extractManifest(bytes), ...manifestFields }));
  return zipSync({
    ...unzipSync(bytes),
    [MANIFEST_ENTRY_NAME]: Uint8Array.from(manifestBytes),
    ...entries,
  });
}
