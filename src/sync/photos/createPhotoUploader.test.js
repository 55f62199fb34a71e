import {
  createSyncedDevices,
  OWNER_KEY,
  setUpFakeTimers,
  waitForPropagation,
} from '../../../dev/testing/syncDevices';
import { selectPhoto } from '../../store/photos/photoSelectors';
import { selectFailedPhotoIds } from '../../store/sync/photoSyncSelectors';

function getSyncState(device, photoId) {
  return selectPhoto(device.getState(), photoId).syncState;
}

setUpFakeTimers();

test('uploads a photo after the record that refers to it', async () => {
  const { phone } = await createSyncedDevices();

  const [photoId] = await phone.addFabricWithPhotos(1);
  await waitForPropagation();

  const operations = phone.api.requests.map(({ operation }) => operation);
  expect(operations.slice(0, 3)).toEqual(['pushRecords', 'pullRecords', 'uploadPhoto']);
  expect(getSyncState(phone, photoId)).toBe('uploaded');
});

test('does not upload a photo that no record refers to', async () => {
  const { phone } = await createSyncedDevices();
  await phone.importPhoto();

  await phone.controller.syncNow();
  await waitForPropagation();

  expect(phone.listRequests('uploadPhoto')).toEqual([]);
});

test('marks a refused photo as failed, and uploads the others', async () => {
  const { phone } = await createSyncedDevices();
  const [invalidId, validId] = await phone.addFabricWithPhotos(2);
  await phone.photoFiles.writeBytes(`${invalidId}.jpg`, Uint8Array.of(0));

  await waitForPropagation();

  expect(getSyncState(phone, invalidId)).toBe('failed');
  expect(getSyncState(phone, validId)).toBe('uploaded');
});

test('retries a failed photo at the next sync', async () => {
  const { phone } = await createSyncedDevices();
  phone.api.addFault({ operation: 'uploadPhoto', status: 500 });
  const [photoId] = await phone.addFabricWithPhotos(1);
  await waitForPropagation();
  phone.api.clearFaults();

  await phone.controller.syncNow();
  await waitForPropagation();

  expect(getSyncState(phone, photoId)).toBe('uploaded');
});

test('uploads three photos at a time', async () => {
  const { phone } = await createSyncedDevices();
  phone.api.addFault({ operation: 'uploadPhoto', requestDelayMs: 10_000 });

  await phone.addFabricWithPhotos(10);
  await waitForPropagation();

  expect(phone.listRequests('uploadPhoto')).toHaveLength(3);
});

test('syncs an edit while an upload is still running', async () => {
  const { phone, tablet } = await createSyncedDevices();
  phone.api.addFault({ operation: 'uploadPhoto', requestDelayMs: 60_000 });
  await phone.addFabricWithPhotos(1);
  await waitForPropagation();

  const fabric = phone.addFabric();
  await waitForPropagation();

  expect(tablet.getFabric(fabric.id)).toEqual(fabric);
});

test('uploads more photos than one batch holds, each once', async () => {
  const { backend, phone } = await createSyncedDevices();

  await phone.addFabricWithPhotos(60);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(backend.listPhotoIds(OWNER_KEY.ownerId)).toHaveLength(60);
  expect(phone.listRequests('uploadPhoto')).toHaveLength(60);
});

test('records that the photo quota is exceeded', async () => {
  const { backend, phone } = await createSyncedDevices();
  backend.settings.maxPhotoByteCount = 0;

  await phone.addFabricWithPhotos(1);
  await waitForPropagation();

  expect(phone.getState().syncStatus.isOverPhotoQuota).toBe(true);
});

test('stops retrying a photo whose file is gone', async () => {
  const { phone } = await createSyncedDevices();
  await phone.addFabricWithPhotos(1);
  phone.photoFiles.files.clear();

  await waitForPropagation();

  expect(selectFailedPhotoIds(phone.getState())).toEqual([]);
});
