import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';

import { buildBackupBytes, createDeviceWithPhotos } from '../../../dev/testing/backupFiles';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildFabric, buildRestock } from '../../../dev/testing/recordBuilders';
import { shareBackup } from './shareBackup';

const photoId = randomUUID();
const fabric = buildFabric({ name: 'Honey gingham', photoIds: [photoId] });

test('names the file after the current date', async () => {
  const { store, services } = createTestStore();

  await store.dispatch(shareBackup());

  expect(services.sharing.sharedFiles[0].fileName).toBe('pintuck-backup-2026-06-15.zip');
});

test('stores a photo that two records share once', async () => {
  const bytes = await buildBackupBytes({
    fabric: [fabric, buildFabric({ receiptPhotoIds: [photoId] })],
  });

  expect(Object.keys(unzipSync(bytes))).toEqual([
    `photos/${photoId}.jpg`,
    `photos/${photoId}-thumbnail.jpg`,
    'stash.json',
  ]);
});

test('reads a photo file only after the previous one was consumed', async () => {
  const { store, services } = createDeviceWithPhotos({ fabric: [fabric] });
  const photoBytes = new Uint8Array(8);
  const events = [];
  services.photoFiles.readBytes = async () => {
    events.push('read');
    return photoBytes;
  };
  services.sharing.shareFile = async ({ chunks }) => {
    for await (const chunk of chunks) {
      if (chunk === photoBytes) {
        events.push('consumed');
      }
    }
  };

  await store.dispatch(shareBackup());

  expect(events).toEqual(['read', 'consumed', 'read', 'consumed']);
});

describe('omitted photos', () => {
  async function getOmittedPhotos({ store }) {
    return (await store.dispatch(shareBackup())).omittedPhotos;
  }

  test('include a photo that is not on the device', async () => {
    const device = createTestStore({ records: { fabric: [fabric] } });

    expect(await getOmittedPhotos(device)).toEqual({
      photoCount: 1,
      recordNames: ['Honey gingham'],
    });
  });

  test('include a photo whose file cannot be read', async () => {
    const device = createDeviceWithPhotos({ fabric: [fabric] });
    jest.spyOn(device.services.photoFiles, 'readBytes').mockRejectedValueOnce(new Error('EIO'));

    expect(await getOmittedPhotos(device)).toMatchObject({ photoCount: 1 });
  });

  test('name the item of a restock whose receipt is missing', async () => {
    const item = buildFabric({ name: 'Indigo denim' });
    const restock = buildRestock({ itemId: item.id, receiptPhotoIds: [photoId] });
    const device = createTestStore({ records: { fabric: [item], restock: [restock] } });

    expect(await getOmittedPhotos(device)).toMatchObject({ recordNames: ['Indigo denim'] });
  });

  test('exclude the photo of a deleted record', async () => {
    const device = createTestStore({ records: { fabric: [{ ...fabric, deleted: true }] } });

    expect(await getOmittedPhotos(device)).toMatchObject({ photoCount: 0 });
  });
});
