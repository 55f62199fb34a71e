import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressByRole,
  selectPickerOption,
} from '../../../dev/testing/interactions';
import { buildFabric, buildProject } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectProjectSummaries } from '../../store/projects/projectSelectors';
import { selectActiveRecords } from '../../store/records/recordSelectors';

// 1½ yards, which has more decimals than a length typed in metres may have.
const fabric = buildFabric({ purchasedM: '1.3716', pricePerM: '10' });
const skirt = buildProject({ name: 'Wrap skirt' });
const cape = buildProject({ name: 'Winter cape', status: 'want' });

async function openSheet(projects) {
  const app = await renderApp({
    records: { fabric: [fabric], project: projects },
    route: { name: 'StockDetail', params: { kind: 'fabric', itemId: fabric.id } },
  });
  await pressButton('Use');
  return app;
}

test('adds the item to the chosen project at its current price', async () => {
  const { store } = await openSheet([skirt, cape]);
  await selectPickerOption('Project', 'Winter cape');
  await fillField('Length to use', '1.2');

  await pressButton('Add to project');

  expect(selectActiveRecords(store.getState(), 'materialUse')).toMatchObject([
    { projectId: cape.id, quantity: '1.2', unitPriceAtUse: '10' },
  ]);
});

test('"All that is left" leaves exactly 0', async () => {
  await openSheet([skirt]);
  await pressButton('All that is left · 1.37 m');

  await pressButton('Add to project');

  expect(screen.getByLabelText('Remaining: 0 m')).toBeOnTheScreen();
});

test('creates a project that is named in the sheet', async () => {
  const { store } = await openSheet([]);
  await fillField('Project name', 'Pinafore');
  await fillField('Length to use', '1');

  await pressButton('Add to project');

  expect(selectProjectSummaries(store.getState())).toMatchObject([
    { project: { name: 'Pinafore', status: 'inProgress' }, cost: '10' },
  ]);
});

test('requires a name for a new project', async () => {
  await openSheet([skirt]);
  await pressByRole('radio', 'New project');
  await fillField('Length to use', '1');

  await pressButton('Add to project');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test('warns about an overuse', async () => {
  await openSheet([skirt]);

  await fillField('Length to use', '2');

  expect(screen.getByText('That is 0.63 m more than you have.')).toBeOnTheScreen();
});
