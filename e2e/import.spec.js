import { getFixturePath, previewSpreadsheet } from './support/importSteps';
import { expect, test } from './support/test';

async function importFabrics(app, path = getFixturePath('fabrics-semicolons.csv')) {
  await previewSpreadsheet(app, path);
  await app.pressButton('Import 3 fabrics');
}

test('imports a file in yards once its questions are answered', async ({ app }) => {
  await previewSpreadsheet(app, getFixturePath('fabrics-yards.csv'));

  await app.getControl('radio', 'Unit price').click();
  await app.getControl('radio', 'Use as they are').click();
  await app.getControl('radio', 'Month first').click();
  await app.pressButton('Import 4 fabrics');
  await app.restart();

  await expect(app.getText('Indigo chambray')).toBeVisible();
});

test('imports a file again after Undo', async ({ app }) => {
  await importFabrics(app);
  await app.pressButton('Undo');

  await importFabrics(app);

  await expect(app.getText('Crêpe de chine')).toBeVisible();
});

test('syncs an imported fabric and its remaining stock', async ({ app, openDevice }) => {
  await importFabrics(app);

  const secondDevice = await openDevice({ device: '2' });

  await expect(secondDevice.getButton(/^Sage washed linen.*1\.2 m/)).toBeVisible();
});

test('reads its own export back in another stash', async ({ app, openDevice }, testInfo) => {
  await importFabrics(app);
  await app.openTab('Settings');
  await app.pressButton(/^Export/);
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton('Export fabrics');
  const exportPath = testInfo.outputPath('fabrics.csv');
  await (await downloadPromise).saveAs(exportPath);
  const emptyApp = await openDevice({ profile: 'empty', backend: 'fake' });

  await importFabrics(emptyApp, exportPath);

  await expect(emptyApp.getButton(/^Sage washed linen.*1\.2 m/)).toBeVisible();
});
