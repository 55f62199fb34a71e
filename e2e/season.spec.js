import {
  addMaterial,
  addProject,
  fillMaterialSheet,
  openProject,
  selectProjectStatus,
} from './support/projectSteps';
import { addShop, selectLengthUnit } from './support/settingsSteps';
import { addShoppingItem, openStockForm, tickShoppingItem } from './support/shoppingSteps';
import { attachReceipt } from './support/stockSteps';
import { waitUntilSynced } from './support/syncSteps';
import { expect, test } from './support/test';

const RECEIPT_PATH = 'e2e/contract/swatch.jpg';

// Both runs enter the same numbers, so every amount of money is the same in metres and in yards.
const LENGTH_UNITS = [
  {
    label: 'Metres',
    expectedLengths: {
      haul: '5.5 m',
      shortfall: '0.5 m',
      bought: '7.5 m',
      used: '4.25 m',
      remaining: '1.75 m',
    },
  },
  {
    label: 'Yards',
    expectedLengths: {
      haul: '5½ yd',
      shortfall: '½ yd',
      bought: '7½ yd',
      used: '4¼ yd',
      remaining: '1¾ yd',
    },
  },
];

function expectFigure(app, label) {
  return expect(app.filterAccessible(app.page.getByLabel(label, { exact: true }))).toBeVisible();
}

async function enterHaul(app, expectedLengths) {
  await app.openTab('Fabrics');
  await app.pressButton('Add fabric');
  await app.fillField('Name', 'Sage linen');
  await app.fillField('Length bought', '3');
  await app.fillField(/^Price per/, '18.90');
  await addShop(app, 'Mill End');
  await attachReceipt(app, RECEIPT_PATH);
  await app.pressButton('Save and add another');

  await app.getText(/^Sage linen is saved/).waitFor();
  await app.fillField('Name', 'Indigo denim');
  await app.fillField('Length bought', '2.5');
  // A typing error for 14, which `correctDenimPrice` corrects.
  await app.fillField(/^Price per/, '41');
  await app.pressButton('Save and add another');

  await app.getText(/^Indigo denim is saved/).waitFor();
  await app.pressButton('Add a notion instead');
  await app.fillField('Amount bought', '10');
  await app.fillField('Name', 'Brass snaps');
  await app.fillField('Price per piece', '0.45');
  await app.pressButton('Save notion');

  await expect(app.getText('Added Brass snaps to your stash')).toBeVisible();
  // 3 × 18.90 + 2.5 × 41
  await expect(app.getText(`2 fabrics · ${expectedLengths.haul} · worth €159.20`)).toBeVisible();
}

async function planProjects(app, expectedLengths) {
  await addProject(app, { name: 'Wrap skirt' });
  await fillMaterialSheet(app, { name: 'Sage linen', quantity: '3.5' });
  await expect(
    app.getText(`That is ${expectedLengths.shortfall} more than you have.`),
  ).toBeVisible();
  await app.pressButton('Add to shopping list');
  await app.submitSheet('Add · €66.15');

  await addProject(app, { name: 'Market tote' });
  await addMaterial(app, { name: 'Indigo denim', quantity: '0.75' });
  await addMaterial(app, { kind: 'notion', name: 'Brass snaps', quantity: '2' });
  // 0.75 × 41 + 2 × 0.45
  await expectFigure(app, 'Cost: €31.65');

  await addProject(app, { name: 'Blouse' });
}

async function writeShoppingList(app) {
  const project = 'Blouse';
  await app.openTab('Shopping');
  await addShoppingItem(app, { name: 'Cotton lawn', amount: '1.5', price: '8.25', project });
  await addShoppingItem(app, {
    name: 'Buttons',
    kind: 'notion',
    amount: '8',
    price: '0.6',
    project,
  });

  // 0.5 × 18.90, and 1.5 × 8.25 (12.375, rounded up) + 8 × 0.60
  const groupHeadings = app.page.getByRole('heading', { name: /: €/ });
  await expect(groupHeadings).toHaveText([/Wrap skirt.*€9\.45/, /Blouse.*€17\.18/]);
  await expectFigure(app, 'Total to pay: €26.63, 3 items to buy');
}

async function tickPurchases(app) {
  await tickShoppingItem(app, 'Sage linen');
  await tickShoppingItem(app, 'Buttons');
  await tickShoppingItem(app, 'Cotton lawn');

  await expectFigure(app, 'Total to pay: €0.00, All bought');
}

async function movePurchasesToStock(app) {
  await openStockForm(app, 'Sage linen');
  await app.pressButton('Add to this card instead');
  await app.fillField(/^Price per/, '20.90');
  await app.pressButton('Save purchase');

  await openStockForm(app, 'Cotton lawn');
  await app.pressButton('Save fabric');
  await app.pressButton('Add to project');

  await openStockForm(app, 'Buttons');
  await app.pressButton('Save notion');
  await app.pressButton('Add to project');

  await expect(app.getText('Nothing to buy')).toBeVisible();
  await openProject(app, 'Blouse');
  await expectFigure(app, 'Cost: €17.18');
}

async function sewProject(app, name) {
  await openProject(app, name);
  await selectProjectStatus(app, 'inProgress');
  await selectProjectStatus(app, 'completed');

  await expect(app.getButton('Mark as sold')).toBeVisible();
}

async function correctDenimPrice(app) {
  await app.openTab('Fabrics');
  await app.pressButton(/^Indigo denim,/);
  await app.pressButton(/^Bought at Mill End/);
  await app.fillField(/^Price per/, '14');
  await app.pressButton('Save fabric');
  // (2.5 − 0.75) × 14
  await expectFigure(app, 'Worth: €24.50');
  await app.goBack();

  await openProject(app, 'Market tote');
  await expectFigure(app, 'Cost: €31.65');
  await app.pressButton(/Indigo denim/);
  await app.pressButton(/^Use current price · €14\.00/);
  await app.submitSheet('Save');
  // 0.75 × 14 + 2 × 0.45
  await expectFigure(app, 'Cost: €11.40');
}

async function sellTote(app) {
  await app.pressButton('Mark as sold');
  await app.fillField('Sale price', '45');
  await app.submitSheet('Save sale');

  await expectFigure(app, 'Profit: €33.60');
}

async function checkStock(app, expectedLengths) {
  await app.openTab('Fabrics');
  // The linen is used up and the lawn is planned, which leaves 1.75 × 14 of denim.
  await expect(
    app.getText(`3 fabrics · ${expectedLengths.remaining} · worth €24.50`),
  ).toBeVisible();

  await app.openTab('Notions');
  await app.pressButton(/^Brass snaps, 8 pcs left/);
  await expect(app.getButton(/^Bought at Mill End/)).toContainText('€4.50 · 1 receipt');
  await app.goBack();
}

async function checkYearReview(app, expectedLengths) {
  await app.openTab('Settings');
  await app.pressButton('Year in review');

  await expectFigure(app, 'Projects finished: 2');
  // 56.70 + 35.00 + 4.50 for the haul, and 10.45 + 12.38 + 4.80 from the shopping list
  await expectFigure(app, 'Spent on materials: €123.83');
  await expectFigure(app, 'Revenue: €45.00');
  await expectFigure(app, 'Profit: €33.60');
  await expectFigure(app, `Bought: ${expectedLengths.bought}`);
  await expectFigure(app, `Used: ${expectedLengths.used}`);
}

for (const { label, expectedLengths } of LENGTH_UNITS) {
  test(`a season in ${label.toLowerCase()} adds up on two devices`, async ({ app, openDevice }) => {
    const secondDevice = await openDevice({ device: '2' });
    await selectLengthUnit(app, label);

    await test.step('enter a haul with one receipt', () => enterHaul(app, expectedLengths));
    await test.step('plan three projects', () => planProjects(app, expectedLengths));
    await test.step('list what they need', () => writeShoppingList(app));

    await test.step('shop offline', async () => {
      await waitUntilSynced(app);
      await app.page.context().setOffline(true);
      await app.openTab('Shopping');
      await tickPurchases(app);
      await movePurchasesToStock(app);
    });
    await test.step('sew two projects on the second device', async () => {
      await sewProject(secondDevice, 'Wrap skirt');
      await sewProject(secondDevice, 'Market tote');
    });
    await test.step('reconnect', async () => {
      await app.page.context().setOffline(false);
      await waitUntilSynced(app);
    });

    await test.step('correct a mistyped price', () => correctDenimPrice(app));
    await test.step('sell the tote', () => sellTote(app));
    await test.step('read the same figures on both devices', async () => {
      for (const device of [app, secondDevice]) {
        await checkStock(device, expectedLengths);
        await checkYearReview(device, expectedLengths);
      }
    });
  });
}
