import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

test('empty stock lists', async ({ app }) => {
  await captureScreenAtAllSizes(app, 'fabrics-empty');
  await app.openTab('Notions');
  await captureScreen(app, 'notions-empty');
});

test('fabric list', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await captureScreenAtAllSizes(app, 'fabrics-list');
  await app.pressButton('Show as grid');
  await captureScreenAtAllSizes(app, 'fabrics-grid');
  await app.pressButton('Sort and filter');
  await app.getControl('checkbox', 'Green').click();
  await captureScreen(app, 'fabrics-filter');
  await app.submitSheet(/^Show \d+ fabric/);
  await app.getControl('searchbox', 'Search fabrics').fill('lamé');
  await captureScreen(app, 'fabrics-no-results');
  await app.pressButton('Scan a barcode');
  await captureScreen(app, 'fabrics-scanner');
});

test('fabric detail', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.pressButton(/^Sage washed linen/);
  await captureScreenAtAllSizes(app, 'fabric-detail');
  await app.pressButton('Adjust');
  await captureScreen(app, 'fabric-adjust');
  await app.submitSheet('Close');
  await app.pressButton('Bought more');
  await captureScreen(app, 'fabric-restock');
  await app.pressButton('Cancel');
  await app.pressButton(/^View receipt 1/);
  await captureScreen(app, 'photo-viewer');
  await app.pressButton('Close');
  await app.pressButton('More actions');
  await captureScreen(app, 'fabric-menu');
});

test('fabric form', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.pressButton('New fabric');
  await captureScreenAtAllSizes(app, 'fabric-form-new');
  await app.pressButton('Cancel');
  await app.pressButton(/^Sage washed linen/);
  await app.pressButton('Edit');
  await app.fillField('Percentage 2', '35');
  await app.pressButton('Save fabric');
  await captureScreen(app, 'fabric-form-error');
  await app.getButton('Add receipt from camera').scrollIntoViewIfNeeded();
  await captureScreen(app, 'fabric-form-purchase');
  await app.pressButton(/^Shop:/);
  await captureScreen(app, 'fabric-form-picker');
});

test('notions', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.openTab('Notions');
  await captureScreen(app, 'notions-list');
  await app.pressButton(/^Brass snaps/);
  await captureScreen(app, 'notion-detail');
  await app.goBack();
  await app.pressButton('New notion');
  await captureScreen(app, 'notion-form');
});
