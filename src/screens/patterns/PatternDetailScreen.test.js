import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressAlertButton,
  pressButton,
  selectMenuItem,
} from '../../../dev/testing/interactions';
import { buildPattern, buildProject } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectActiveRecords } from '../../store/records/recordSelectors';

const pattern = buildPattern({ name: 'Moor cape', sizes: ['s', 'm'] });
const project = buildProject({ name: 'Winter cape', patternId: pattern.id, size: 'm' });

function renderPatternDetail(patternFields) {
  return renderApp({
    tab: 'Projects',
    tabRoute: { name: 'PatternDetail', params: { patternId: pattern.id } },
    records: { pattern: [{ ...pattern, ...patternFields }], project: [project] },
  });
}

async function deletePattern(services) {
  await selectMenuItem('More actions', 'Delete pattern');
  await pressAlertButton(services, 'Delete');
}

test('shows the source, the notes and the back of the envelope', async () => {
  await renderPatternDetail({
    source: 'Autumn issue',
    notes: 'Runs large',
    envelopeBackPhotoId: 'photo-id',
  });

  expect(screen.getByText('Autumn issue')).toBeOnTheScreen();
  expect(screen.getByText('Runs large')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View the back of the envelope' })).toBeOnTheScreen();
});

test.each(['Notes', 'Back of the envelope'])('omits the empty section %s', async (title) => {
  await renderPatternDetail();

  expect(screen.queryByText(title)).not.toBeOnTheScreen();
});

test('opens a project that was made from the pattern', async () => {
  await renderPatternDetail();

  await pressButton(/Winter cape/);

  expect(await screen.findByRole('heading', { name: 'Winter cape' })).toBeOnTheScreen();
});

test('starts a project with the name of the pattern and a link to it', async () => {
  await renderPatternDetail();

  await pressButton('Start a project');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Moor cape');
  expect(screen.getByRole('button', { name: 'Pattern: Moor cape' })).toBeOnTheScreen();
});

test('adds sizes on the card', async () => {
  await renderPatternDetail();

  await pressButton('Add sizes');
  await fillField('Add sizes', 'size XL');
  await pressButton('Save sizes');

  expect(await screen.findByRole('button', { name: 'Remove size XL' })).toBeOnTheScreen();
});

test('marks the size of a project once its chip is removed', async () => {
  await renderPatternDetail();

  await pressButton('Remove size M');

  expect(screen.getByText(/Size M.*not in pattern/)).toBeOnTheScreen();
});

test('Undo restores a removed size', async () => {
  await renderPatternDetail();
  await pressButton('Remove size M');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Remove size M' })).toBeOnTheScreen();
});

test('the delete confirmation says that the projects stay', async () => {
  const { services } = await renderPatternDetail();

  await selectMenuItem('More actions', 'Delete pattern');

  expect(services.alerts.currentAlert.message).toBe(
    'The projects made from it stay, and keep their sizes.',
  );
});

test('deleting the pattern leaves its projects and their size text', async () => {
  const { store, services } = await renderPatternDetail();

  await deletePattern(services);

  expect(selectActiveRecords(store.getState(), 'pattern')).toEqual([]);
  expect(selectActiveRecords(store.getState(), 'project')).toEqual([project]);
});

test('Undo restores a deleted pattern', async () => {
  const { store, services } = await renderPatternDetail();
  await deletePattern(services);

  await pressButton('Undo');

  expect(selectActiveRecords(store.getState(), 'pattern')).toMatchObject([{ id: pattern.id }]);
});

test('explains a pattern that was deleted elsewhere', async () => {
  await renderPatternDetail({ deleted: true });

  expect(screen.getByText('This pattern is gone')).toBeOnTheScreen();
});
