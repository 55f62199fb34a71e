import { addMaterial, addProject, openProject } from '../support/projectSteps';
import { addFabric } from '../support/stockSteps';
import { test } from '../support/test';
import { captureScreen, SAMPLE_QUERY } from './capture';

test('next item of a haul', async ({ app }) => {
  await app.pressButton('Add fabric');
  await app.fillField('Name', 'Sage linen');
  await app.fillField('Length bought', '3');
  await app.pressButton('Save and add another');
  await app.getButton('Add a notion instead').waitFor();
  await captureScreen(app, 'fabric-form-next');
});

test('material whose price differs from its item’s', async ({ app }) => {
  await addFabric(app, { name: 'Indigo denim', length: '2', price: '14' });
  await addProject(app, { name: 'Market tote' });
  await addMaterial(app, { name: 'Indigo denim', quantity: '1' });
  await app.pressButton(/Indigo denim/);
  await app.fillField(/^Price per/, '41');
  await captureScreen(app, 'material-current-price');
});

test('project with a bought item that is not in stock', async ({ openDevice }) => {
  const app = await openDevice(SAMPLE_QUERY);
  await openProject(app, 'Tea dress');
  await app.getText(/to move to your stock/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'project-unstocked-items');
});
