import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeCloudAccount } from '../../dev/fakes/createFakeCloudStore';
import { renderApp } from '../../dev/testing/renderApp';
import { actAndSync, renderSyncingApp } from '../../dev/testing/renderSyncingApp';
import { waitForPropagation } from '../../dev/testing/syncDevices';
import { deviceStateChanged } from '../store/device/deviceSlice';

const SLOW_PULL = { operation: 'pullRecords', responseDelayMs: 5000, count: 1 };

test('shows no banner before iCloud has been read', async () => {
  await renderApp();

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['iCloud is signed out', { account: null }],
  ['the server answers 401', { fault: { status: 401 } }],
])('asks the owner to sign in when %s', async (description, options) => {
  await renderSyncingApp(options);

  expect(screen.getByRole('alert', { name: 'Sync off — sign in to iCloud' })).toBeOnTheScreen();
});

test('removes the banner after sign-in', async () => {
  const { services } = await renderSyncingApp({ account: null });

  await actAndSync(() => services.cloudStore.setAccount(createFakeCloudAccount()));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('says that sync is paused after an account change', async () => {
  const { services } = await renderSyncingApp();

  await actAndSync(() => services.cloudStore.setAccount(createFakeCloudAccount()));

  expect(screen.getByRole('alert', { name: 'Sync paused — see Settings' })).toBeOnTheScreen();
});

test('shows the progress of a slow first sync', async () => {
  await renderSyncingApp({ fault: SLOW_PULL });

  await act(waitForPropagation);

  expect(screen.getByRole('alert', { name: /^Fetching your stash/ })).toBeOnTheScreen();
});

test('removes the progress when the first sync ends', async () => {
  await renderSyncingApp({ fault: SLOW_PULL });

  await act(() => jest.advanceTimersByTimeAsync(SLOW_PULL.responseDelayMs));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('says that changes are not saved after a storage error', async () => {
  const { store } = await renderApp();

  await act(async () => store.dispatch(deviceStateChanged({ hasStorageError: true })));

  expect(screen.getByRole('alert', { name: /^Changes not saved yet/ })).toBeOnTheScreen();
});

test('announces a storage error to VoiceOver', async () => {
  const { store } = await renderApp();

  await act(async () => store.dispatch(deviceStateChanged({ hasStorageError: true })));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Changes not saved yet/),
  );
});
