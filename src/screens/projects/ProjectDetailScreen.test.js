import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressByRole,
  selectDate,
  selectMenuItem,
} from '../../../dev/testing/interactions';
import {
  buildFabric,
  buildMaterialUse,
  buildPattern,
  buildProject,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectQueuedProjects } from '../../store/projects/queueSelectors';
import { selectRecord } from '../../store/records/recordSelectors';

const projectId = 'project';
const fabric = buildFabric({ name: 'Indigo denim' });
const pattern = buildPattern({ name: 'Harbour tote', sizes: ['s', 'l'] });
const materialUse = buildMaterialUse({
  projectId,
  itemId: fabric.id,
  quantity: '2',
  unitPriceAtUse: '10',
});

function renderProject(fields, { project: otherProjects = [], ...records } = {}) {
  return renderApp({
    records: {
      project: [buildProject({ id: projectId, ...fields }), ...otherProjects],
      fabric: [fabric],
      pattern: [pattern],
      materialUse: [materialUse],
      ...records,
    },
    tab: 'Projects',
    tabRoute: { name: 'ProjectDetail', params: { projectId } },
  });
}

test.each([
  { fields: { patternId: pattern.id, size: 'l' }, expectedText: 'Harbour tote · Size L' },
  {
    fields: { patternId: pattern.id, size: 'xl' },
    expectedText: 'Harbour tote · Size XL (not in pattern)',
  },
  { fields: { patternId: 'missing', size: 'xl' }, expectedText: 'Size XL' },
  { fields: { startDate: '2026-04-03', finishDate: '2026-04-12' }, expectedText: '3 Apr – 12 Apr' },
  { fields: { notes: 'Longer straps' }, expectedText: 'Longer straps' },
])('shows "$expectedText"', async ({ fields, expectedText }) => {
  await renderProject(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows what the project still needs', async () => {
  await renderProject({}, { shoppingItem: [buildShoppingItem({ projectId, name: 'Webbing' })] });

  expect(screen.getByText('Webbing')).toBeOnTheScreen();
});

test('says when the project was deleted', async () => {
  await renderProject({ deleted: true });

  expect(screen.getByText('This project is gone')).toBeOnTheScreen();
});

test('"Sew again" plans a project with the same pattern and size', async () => {
  const { store } = await renderProject({
    status: 'completed',
    patternId: pattern.id,
    size: 'l',
    sold: true,
  });
  await selectMenuItem('More actions', 'Sew again');

  await pressButton('Save project');

  expect(selectQueuedProjects(store.getState())).toMatchObject([
    { patternId: pattern.id, size: 'l', sold: false },
  ]);
  expect(await screen.findByText('1st in your queue')).toBeOnTheScreen();
});

describe('materials', () => {
  test('marks a material that was captured with no price', async () => {
    await renderProject({}, { materialUse: [{ ...materialUse, unitPriceAtUse: '0' }] });

    expect(screen.getByText('No price')).toBeOnTheScreen();
  });

  test('keeps the name and cost of a deleted fabric', async () => {
    await renderProject({ status: 'completed' }, { fabric: [{ ...fabric, deleted: true }] });

    expect(screen.getByRole('button', { name: /Indigo denim/ })).toHaveTextContent(
      /no longer in your stash.*€20\.00/,
    );
  });

  test('opens a material whose item has not been synced', async () => {
    await renderProject({}, { fabric: [] });

    await pressButton(/Unknown fabric/);

    expect(screen.getByLabelText('Length to use')).toHaveDisplayValue('2');
  });
});

describe('status', () => {
  test('completing the project finishes it today', async () => {
    await renderProject();

    await pressByRole('radio', 'Completed');

    expect(screen.getByText('Finished 15 Jun')).toBeOnTheScreen();
  });

  test('a full queue refuses the project', async () => {
    const queue = Array.from({ length: 750 }, () => buildProject({ status: 'want' }));
    const { services } = await renderProject({}, { project: queue });

    await pressByRole('radio', 'Want to sew');

    expect(services.alerts.currentAlert.message).toContain('up to 750 projects');
    expect(screen.getByRole('radio', { name: 'In progress' })).toBeChecked();
  });
});

describe('sale', () => {
  test.each([
    ['50', 'Profit: €30.00'],
    ['15', 'Loss: €5.00'],
    ['0', 'Loss: €20.00'],
  ])('a sale for %s shows "%s"', async (salePrice, expectedLabel) => {
    await renderProject({ sold: true, salePrice });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    { sold: false, salePrice: '50' },
    { sold: true, salePrice: null },
  ])('shows no sale figures for %j', async (fields) => {
    await renderProject(fields);

    expect(screen.queryByLabelText(/^(Sold for|Profit|Loss)/)).not.toBeOnTheScreen();
  });

  test('marking the project as sold asks for its price and finish date', async () => {
    const { store } = await renderProject();
    await selectMenuItem('More actions', 'Mark as sold');
    await fillField('Sale price', '50');
    await selectDate('Finish date', '2024-05-01');

    await pressButton('Save sale');

    expect(selectRecord(store.getState(), 'project', projectId)).toMatchObject({
      sold: true,
      salePrice: '50',
      finishDate: '2024-05-01',
    });
  });

  test('"Not sold" removes the sale', async () => {
    await renderProject({ status: 'completed', sold: true, salePrice: '50' });
    await selectMenuItem('More actions', 'Edit sale');

    await pressButton('Not sold');

    expect(screen.getByRole('button', { name: 'Mark as sold' })).toBeOnTheScreen();
  });
});
