import { addShoppingItem, getShoppingRow, swipeShoppingRow } from '../support/shoppingSteps';
import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

const LONGEST_NAME =
  'Hand-dyed double gauze in faded indigo with tiny embroidered daisies, extra wide';

test('shopping list', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.openTab('Shopping');
  await captureScreenAtAllSizes(app, 'shopping');

  await swipeShoppingRow(app, 'Cotton lawn');
  await captureScreen(app, 'shopping-swiped');

  await app.getButton(/^Show \d+ more$/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'shopping-running-low');

  await getShoppingRow(app, 'Shell buttons').click();
  await captureScreenAtAllSizes(app, 'shopping-edit');
});

test('empty shopping list', async ({ app }) => {
  await app.openTab('Shopping');
  await captureScreen(app, 'shopping-empty');

  await app.pressButton('Add item');
  await captureScreen(app, 'shopping-add');

  await app.pressButton('Add to list');
  await captureScreen(app, 'shopping-add-errors');
});

test('shopping item with a long name and a high price', async ({ app }) => {
  await app.openTab('Shopping');
  await addShoppingItem(app, { name: LONGEST_NAME, amount: '1250', price: '999.99' });
  await captureScreenAtAllSizes(app, 'shopping-long-name');
});

test('items that a project needs', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.openTab('Projects');
  await app.pressButton(/^Winter cape/);
  await getShoppingRow(app, 'Horn toggles').scrollIntoViewIfNeeded();
  await captureScreen(app, 'shopping-need-to-buy');
});
