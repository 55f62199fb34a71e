import { addPattern, openPatternList } from '../support/patternSteps';
import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

const LONGEST_NAME =
  'Reversible quilted riding coat with a detachable hood, welt pockets and a collar';

test('pattern list', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await openPatternList(app);
  await captureScreenAtAllSizes(app, 'patterns-list');

  await app.pressButton(/^Filter by size/);
  await app.getControl('checkbox', '18').click();
  await app.getControl('checkbox', 'XXL').click();
  await captureScreen(app, 'patterns-size-filter');

  await app.submitSheet(/^Show \d+ pattern/);
  await captureScreen(app, 'patterns-filtered');

  await app.getControl('searchbox', 'Search patterns').fill('ballgown');
  await captureScreen(app, 'patterns-no-results');
});

test('pattern card and form', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await openPatternList(app);
  await app.pressButton(/^Marlow dress/);
  await captureScreenAtAllSizes(app, 'pattern-detail');

  await app.getControl('heading', 'Notes').scrollIntoViewIfNeeded();
  await captureScreen(app, 'pattern-detail-end');

  await app.pressButton('Add sizes');
  await captureScreen(app, 'pattern-sizes-sheet');

  await app.submitSheet('Close');
  await app.pressButton('Edit');
  await captureScreenAtAllSizes(app, 'pattern-form-edit');
});

test('first pattern', async ({ app }) => {
  await openPatternList(app);
  await captureScreen(app, 'patterns-empty');

  await app.pressButton('Add pattern');
  await captureScreenAtAllSizes(app, 'pattern-form-new');

  await app.pressButton('Save pattern');
  await captureScreen(app, 'pattern-form-error');

  await app.pressButton('Cancel');
  await addPattern(app, { name: LONGEST_NAME });
  await captureScreenAtAllSizes(app, 'pattern-detail-name-only');
});
