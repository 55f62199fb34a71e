import { act, screen } from '@testing-library/react-native';

import { createFakeCloudAccount } from '../../../dev/fakes/createFakeCloudStore';
import { deriveTestKey } from '../../../dev/fakes/testIdentity';
import { pressAlertButton, pressButton } from '../../../dev/testing/interactions';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { actAndSync, renderSyncingApp } from '../../../dev/testing/renderSyncingApp';
import { waitForPropagation } from '../../../dev/testing/syncDevices';
import { selectActiveRecords } from '../../store/records/recordSelectors';

const COPY_LABEL = 'Copy this stash to this account';
const SWITCH_LABEL = 'Switch to this account’s stash';

/** Syncs one fabric, then signs in to an account that holds `keys`. */
async function renderPausedApp(keys = [deriveTestKey('other owner')]) {
  const app = await renderSyncingApp();
  await app.saveAndSync('fabric', buildFabric());
  await actAndSync(() => app.services.cloudStore.setAccount(createFakeCloudAccount(keys)));
  return app;
}

test('offers only a copy when the account holds no key', async () => {
  await renderPausedApp([]);

  expect(screen.getByRole('button', { name: COPY_LABEL })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SWITCH_LABEL })).toBeNull();
});

test.each([
  [COPY_LABEL, 'Copy', 'Up to date', 1],
  [COPY_LABEL, 'Cancel', 'Sync paused', 1],
  [SWITCH_LABEL, 'Switch', 'Up to date', 0],
  [SWITCH_LABEL, 'Cancel', 'Sync paused', 1],
])('"%s", then %s, shows "%s" and leaves %i fabrics', async (label, answer, title, fabricCount) => {
  const { store, services } = await renderPausedApp();

  await pressButton(label);
  await pressAlertButton(services, answer);
  await act(waitForPropagation);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(selectActiveRecords(store.getState(), 'fabric')).toHaveLength(fabricCount);
});

test('warns that a switch loses the pending changes', async () => {
  const { services, saveAndSync } = await renderPausedApp();
  await saveAndSync('fabric', buildFabric());

  await pressButton(SWITCH_LABEL);

  expect(services.alerts.currentAlert.message).toMatch(/^1 change never synced and will be lost/);
});

test('warns of no loss when everything has synced', async () => {
  const { services } = await renderPausedApp();

  await pressButton(SWITCH_LABEL);

  expect(services.alerts.currentAlert.message).not.toMatch(/lost/);
});
