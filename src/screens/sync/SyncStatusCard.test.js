import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/createFakeBackend';
import { createFakeCloudAccount } from '../../../dev/fakes/createFakeCloudStore';
import { pressButton } from '../../../dev/testing/interactions';
import { buildFabric, buildStockAdjustment } from '../../../dev/testing/recordBuilders';
import { actAndSync, renderSyncingApp } from '../../../dev/testing/renderSyncingApp';
import { waitForPropagation } from '../../../dev/testing/syncDevices';
import { importPhoto } from '../../store/photos/photoThunks';
import { saveRecord } from '../../store/records/saveRecords';

const INVALID_NOTES = 'NUL: \u0000';

test('shows the time of the last sync', async () => {
  await renderSyncingApp();

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Last synced today at 12:00')).toBeOnTheScreen();
});

test('counts no default directory entry as a waiting change', async () => {
  await renderSyncingApp({ account: createFakeCloudAccount() });

  expect(screen.getByText('Ready to sync')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting/)).toBeNull();
});

test('shows an edit as waiting until it has synced', async () => {
  const { store } = await renderSyncingApp();

  await act(async () => store.dispatch(saveRecord('fabric', buildFabric())));

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

test('shows the waiting changes while offline', async () => {
  const { services, saveAndSync } = await renderSyncingApp();
  await actAndSync(() => services.network.setOnline(false));

  await saveAndSync('fabric', buildFabric());

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

test.each([
  [{ status: 500 }, /^The sync server had a problem/],
  [{ status: 429 }, /^The sync server is busy/],
  [{ status: 401 }, /^The sync server did not recognise this device/],
  [{ dropsRequest: true }, /^The sync server is not answering/],
])('explains the fault %j after Sync now, beside the last sync time', async (fault, message) => {
  const { services } = await renderSyncingApp();
  services.api.addFault(fault);

  await pressButton('Sync now');
  await act(waitForPropagation);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Last synced today at 12:00')).toBeOnTheScreen();
});

test('lists a rejected record by name', async () => {
  const { saveAndSync } = await renderSyncingApp();

  await saveAndSync('fabric', buildFabric({ name: 'Rust cord', notes: INVALID_NOTES }));

  expect(screen.getByText(/^1 item could not sync/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Rust cord/ })).toBeOnTheScreen();
});

test('opens the fabric of a rejected stock adjustment', async () => {
  const { saveAndSync } = await renderSyncingApp();
  const fabric = buildFabric({ name: 'Rust cord' });
  await saveAndSync('fabric', fabric);
  await saveAndSync(
    'stockAdjustment',
    buildStockAdjustment({ itemId: fabric.id, notes: INVALID_NOTES }),
  );

  await pressButton(/Rust cord/);

  expect(await screen.findByRole('heading', { name: 'Rust cord' })).toBeOnTheScreen();
});

test.each([
  ['a server error', { fault: { operation: 'uploadPhoto', status: 500 } }, /will try again/],
  ['the quota', { backend: createFakeBackend({ maxPhotoByteCount: 0 }) }, /space .* is full/],
])('names the fabric of a photo that failed because of %s', async (cause, options, advice) => {
  const { store, saveAndSync } = await renderSyncingApp(options);
  const photoId = await actAndSync(() =>
    store.dispatch(importPhoto({ uri: 'file:///cord.jpg' }, 'photo')),
  );

  await saveAndSync('fabric', buildFabric({ name: 'Rust cord', photoIds: [photoId] }));

  expect(screen.getByText(/^1 photo could not be uploaded/)).toHaveTextContent(advice);
  expect(screen.getByRole('button', { name: /Rust cord/ })).toBeOnTheScreen();
});
