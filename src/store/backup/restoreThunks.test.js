import { randomUUID } from 'node:crypto';

import { buildSampleStash } from '../../../dev/sample/buildSampleStash';
import {
  buildBackupBytes,
  createDeviceWithPhotos,
  exportBackupBytes,
  openBackupBytes,
  restoreBackupBytes,
} from '../../../dev/testing/backupFiles';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildFabric, buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { CorruptBackupError } from '../../domain/backup/backupErrors';
import { isLaterTimestamp } from '../../domain/records';
import { runLaunchTasks } from '../launchThunks';
import { selectActiveRecords, selectRecord } from '../records/recordSelectors';
import { saveRecord } from '../records/saveRecords';
import { restoreBackup } from './restoreThunks';

const LATER_TIMESTAMP = '2026-05-01T12:00:00.000Z';
const fabric = buildFabric({ photoIds: [randomUUID()] });
const shoppingItem = buildShoppingItem();
let backupBytes;

beforeAll(async () => {
  backupBytes = await buildBackupBytes({ fabric: [fabric], shoppingItem: [shoppingItem] });
});

function getContent({ store, services }) {
  const { records, photos } = store.getState();
  return { records, photos, files: new Map(services.photoFiles.files) };
}

function getStoredFabric(store) {
  return selectRecord(store.getState(), 'fabric', fabric.id);
}

test('a backup restored into an empty app equals the original, photos included', async () => {
  const source = createDeviceWithPhotos(buildSampleStash(Date.parse(LATER_TIMESTAMP)));
  const target = createTestStore();
  await source.store.dispatch(runLaunchTasks());
  await target.store.dispatch(runLaunchTasks());
  const [{ id }] = selectActiveRecords(source.store.getState(), 'fabric');
  source.store.dispatch(saveRecord('fabric', { id, deleted: true, notes: 'Шёлк, crêpe 🧵' }));

  await restoreBackupBytes(target.store, await exportBackupBytes(source));

  expect(getContent(target)).toEqual(getContent(source));
});

test('marks restored records as pending for sync', async () => {
  const { store } = createTestStore();

  await restoreBackupBytes(store, backupBytes);

  expect(Object.keys(store.getState().sync.pendingIds)).toEqual([fabric.id, shoppingItem.id]);
});

test('restoring the same backup again changes nothing', async () => {
  const { store } = createTestStore();
  await restoreBackupBytes(store, backupBytes);
  const previousState = store.getState();

  await restoreBackupBytes(store, backupBytes);

  expect(store.getState()).toBe(previousState);
});

test('keeps a record that was edited after the backup', async () => {
  const editedFabric = { ...fabric, name: 'Renamed linen', updatedAt: LATER_TIMESTAMP };
  const { store } = createTestStore({ records: { fabric: [editedFabric] } });

  await restoreBackupBytes(store, backupBytes);

  expect(getStoredFabric(store)).toEqual(editedFabric);
});

test('opening a backup changes nothing', async () => {
  const device = createTestStore();

  await openBackupBytes(device.store, backupBytes);

  expect(getContent(device)).toEqual(getContent(createTestStore()));
});

test('a flipped byte in the last photo file changes nothing', async () => {
  const device = createTestStore();
  const corruptBytes = backupBytes.with(Buffer.from(backupBytes).lastIndexOf('JPEG data'), 0);

  await expect(restoreBackupBytes(device.store, corruptBytes)).rejects.toThrow(CorruptBackupError);

  expect(getContent(device)).toEqual(getContent(createTestStore()));
});

describe('a record deleted since the backup', () => {
  const deletion = { deleted: true, updatedAt: LATER_TIMESTAMP };
  const records = {
    fabric: [{ ...fabric, ...deletion, name: 'Renamed linen' }],
    shoppingItem: [{ ...shoppingItem, ...deletion }],
  };

  test('stays deleted unless its type is chosen', async () => {
    const { store } = createTestStore({ records });

    await restoreBackupBytes(store, backupBytes, ['shoppingItem']);

    expect(getStoredFabric(store).deleted).toBe(true);
  });

  test('returns with the fields that it had when it was deleted', async () => {
    const { store } = createTestStore({ records });

    await restoreBackupBytes(store, backupBytes, ['fabric']);

    expect(getStoredFabric(store)).toMatchObject({ deleted: false, name: 'Renamed linen' });
  });

  test('returns with a later updatedAt than its tombstone', async () => {
    const { store } = createTestStore({ records });

    await restoreBackupBytes(store, backupBytes, ['fabric']);

    expect(isLaterTimestamp(getStoredFabric(store).updatedAt, LATER_TIMESTAMP)).toBe(true);
  });

  test('keeps an edit that arrives while photos are copied', async () => {
    const { store, services } = createTestStore({ records });
    const { backup } = await openBackupBytes(store, backupBytes);
    services.photoFiles.writeBytes = async () =>
      store.dispatch(saveRecord('fabric', { id: fabric.id, deleted: false, name: 'Latest name' }));

    await store.dispatch(restoreBackup(backup, ['fabric']));

    expect(getStoredFabric(store).name).toBe('Latest name');
  });
});
