import { addPattern, openPatternList } from './support/patternSteps';
import { expect, test } from './support/test';

function getSizeChips(app) {
  return app.page.getByRole('button', { name: /^Remove size/ });
}

async function startProject(app, { name, size }) {
  await app.pressButton('Start a project');
  await app.fillField('Name', name);
  await app.selectPickerOption('Size', size);
  await app.pressButton('Save project');
  await expect(app.getControl('heading', name)).toBeVisible();
}

test('the sizes "10", "size 10" and "10 " are saved as a single chip', async ({ app }) => {
  await openPatternList(app);
  await app.pressButton('New pattern');
  await app.fillField('Name', 'Marlow dress');

  for (const sizeText of ['10', 'size 10', '10 ']) {
    await app.fillField('Add sizes', sizeText);
    await app.getField('Add sizes').press('Enter');
    await expect(app.getField('Add sizes')).toBeEmpty();
  }
  await app.pressButton('Save pattern');

  await expect(app.getControl('heading', 'Marlow dress')).toBeVisible();
  await expect(getSizeChips(app)).toHaveCount(1);
  await expect(getSizeChips(app)).toHaveAccessibleName('Remove size 10');
});

test('sizes that are edited on the card persist after a restart', async ({ app }) => {
  await addPattern(app, { name: 'Moor cape' });

  await app.pressButton('Add sizes');
  await app.pressButton('Add sizes XS–XXL');
  await app.submitSheet('Save sizes');
  await app.pressButton('Remove size XXL');
  await app.restart();
  await openPatternList(app);

  await expect(app.getText('Sizes XS–XL')).toBeVisible();
});

test('the size filter shows the patterns in any of the selected sizes', async ({ app }) => {
  await addPattern(app, { name: 'Marlow dress', sizes: ['12', '10'] });
  await addPattern(app, { name: 'Moor cape', sizes: ['M', 'S'] });
  await addPattern(app, { name: 'Wrap skirt', sizes: ['Size 8', 'Size 10'] });
  await app.goBack();

  await app.pressButton('Filter by size: All sizes');
  await expect(app.page.getByRole('checkbox')).toHaveText(['8', '10', '12', 'S', 'M']);
  await app.getControl('checkbox', '8').click();
  await app.getControl('checkbox', 'M').click();
  await app.submitSheet('Show 2 patterns');

  await expect(app.getText('Moor cape')).toBeVisible();
  await expect(app.getText('Wrap skirt')).toBeVisible();
  await expect(app.getText('Marlow dress')).toBeHidden();
});

test('a project that is started from a pattern is listed on its card', async ({ app }) => {
  await addPattern(app, { name: 'Moor cape', sizes: ['S', 'M'] });

  await startProject(app, { name: 'Winter cape', size: 'M' });
  await app.goBack();

  await expect(app.getButton(/^Winter cape/)).toContainText('Want to sew · Size M');
});

test('deleting a pattern leaves its project and the size of that project', async ({ app }) => {
  await addPattern(app, { name: 'Moor cape', sizes: ['S', 'M'] });
  await startProject(app, { name: 'Winter cape', size: 'M' });
  await app.goBack();

  await app.selectMenuItem('More actions', 'Delete pattern');
  await app.pressButton('Delete');
  await expect(app.getText('No patterns yet')).toBeVisible();
  await app.goBack();

  await expect(app.getButton(/^Winter cape/)).toContainText('Size M');
});
