import { addFabric } from './support/stockSteps';
import { waitUntilSynced } from './support/syncSteps';
import { expect, test } from './support/test';

test('an empty app shows "No fabrics yet" with an Add button', async ({ app }) => {
  await expect(app.getText('No fabrics yet')).toBeVisible();
  await expect(app.getButton('Add fabric')).toBeVisible();
});

test('a composition of 60% and 30% is refused, with the error scrolled into view', async ({
  app,
}) => {
  await app.pressButton('Add fabric');
  await app.fillField('Name', 'Rust dot viscose');
  await app.fillField('Length bought', '3');
  await app.pressButton('Add fibre');
  await app.fillField('Fibre 1', '60% viscose 30% linen');
  await app.fillField('Low-stock level', '1');

  await app.pressButton('Save fabric');

  await expect(app.getText('Composition must total 100%')).toBeInViewport();
});

test('a saved fabric is still there after a restart', async ({ app }) => {
  await addFabric(app, { name: 'Sage washed linen', length: '3', price: '18.90' });

  await app.restart();

  await expect(app.getButton('Sage washed linen, 3 m left, €18.90/m')).toBeVisible();
});

test("a fabric's photo reaches a second device", async ({ app, openDevice }) => {
  await app.pressButton('Add fabric');
  await app.chooseFiles('Add photo from library', 'assets/icon.png');
  await app.fillField('Name', 'Sage washed linen');
  await app.fillField('Length bought', '3');
  await app.pressButton('Save fabric');
  await waitUntilSynced(app);

  const secondDevice = await openDevice({ device: '2' });

  await expect(secondDevice.getButton(/^Sage washed linen/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});
