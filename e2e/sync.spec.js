import { randomUUID } from 'node:crypto';

import { addFabric } from './support/stockSteps';
import { changeCloudAccount, waitUntilSynced } from './support/syncSteps';
import { expect, test } from './support/test';

const LINEN = { name: 'Sage washed linen', length: '3' };
const DENIM = { name: 'Indigo denim', length: '2' };

/** Syncs LINEN, then signs `app` in to an account that holds DENIM. Returns that account's device. */
async function signInToOtherAccount(app, openDevice) {
  const otherProfile = `test-${randomUUID()}`;
  await addFabric(app, LINEN);
  const otherDevice = await openDevice({ profile: otherProfile });
  await addFabric(otherDevice, DENIM);
  await changeCloudAccount(app, otherProfile);
  await app.openTab('Settings');
  return otherDevice;
}

test('a fabric added offline reaches the second device on reconnection', async ({
  app,
  openDevice,
}) => {
  const secondDevice = await openDevice({ device: '2' });
  await app.page.context().setOffline(true);
  await addFabric(app, LINEN);
  await app.openTab('Settings');
  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getText('1 change waiting')).toBeVisible();
  await expect(secondDevice.getText('No fabrics yet')).toBeVisible();

  await app.page.context().setOffline(false);

  await expect(app.getText('Up to date')).toBeVisible();
  await expect(secondDevice.getText(LINEN.name)).toBeVisible();
});

test('an idle second device shows a new fabric without being touched', async ({
  app,
  openDevice,
}) => {
  const secondDevice = await openDevice({ device: '2' });
  await waitUntilSynced(secondDevice);
  await secondDevice.openTab('Fabrics');

  await addFabric(app, LINEN);

  await expect(secondDevice.getText(LINEN.name)).toBeVisible();
});

test('a signed-out device shows the banner and still saves', async ({ openDevice }) => {
  const app = await openDevice({ icloud: 'off' });

  await addFabric(app, LINEN);
  await app.restart();

  await expect(app.getText('Sync off — sign in to iCloud')).toBeVisible();
  await expect(app.getText(LINEN.name)).toBeVisible();
});

test('a stash reaches another account only once it is copied', async ({ app, openDevice }) => {
  const otherDevice = await signInToOtherAccount(app, openDevice);
  await expect(app.getText('Sync paused')).toBeVisible();
  await expect(otherDevice.getText(LINEN.name)).toHaveCount(0);

  await app.pressButton('Copy this stash to this account');
  await app.pressButton('Copy');

  await expect(otherDevice.getText(LINEN.name)).toBeVisible();
});

test('switching to another account’s stash replaces the local one', async ({ app, openDevice }) => {
  await signInToOtherAccount(app, openDevice);

  await app.pressButton('Switch to this account’s stash');
  await app.pressButton('Switch');
  await app.openTab('Fabrics');

  await expect(app.getText(DENIM.name)).toBeVisible();
  await expect(app.getText(LINEN.name)).toHaveCount(0);
});
