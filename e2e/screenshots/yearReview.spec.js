import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

async function openYearReview(app) {
  await app.openTab('Settings');
  await app.pressButton('Year in review');
}

test('year in review', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await openYearReview(app);
  await app.selectPickerOption('Year', String(new Date().getFullYear() - 1));
  await captureScreenAtAllSizes(app, 'year-review');

  await app.pressButton(/^March: /);
  await captureScreen(app, 'year-review-month');

  await app.page.mouse.wheel(0, 2000);
  await captureScreenAtAllSizes(app, 'year-review-projects');

  await app.pressButton(/^Year: /);
  await captureScreen(app, 'year-review-picker');
});

test('empty year in review', async ({ app }) => {
  await openYearReview(app);
  await captureScreen(app, 'year-review-empty');
});
