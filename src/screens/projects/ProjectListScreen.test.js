import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, selectMenuItem } from '../../../dev/testing/interactions';
import {
  buildMaterialUse,
  buildPattern,
  buildProject,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { updateProject } from '../../store/projects/projectThunks';
import * as projectRowText from './list/projectRowText';

const pattern = buildPattern({ name: 'Moor cloak', sizes: ['m'] });
const cape = buildProject({
  name: 'Winter cape',
  status: 'want',
  patternId: pattern.id,
  size: 'm',
});
const skirt = buildProject({ name: 'Crêpe skirt', status: 'inProgress' });
const tote = buildProject({ name: 'Market tote', status: 'completed' });
const RECORDS = {
  pattern: [pattern],
  project: [cape, skirt, tote],
  materialUse: [buildMaterialUse({ projectId: cape.id, quantity: '2', unitPriceAtUse: '32' })],
  shoppingItem: [buildShoppingItem({ projectId: cape.id })],
};

const renderList = (records = RECORDS) => renderApp({ records, tab: 'Projects' });

test('the empty state opens the form', async () => {
  await renderList({});

  await pressButton('Add project');

  expect(await screen.findByRole('button', { name: 'Save project' })).toBeOnTheScreen();
});

test('a row shows the pattern, size, cost, status and "Needs items"', async () => {
  await renderList({ ...RECORDS, project: [cape] });

  expect(screen.getByTestId('project-row')).toHaveTextContent(
    /Winter cape.*€64\.00.*Moor cloak · Size M.*Want to sew · 1st.*Needs items/,
  );
});

test.each([
  ['Want to sew', /Winter cape/],
  ['In progress', /Crêpe skirt/],
  ['Completed', /Market tote/],
])('the "%s" filter shows only its projects', async (filterLabel, expectedName) => {
  await renderList();

  await selectMenuItem(/^Status filter/, filterLabel);

  expect(screen.getByTestId('project-row')).toHaveTextContent(expectedName);
});

test('offers no reordering outside the "Want to sew" filter', async () => {
  await renderList();

  expect(screen.queryByLabelText('Reorder queue')).not.toBeOnTheScreen();
});

test.each([
  ['crepe', /Crêpe skirt/],
  ['cloak winter', /Winter cape/],
])('searching for "%s" finds one project', async (query, expectedName) => {
  await renderList();

  await fillField('Search projects', query);

  expect(screen.getByTestId('project-row')).toHaveTextContent(expectedName);
});

test('a search without results can be reset', async () => {
  await renderList();
  await fillField('Search projects', 'ball gown');

  await pressButton('Show all projects');

  expect(screen.getAllByTestId('project-row')).toHaveLength(3);
});

test('a row opens its project', async () => {
  await renderList();

  await pressButton(/^Winter cape/);

  expect(await screen.findByLabelText('Cost: €64.00')).toBeOnTheScreen();
});

test('the scissors open the patterns', async () => {
  await renderList();

  await pressButton('Patterns');

  expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
});

test('editing one project re-renders only its row', async () => {
  const { store } = await renderList();
  // ProjectRow calls `formatStatus` once per render.
  const formatStatusSpy = jest.spyOn(projectRowText, 'formatStatus');

  await act(async () => store.dispatch(updateProject(skirt.id, { name: 'Wrap skirt' })));

  expect(formatStatusSpy.mock.calls.map(([summary]) => summary.id)).toEqual([skirt.id]);
});
