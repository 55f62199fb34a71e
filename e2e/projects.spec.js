import { addPattern } from './support/patternSteps';
import {
  addMaterial,
  addProject,
  fillMaterialSheet,
  filterProjects,
  openProjectList,
} from './support/projectSteps';
import { addFabric, addNotion } from './support/stockSteps';
import { expect, test } from './support/test';

const LONG_PRESS_DURATION_MS = 800;
const LINEN = { name: 'Sage linen', length: '3', price: '18.90' };

async function dragRow(page, sourceRow, targetRow) {
  const targetBox = await targetRow.boundingBox();
  await sourceRow.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y, { steps: 40 });
  await page.mouse.up();
}

test('using a fabric reduces its stock and sets the project cost', async ({ app }) => {
  await addFabric(app, LINEN);
  await addProject(app, { name: 'Wrap skirt', status: 'inProgress' });

  await addMaterial(app, { kind: 'fabric', name: LINEN.name, quantity: '1.2' });

  await expect(app.page.getByLabel('Cost: €22.68')).toBeVisible();
  await app.openTab('Fabrics');
  await expect(app.getText('1.8 m')).toBeVisible();
});

test('using a notion down to its threshold shows the low-stock badge', async ({ app }) => {
  await addNotion(app, { name: 'Brass snaps', amount: '6', price: '1.10', lowThreshold: '5' });
  const notionRow = app.getButton(/^Brass snaps,/);
  await expect(notionRow).not.toContainText('Low stock');
  await addProject(app, { name: 'Market tote', status: 'inProgress' });

  await addMaterial(app, { kind: 'notion', name: 'Brass snaps', quantity: '2' });

  await app.openTab('Notions');
  await expect(notionRow).toContainText('Low stock');
});

test('a dragged queue order survives a restart', async ({ app }) => {
  const expectedOrder = [/Pinafore/, /Tea dress/, /Winter cape/];
  const queueRows = app.page.getByTestId('queue-row');
  for (const name of ['Tea dress', 'Winter cape', 'Pinafore']) {
    await addProject(app, { name, status: 'want' });
  }
  await openProjectList(app);
  await filterProjects(app, 'Want to sew');

  await app.pressButton('Reorder queue');
  await dragRow(app.page, queueRows.nth(2), queueRows.first());
  await expect(queueRows).toHaveText(expectedOrder);
  await app.pressButton('Done');
  await app.restart();

  await app.openTab('Projects');
  await expect(app.page.getByTestId('project-row')).toHaveText(expectedOrder);
});

test('the size picker lists only the sizes of the linked pattern', async ({ app }) => {
  await addPattern(app, { name: 'Marlow dress', sizes: ['12', '8', '10'] });
  await addPattern(app, { name: 'Moor cape', sizes: ['S', 'M'] });
  await openProjectList(app);
  await app.pressButton('New project');

  await app.selectPickerOption('Pattern', 'Marlow dress');
  await app.pressButton(/^Size:/);

  await expect(app.page.getByRole('option')).toHaveText(['None', '8', '10', '12']);
});

test('an overuse is saved, and its shortfall goes on the shopping list', async ({ app }) => {
  await addFabric(app, LINEN);
  await addProject(app, { name: 'Wrap skirt' });
  await fillMaterialSheet(app, { name: LINEN.name, quantity: '3.5' });
  await expect(app.getText('That is 0.5 m more than you have.')).toBeVisible();

  await app.pressButton('Add to shopping list');
  await app.submitSheet('Add · €66.15');

  await expect(app.getText('−0.5 m in stock')).toBeVisible();
  await app.openTab('Shopping');
  await expect(app.getText(/^0\.5 m/).first()).toBeVisible();
});

test('a project created from a fabric reaches a second device', async ({ app, openDevice }) => {
  await addFabric(app, LINEN);
  await app.pressButton(/^Sage linen,/);
  await app.pressButton('Use');
  await app.fillField('Project name', 'Wrap skirt');
  await app.pressButton('All that is left · 3 m');

  await app.submitSheet('Add to project');

  const secondDevice = await openDevice({ device: '2' });
  await secondDevice.openTab('Projects');
  await expect(secondDevice.getButton(/^Wrap skirt,/)).toContainText('€56.70');
});
