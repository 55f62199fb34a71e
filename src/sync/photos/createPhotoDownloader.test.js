import { randomUUID } from 'node:crypto';

import {
  createSyncedDevices,
  setUpFakeTimers,
  waitForPropagation,
} from '../../../dev/testing/syncDevices';
import { selectFirstSyncProgress } from '../../store/sync/progressSelectors';

async function createUploadedPhotos(photoCount) {
  const environment = await createSyncedDevices();
  const photoIds = await environment.phone.addFabricWithPhotos(photoCount);
  await jest.advanceTimersByTimeAsync(30_000);
  return { ...environment, photoIds };
}

setUpFakeTimers();

test('gives another device the image’s bytes', async () => {
  const { phone, tablet, photoIds } = await createUploadedPhotos(1);

  const { localPath, syncState } = tablet.getState().photos[photoIds[0]];

  expect(syncState).toBe('uploaded');
  expect(tablet.photoFiles.files.get(localPath)).toEqual(phone.photoFiles.files.get(localPath));
});

test('downloads every thumbnail before any full image', async () => {
  const { addDevice } = await createUploadedPhotos(30);

  const newDevice = await addDevice();
  await jest.advanceTimersByTimeAsync(30_000);

  const sizes = newDevice.listRequests('downloadPhoto').map(([, size]) => size);
  expect(sizes).toEqual([...Array(30).fill('thumbnail'), ...Array(30).fill('full')]);
});

test('downloads a requested photo ahead of the queue', async () => {
  const { addDevice, photoIds } = await createUploadedPhotos(20);
  const fault = { operation: 'downloadPhoto', responseDelayMs: 1000 };
  const newDevice = await addDevice({ fault });

  newDevice.controller.requestPhoto(photoIds.at(-1));
  await jest.advanceTimersByTimeAsync(2000);

  expect(Object.keys(newDevice.getState().photos)).toEqual([photoIds.at(-1)]);
});

test('retries a photo that the server lacks with its own backoff', async () => {
  const { phone } = await createSyncedDevices();
  phone.addFabric({ photoIds: [randomUUID()] });

  for (let second = 0; second < 63; second += 1) {
    await phone.controller.syncNow();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(phone.listRequests('downloadPhoto').length).toBeGreaterThanOrEqual(5);
  expect(phone.listRequests('downloadPhoto').length).toBeLessThanOrEqual(7);
});

test('downloads a photo after an outage without a further sync', async () => {
  const { addDevice } = await createUploadedPhotos(1);
  const newDevice = await addDevice({ fault: { operation: 'downloadPhoto', dropsRequest: true } });
  await waitForPropagation();

  newDevice.api.clearFaults();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(newDevice.photoFiles.files.size).toBe(2);
});

test('reports a file that cannot be written, and stores no path for it', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const error = new Error('Disk is full');
  jest.spyOn(tablet.photoFiles, 'writeBytes').mockRejectedValue(error);

  await phone.addFabricWithPhotos(1);
  await waitForPropagation();

  expect(tablet.crashReporter.recordError).toHaveBeenCalledWith(error);
  expect(tablet.getState().photos).toEqual({});
});

describe('a file that has gone missing', () => {
  test('is downloaded again at the next launch', async () => {
    const { phone } = await createUploadedPhotos(1);
    phone.photoFiles.files.clear();

    await phone.restart();
    await waitForPropagation();

    expect(phone.photoFiles.files.size).toBe(2);
  });

  test('is downloaded again when its photo is requested', async () => {
    const { phone, photoIds } = await createUploadedPhotos(1);
    phone.photoFiles.files.clear();

    phone.controller.requestPhoto(photoIds[0]);
    await waitForPropagation();

    expect(phone.photoFiles.files.size).toBe(2);
  });
});

describe('first sync progress', () => {
  test('counts the downloaded thumbnails', async () => {
    const { addDevice } = await createUploadedPhotos(30);

    const newDevice = await addDevice();

    const progress = selectFirstSyncProgress(newDevice.getState());
    expect(progress).toEqual({ photoCount: 24, totalPhotoCount: 30 });
  });

  test('ends even though the server lacks a photo', async () => {
    const { phone, addDevice } = await createSyncedDevices();
    phone.addFabric({ photoIds: [randomUUID()] });
    await waitForPropagation();

    const newDevice = await addDevice();

    expect(selectFirstSyncProgress(newDevice.getState())).toBeNull();
  });
});
