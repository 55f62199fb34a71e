import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressByRole } from '../../../dev/testing/interactions';
import { buildProject, buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const project = buildProject();
const lining = buildShoppingItem({ name: 'Cupro lining', projectId: project.id });

function renderProject(shoppingItem) {
  return renderApp({
    records: { project: [project], shoppingItem },
    route: { name: 'ProjectDetail', params: { projectId: project.id } },
  });
}

test('lists only the open items of its project', async () => {
  const boughtItem = buildShoppingItem({ name: 'Canvas', projectId: project.id, bought: true });

  await renderProject([lining, boughtItem, buildShoppingItem({ name: 'Calico' })]);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Cupro lining');
});

test('adds an item to its project', async () => {
  await renderProject([]);

  await pressButton('Add item');
  await fillField('Name', 'Cotton lawn');
  await fillField('Amount', '1.5');
  await pressButton('Add to list');

  expect(await screen.findByRole('checkbox', { name: 'Cotton lawn' })).toBeOnTheScreen();
});

test('opens a tapped item for editing', async () => {
  await renderProject([lining]);

  await pressButton(/^Cupro lining, /);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cupro lining');
});

test('hides an item once it is ticked', async () => {
  await renderProject([lining]);

  await pressByRole('checkbox', 'Cupro lining');

  expect(screen.getByText('Nothing to buy for this project.')).toBeOnTheScreen();
});

test('counts the bought items of its project that are not in stock yet', async () => {
  await renderProject([lining, buildShoppingItem({ name: 'Calico', bought: true })]);

  await pressByRole('checkbox', 'Cupro lining');

  expect(screen.getByText(/has 1 bought item to move to your stock/)).toBeOnTheScreen();
});

test('shows a ticked item again on Undo', async () => {
  await renderProject([lining]);
  await pressByRole('checkbox', 'Cupro lining');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Cupro lining' })).not.toBeChecked();
});
