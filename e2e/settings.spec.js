import { addFabric } from './support/stockSteps';
import { expect, test } from './support/test';

const DARK_THEME_TEXT_COLOR = 'rgb(228, 230, 235)';

async function addShop(app, name) {
  await app.openTab('Settings');
  await app.pressButton(/^Shops/);
  await app.pressButton('New shop');
  await app.fillField('Name', name);
  await app.submitSheet('Add');
}

/** Ends on the list of shops. */
async function addFabricFromNewShop(app, { fabricName, shopName }) {
  await addShop(app, shopName);
  await app.openTab('Fabrics');
  await app.pressButton('New fabric');
  await app.fillField('Name', fabricName);
  await app.fillField('Length bought', '2');
  await app.selectPickerOption('Shop', shopName);
  await app.pressButton('Save fabric');
  await app.openTab('Settings');
}

async function openFabric(app, name) {
  await app.openTab('Fabrics');
  await app.getText(name).click();
  await expect(app.getControl('heading', name)).toBeVisible();
}

test('a shop name that differs only in case is refused', async ({ app }) => {
  await addShop(app, 'Mill End');

  await app.pressButton('New shop');
  await app.fillField('Name', 'MILL END');
  await app.pressButton('Add');

  await expect(app.getText('“Mill End” is already in this list')).toBeVisible();
});

test('a renamed shop shows under its new name on its fabric', async ({ app }) => {
  await addFabricFromNewShop(app, { fabricName: 'Sage linen', shopName: 'Mill End' });

  await app.pressButton('Rename Mill End, 1 item');
  await app.fillField('Name', 'Wool Hall');
  await app.submitSheet('Save');
  await openFabric(app, 'Sage linen');

  await expect(app.getText('Bought at Wool Hall')).toBeVisible();
});

test('the fabric of a deleted shop still opens', async ({ app }) => {
  await addFabricFromNewShop(app, { fabricName: 'Sage linen', shopName: 'Mill End' });

  await app.pressButton('Delete Mill End');
  await expect(app.page.getByRole('alertdialog')).toContainText('used by 1 item');
  await app.pressButton('Delete');
  await openFabric(app, 'Sage linen');

  await expect(app.getText(/^Bought at/)).toBeHidden();
});

test('another currency brings its own decimals and converts no price', async ({ app }) => {
  await addFabric(app, { name: 'Double gauze', length: '2.5', price: '1180' });

  await app.openTab('Settings');
  await app.pressButton('Currency: EUR');
  await app.getControl('searchbox', 'Search currencies').fill('japan');
  await app.getControl('radio', 'Japanese Yen, JPY').click();
  await app.restart();

  await expect(app.getText(/¥1,180\/m$/)).toBeVisible();
});

test('switching to yards converts the displayed lengths', async ({ app }) => {
  await addFabric(app, { name: 'Sage linen', length: '3' });

  await app.openTab('Settings');
  await app.pressButton('Lengths: Metres');
  await app.getControl('radio', 'Yards').click();
  await app.openTab('Fabrics');

  await expect(app.getText('3.28 yd')).toBeVisible();
});

test('the dark appearance persists after a restart', async ({ app }) => {
  await app.openTab('Settings');

  await app.pressButton('Appearance: System');
  await app.getControl('radio', 'Dark').click();
  await app.restart();

  await expect(app.getControl('heading', 'Fabrics')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
