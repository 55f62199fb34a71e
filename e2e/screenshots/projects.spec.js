import { fillMaterialSheet, filterProjects } from '../support/projectSteps';
import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

async function openSampleProject(openDevice, name) {
  const app = await openDevice(SAMPLE_QUERY);
  await app.openTab('Projects');
  await app.getControl('searchbox', 'Search projects').fill(name);
  await app.pressButton(new RegExp(`^${name},`));
  return app;
}

test('project list and queue', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.openTab('Projects');
  await captureScreenAtAllSizes(app, 'projects-list');
  await app.pressButton(/^Status filter/);
  await captureScreen(app, 'projects-filter-menu');
  await app.getControl('menuitem', 'Want to sew').click();
  await captureScreenAtAllSizes(app, 'projects-queue');
  await app.pressButton('Reorder queue');
  await captureScreenAtAllSizes(app, 'projects-reorder');
  await app.pressButton('Done');
  await filterProjects(app, 'All');
  await app.getControl('searchbox', 'Search projects').fill('ball gown');
  await captureScreen(app, 'projects-no-results');
});

test('first project', async ({ app }) => {
  await app.openTab('Projects');
  await captureScreenAtAllSizes(app, 'projects-empty');
  await app.pressButton('Add project');
  await captureScreenAtAllSizes(app, 'project-form');
  await app.fillField(
    'Name',
    'Bridesmaid dress with a gathered skirt, flutter sleeves and covered back buttons',
  );
  await app.getControl('switch', 'Sold').click();
  await app.pressButton('Save project');
  await captureScreen(app, 'project-form-error');
  await app.getControl('switch', 'Sold').click();
  await app.pressButton('Save project');
  await captureScreenAtAllSizes(app, 'project-detail-new');
  await app.pressButton('Add material');
  await captureScreen(app, 'material-add-empty');
});

test('sold project', async ({ openDevice }) => {
  const app = await openSampleProject(openDevice, 'Market tote');
  await captureScreenAtAllSizes(app, 'project-detail');
  await fillMaterialSheet(app, { name: 'Honey gingham', quantity: '0.6' });
  await app.pressButton('Clear search');
  await app.page.getByRole('radio', { name: 'Honey gingham,' }).click();
  await captureScreenAtAllSizes(app, 'material-add');
  await app.pressButton('Add to shopping list');
  await app.submitSheet(/^Add · /);
  await captureScreen(app, 'project-detail-overuse');
  await app.pressButton(/^Indigo denim/);
  await captureScreenAtAllSizes(app, 'material-edit');
});

test('project sold at a loss', async ({ openDevice }) => {
  const app = await openSampleProject(openDevice, 'Olive chore jacket');
  await app.pressButton('More actions');
  await captureScreen(app, 'project-menu');
  await app.getControl('menuitem', 'Edit sale').click();
  await captureScreen(app, 'project-sale');
  await app.submitSheet('Close');
  await app.selectMenuItem('More actions', 'Delete project');
  await captureScreen(app, 'project-delete');
});

test('use of a fabric from its detail screen', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await app.pressButton(/^Sage washed linen,/);
  await app.pressButton('Use');
  await captureScreenAtAllSizes(app, 'material-use');
  await app.getControl('radio', 'New project').click();
  await app.fillField('Length to use', '4');
  await app.pressButton('Add to shopping list');
  await captureScreen(app, 'material-use-new-project');
});
