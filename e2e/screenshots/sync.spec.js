import { addFabric } from '../support/stockSteps';
import { changeCloudAccount, waitUntilSynced } from '../support/syncSteps';
import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

function rejectFabrics(route) {
  const { records } = route.request().postDataJSON();
  const rejectedRecords = records
    .filter(({ type }) => type === 'fabric')
    .map(({ id }) => ({ id, errors: {} }));
  return route.fulfill({ json: { rejectedRecords } });
}

async function addFabricWithPhoto(app) {
  await app.pressButton('New fabric');
  await app.chooseFiles('Add photo from library', 'assets/icon.png');
  await app.fillField('Name', 'Rust needlecord');
  await app.fillField('Length bought', '2');
  await app.page.getByTestId('photo').first().waitFor();
  await app.pressButton('Save fabric');
}

test('up to date, offline and paused', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await waitUntilSynced(app);
  await captureScreenAtAllSizes(app, 'sync-up-to-date');

  await app.page.context().setOffline(true);
  await addFabric(app, { name: 'Plum velvet', length: '2' });
  await app.openTab('Settings');
  await captureScreen(app, 'sync-offline');

  await app.page.context().setOffline(false);
  await changeCloudAccount(app, 'other');
  await app.openTab('Settings');
  await captureScreenAtAllSizes(app, 'sync-paused');
  await app.pressButton('Switch to this account’s stash');
  await captureScreen(app, 'sync-switch-account');
});

test('signed out', async ({ openDevice }) => {
  const app = await openDevice({ icloud: 'off' });
  await captureScreen(app, 'sync-signed-out-banner');
  await app.openTab('Settings');
  await captureScreen(app, 'sync-signed-out');
});

test('rejected records, failed photos and a server error', async ({ app }) => {
  await app.page.route('**/sync/push', rejectFabrics);
  await app.page.route('**/media/*', (route) => route.fulfill({ status: 500 }));
  await addFabricWithPhoto(app);
  await app.openTab('Settings');
  await app.getText(/^1 photo could not be uploaded/).waitFor();
  await captureScreenAtAllSizes(app, 'sync-incomplete');

  await app.page.route('**/sync/pull*', (route) => route.fulfill({ status: 500 }));
  await app.pressButton('Sync now');
  await captureScreen(app, 'sync-error');
});

test('first sync', async ({ app, openDevice }) => {
  await addFabricWithPhoto(app);
  await waitUntilSynced(app);
  const newDevice = await openDevice({ device: '2', icloud: 'off' });
  // A request that is never answered holds the first sync at its photos.
  await newDevice.page.route('**/media/*', () => {});
  await changeCloudAccount(newDevice, new URL(app.page.url()).searchParams.get('profile'));
  await newDevice.openTab('Settings');
  await captureScreenAtAllSizes(newDevice, 'sync-first');
});
