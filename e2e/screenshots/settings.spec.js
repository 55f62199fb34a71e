import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

async function openSampleSettings(openDevice) {
  const app = await openDevice(SAMPLE_QUERY);
  await app.openTab('Settings');
  return app;
}

test('settings', async ({ openDevice }) => {
  const app = await openSampleSettings(openDevice);
  await captureScreenAtAllSizes(app, 'settings');

  await app.pressButton(/^Lengths/);
  await captureScreen(app, 'settings-lengths');
  await app.submitSheet('Close');

  await app.pressButton(/^Appearance/);
  await captureScreen(app, 'settings-appearance');
  await app.submitSheet('Close');

  await app.getText(/Crashlytics/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-end');
});

test('currency', async ({ openDevice }) => {
  const app = await openSampleSettings(openDevice);
  await app.pressButton(/^Currency/);
  await captureScreenAtAllSizes(app, 'currency');

  await app.getControl('searchbox', 'Search currencies').fill('doubloon');
  await captureScreen(app, 'currency-no-results');
});

test('directory', async ({ openDevice }) => {
  const app = await openSampleSettings(openDevice);
  await app.pressButton(/^Material types/);
  await captureScreenAtAllSizes(app, 'directory');

  await app.pressButton('Delete Denim');
  await captureScreen(app, 'directory-delete');
  await app.pressButton('Cancel');

  await app.pressButton(/^Rename Denim/);
  await app.fillField('Name', 'canvas');
  await app.pressButton('Save');
  await captureScreen(app, 'directory-duplicate-name');
});

test('empty directory', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Shops/);
  await captureScreen(app, 'directory-empty');

  await app.pressButton('Add shop');
  await captureScreen(app, 'directory-add');
});
