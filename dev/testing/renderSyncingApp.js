import { act } from '@testing-library/react-native';

import { refreshDeviceState } from '../../src/store/device/deviceSlice';
import { saveRecord } from '../../src/store/records/saveRecords';
import { createFakeCloudAccount, createFakeCloudStore } from '../fakes/createFakeCloudStore';
import { createFakeSyncServices } from '../fakes/createFakeSyncServices';
import { renderApp } from './renderApp';
import { OWNER_KEY, START_TIME, waitForPropagation } from './syncDevices';

/** Runs `action`, then waits for the sync that follows it. Returns the result of `action`. */
export function actAndSync(action) {
  return act(async () => {
    const result = await action();
    await waitForPropagation();
    return result;
  });
}

/**
 * Renders `tab` with sync started, and waits for the first run.
 *
 * @param {object | null} [options.account] The iCloud account; `null` is signed out.
 * @param {import('../fakes/createFakeApi').Fault} [options.fault]
 */
export async function renderSyncingApp({
  account = createFakeCloudAccount([OWNER_KEY]),
  backend,
  fault,
  tab = 'Settings',
} = {}) {
  const syncServices = createFakeSyncServices({
    backend,
    cloudStore: createFakeCloudStore(account),
  });
  if (fault) {
    syncServices.api.addFault(fault);
  }
  const clock = { getTime: () => Date.now() };
  const app = await renderApp({ tab, services: { ...syncServices, clock } });
  jest.setSystemTime(START_TIME);
  await actAndSync(() => {
    app.store.dispatch(refreshDeviceState());
    app.syncController.start();
  });

  const saveAndSync = (type, record) =>
    actAndSync(() => app.store.dispatch(saveRecord(type, record)));
  return { ...app, saveAndSync };
}
