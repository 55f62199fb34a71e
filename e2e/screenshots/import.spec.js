import { getFixturePath, previewSpreadsheet } from '../support/importSteps';
import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

function scrollToHeading(app, name) {
  return app.getControl('heading', name).evaluate((heading) => heading.scrollIntoView());
}

test('import', async ({ app }) => {
  await app.pressButton('Import a spreadsheet');
  await captureScreenAtAllSizes(app, 'import-start');

  await app.chooseFiles('Choose a file', getFixturePath('fabrics-yards.csv'));
  await app.getControl('radio', 'Unit price').click();
  await captureScreenAtAllSizes(app, 'import-questions');

  await app.getControl('radio', 'Use as they are').click();
  await app.getControl('radio', 'Month first').click();
  await scrollToHeading(app, 'Preview');
  await captureScreenAtAllSizes(app, 'import-rows');

  await app.pressButton('Review columns');
  await captureScreenAtAllSizes(app, 'import-columns');

  await app.pressButton(/^Planned for:/);
  await captureScreen(app, 'import-column-picker');
});

test('import of a file with unknown columns', async ({ app }) => {
  const buffer = Buffer.from('Stoff;Länge;Laden\nLeinen;2,5 m;Markt');
  await previewSpreadsheet(app, { name: 'stoffe.csv', mimeType: 'text/csv', buffer });
  await captureScreen(app, 'import-unmatched');
});

test('import of a workbook', async ({ app }) => {
  const buffer = Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x00, 0xff]);
  await previewSpreadsheet(app, { name: 'stash.xlsx', mimeType: 'application/zip', buffer });
  await captureScreen(app, 'import-refused');
});

test('export', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.openTab('Settings');
  await app.pressButton(/^Export/);
  await captureScreenAtAllSizes(app, 'export');
});
