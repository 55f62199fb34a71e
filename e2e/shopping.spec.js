import { addProject } from './support/projectSteps';
import {
  addShoppingItem,
  getShoppingRow,
  swipeShoppingRow,
  tickShoppingItem,
} from './support/shoppingSteps';
import { expect, test } from './support/test';

const LAWN = { name: 'Cotton lawn', amount: '1.5', price: '8' };
const LINING = { name: 'Cupro lining', amount: '2', price: '11.50' };
const BUTTONS = { name: 'Shell buttons', kind: 'notion', amount: '8', price: '0.60' };

async function addShoppingItems(app, shoppingItems) {
  await app.openTab('Shopping');
  for (const shoppingItem of shoppingItems) {
    await addShoppingItem(app, shoppingItem);
  }
}

test('groups follow the sewing queue, with their subtotals and the grand total', async ({
  app,
}) => {
  await addProject(app, { name: 'Blouse', status: 'want' });
  await addProject(app, { name: 'Apron', status: 'want' });

  await addShoppingItems(app, [
    { ...LAWN, project: 'Apron' },
    { ...LINING, project: 'Blouse' },
    { ...BUTTONS, project: 'Blouse' },
  ]);

  const groupHeadings = app.page.getByRole('heading', { name: /: €/ });
  await expect(groupHeadings).toHaveText([/Blouse.*€27\.80/, /Apron.*€12\.00/]);
  await expect(app.page.getByLabel('Total to pay: €39.80, 3 items to buy')).toBeVisible();
});

test('a ticked item is struck through, moves down and leaves the total', async ({ app }) => {
  await addShoppingItems(app, [LAWN, LINING]);

  await tickShoppingItem(app, LAWN.name);

  const rows = app.page.getByRole('button', { name: / m, €/ });
  await expect(app.getText(LAWN.name)).toHaveCSS('text-decoration-line', 'line-through');
  await expect(rows).toContainText([LINING.name, LAWN.name]);
  await expect(app.page.getByLabel('Total to pay: €23.00, 1 item to buy')).toBeVisible();
});

test.describe('"To stock" on a swiped, bought fabric', () => {
  test.beforeEach(async ({ app }) => {
    await addShoppingItems(app, [{ ...LAWN, shop: 'Mill End' }]);
    await tickShoppingItem(app, LAWN.name);
    await swipeShoppingRow(app, LAWN.name);
    await app.pressButton('To stock');
  });

  test('prefills the name, length, price and shop', async ({ app }) => {
    await expect(app.getField('Name')).toHaveValue(LAWN.name);
    await expect(app.getField('Length bought')).toHaveValue('1.5');
    await expect(app.getField('Price per metre')).toHaveValue('8.00');
    await expect(app.getButton('Shop: Mill End')).toBeVisible();
  });

  test('replaces the line with a fabric on saving', async ({ app }) => {
    await app.pressButton('Save fabric');

    await expect(app.getText('Nothing to buy')).toBeVisible();
    await app.openTab('Fabrics');
    await expect(app.getButton(/^Cotton lawn/)).toContainText('1.5 m');
  });
});

test('a swipe reveals the actions without opening the edit sheet', async ({ app }) => {
  await addShoppingItems(app, [LAWN]);

  await swipeShoppingRow(app, LAWN.name);

  await app.getButton('To stock').click({ trial: true });
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('swiping a second row closes the first', async ({ app }) => {
  await addShoppingItems(app, [LAWN, LINING]);
  await swipeShoppingRow(app, LAWN.name);

  await swipeShoppingRow(app, LINING.name);

  await expect(app.getControl('checkbox', LAWN.name)).toBeInViewport();
  await expect(app.page.getByRole('button', { name: 'To stock' })).toHaveCount(1);
});

test('Delete on a swiped row removes only that item', async ({ app }) => {
  await addShoppingItems(app, [LAWN, LINING]);
  await swipeShoppingRow(app, LAWN.name);

  await app.pressButton('Delete');

  await expect(getShoppingRow(app, LAWN.name)).toBeHidden();
  await expect(getShoppingRow(app, LINING.name)).toBeVisible();
});
