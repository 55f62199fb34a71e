// Unlike an edit, a change that sync makes, such as the owner id, is written after a throttle.
const SYNC_WRITE_DELAY_MS = 1500;

/** Ends on Settings. */
export async function waitUntilSynced(app) {
  await app.openTab('Settings');
  await app.getText('Up to date').waitFor();
}

/** Relaunches the device signed in to the iCloud account `accountName`, or signed out for `off`. */
export async function changeCloudAccount(app, accountName) {
  const url = new URL(app.page.url());
  url.searchParams.set('icloud', accountName);
  await app.page.evaluate((href) => window.history.replaceState(null, '', href), url.href);
  await app.page.waitForTimeout(SYNC_WRITE_DELAY_MS);
  await app.restart();
}
