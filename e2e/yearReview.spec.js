import { addMaterial, addProject } from './support/projectSteps';
import { addFabric } from './support/stockSteps';
import { expect, test } from './support/test';

test('a past year shows the profit of its sold project and its spending by month', async ({
  app,
}) => {
  await addFabric(app, {
    name: 'Indigo denim',
    length: '4',
    price: '10',
    purchaseDate: '2024-03-15',
  });
  await addProject(app, { name: 'Market tote', status: 'completed' });
  await addMaterial(app, { name: 'Indigo denim', quantity: '2' });
  await app.pressButton('Mark as sold');
  await app.fillField('Sale price', '50');
  await app.selectDate('Finish date', '2024-04-12');
  await app.submitSheet('Save sale');

  await app.openTab('Settings');
  await app.pressButton('Year in review');
  await app.selectPickerOption('Year', '2024');

  const getFigure = (label) => app.filterAccessible(app.page.getByLabel(label, { exact: true }));
  await expect(getFigure('Projects finished: 1')).toBeVisible();
  await expect(getFigure('Spent on materials: €40.00')).toBeVisible();
  await expect(getFigure('Revenue: €50.00')).toBeVisible();
  await expect(getFigure('Profit: €30.00')).toBeVisible();
  await expect(app.getButton('March: €40.00')).toBeVisible();
  await expect(app.getButton('April: €0.00')).toBeVisible();
});
