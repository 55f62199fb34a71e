import { randomUUID } from 'node:crypto';

import { createPickedFile } from '../../../dev/fakes/createFakeFilePicker';
import {
  buildBackupBytes,
  createDeviceWithPhotos,
  exportBackupBytes,
  modifyBackup,
  restoreBackupBytes,
} from '../../../dev/testing/backupFiles';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { getPhotoPaths } from '../../domain/photos';
import { selectPhoto } from '../photos/photoSelectors';
import { photosUpserted } from '../photos/photosSlice';
import { openBackup, restoreBackup } from './restoreThunks';

const photoId = randomUUID();
const { localPath } = getPhotoPaths(photoId);
const fabric = buildFabric({ photoIds: [photoId] });
const records = { fabric: [fabric] };

test('queues a restored photo for upload', async () => {
  const source = createDeviceWithPhotos(records);
  source.store.dispatch(photosUpserted([{ id: photoId, syncState: 'uploaded' }]));
  const { store } = createTestStore();

  await restoreBackupBytes(store, await exportBackupBytes(source));

  expect(selectPhoto(store.getState(), photoId).syncState).toBe('local');
});

test('copies only the files that the device lacks', async () => {
  const { store, services } = createDeviceWithPhotos(records);
  services.photoFiles.files.delete(localPath);
  const writeBytes = jest.spyOn(services.photoFiles, 'writeBytes');

  await restoreBackupBytes(store, await buildBackupBytes(records));

  expect(writeBytes.mock.calls.map(([path]) => path)).toEqual([localPath]);
});

test('skips a photo that a later edit removed from its record', async () => {
  const editedFabric = { ...fabric, photoIds: [], updatedAt: '2026-05-01T12:00:00.000Z' };
  const { store, services } = createTestStore({ records: { fabric: [editedFabric] } });

  await restoreBackupBytes(store, await buildBackupBytes(records));

  expect(services.photoFiles.files.size).toBe(0);
});

test('restores a photo whose bytes contain zip signatures', async () => {
  const photoBytes = Uint8Array.from(Buffer.from('PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'));
  const source = createDeviceWithPhotos(records);
  source.services.photoFiles.files.set(localPath, photoBytes);
  const { store, services } = createTestStore();

  await restoreBackupBytes(store, await exportBackupBytes(source));

  expect(services.photoFiles.files.get(localPath)).toEqual(photoBytes);
});

test.each(['../settings.json', 'photos/../../settings.json', '/tmp/a.jpg', 'photos/other.jpg'])(
  'writes no file for the entry name %s',
  async (entryName) => {
    const bytes = modifyBackup(await buildBackupBytes(records), {
      manifestFields: { photoEntryNames: [entryName] },
      entries: { [entryName]: new Uint8Array(4) },
    });
    const { store, services } = createTestStore();

    await restoreBackupBytes(store, bytes);

    expect(services.photoFiles.files.size).toBe(0);
  },
);

test('never reads more than one photo file from the backup at once', async () => {
  const photoSize = 100_000;
  const source = createDeviceWithPhotos({
    fabric: [fabric, buildFabric({ photoIds: [randomUUID()] })],
  });
  source.services.photoFiles.readBytes = async () => new Uint8Array(photoSize);
  const file = createPickedFile('backup.zip', await exportBackupBytes(source));
  const readBytes = jest.spyOn(file, 'readBytes');
  const { store } = createTestStore();

  const { backup } = await store.dispatch(openBackup(file));
  await store.dispatch(restoreBackup(backup));

  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(photoSize);
});

test('a failed write leaves no file and no change in the store', async () => {
  const { store, services } = createTestStore();
  const { writeBytes, files } = services.photoFiles;
  const previousState = store.getState();
  services.photoFiles.writeBytes = jest
    .fn()
    .mockImplementationOnce(writeBytes)
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(restoreBackupBytes(store, await buildBackupBytes(records))).rejects.toThrow(
    'ENOSPC',
  );

  expect(files.size).toBe(0);
  expect(store.getState()).toEqual(previousState);
});
