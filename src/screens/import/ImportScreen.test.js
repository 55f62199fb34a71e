import { screen } from '@testing-library/react-native';

import { createFakeFilePicker, createPickedFile } from '../../../dev/fakes/createFakeFilePicker';
import { pressButton, pressByRole, selectPickerOption } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectActiveRecords } from '../../store/records/recordSelectors';

const CSV = 'Name,Metres,Price per metre\nLinen,2.5,18.50\nSilk,plenty,30';
const AMBIGUOUS_CSV = 'Name,Length\nLinen,2';

async function previewFile(text, params = { kind: 'fabric' }) {
  const file = createPickedFile('stash.csv', new TextEncoder().encode(text));
  const app = await renderApp({
    services: { filePicker: createFakeFilePicker(file) },
    route: { name: 'Import', params },
  });
  await pressButton('Choose a file');
  return app;
}

function listNames(store, type) {
  return selectActiveRecords(store.getState(), type).map(({ name }) => name);
}

test('shows how a row was read without saving it', async () => {
  const { store } = await previewFile(CSV);

  expect(screen.getByText('2.5 m · €18.50/m')).toBeOnTheScreen();
  expect(listNames(store, 'fabric')).toEqual([]);
});

test('filters to the rows with a problem, with row number and cause', async () => {
  await previewFile(CSV);

  await pressByRole('radio', /^Problems/);

  expect(screen.getByText(/^Row \d+$/)).toHaveTextContent('Row 3');
  expect(screen.getByText(/Metres “plenty”: Not a number/)).toBeOnTheScreen();
});

test('saves the valid rows and closes', async () => {
  const { store } = await previewFile(CSV);

  await pressButton('Import 1 fabric');

  expect(listNames(store, 'fabric')).toEqual(['Linen']);
  expect(screen.queryByText('stash.csv')).not.toBeOnTheScreen();
});

test('removes the imported rows on Undo', async () => {
  const { store } = await previewFile(CSV);
  await pressButton('Import 1 fabric');

  await pressButton('Undo');

  expect(listNames(store, 'fabric')).toEqual([]);
});

test('disables the import while a question is open', async () => {
  await previewFile(AMBIGUOUS_CSV);

  expect(screen.getByRole('button', { name: 'Answer 1 question first' })).toBeDisabled();
});

test('updates the preview with an answer', async () => {
  await previewFile(AMBIGUOUS_CSV);

  await pressByRole('radio', 'Yards');

  expect(screen.getByText('1.83 m')).toBeOnTheScreen();
});

test('asks before discarding an answer', async () => {
  const { services } = await previewFile(AMBIGUOUS_CSV);
  await pressByRole('radio', 'Yards');

  await pressButton('Cancel');

  expect(services.alerts.currentAlert.title).toBe('Discard your changes?');
});

test('imports a column that the owner matched', async () => {
  const { store } = await previewFile('Stoff,Metres\nLeinen,2');

  await selectPickerOption('Stoff', 'Name');
  await pressButton('Import 1 fabric');

  expect(listNames(store, 'fabric')).toEqual(['Leinen']);
});

test('detects the kind when the route gives none', async () => {
  await previewFile('Pattern,Sizes\nHarbour shirt,10', {});

  expect(screen.getByRole('radio', { name: 'Patterns' })).toBeChecked();
});

test('imports as the kind that the owner chose', async () => {
  const { store } = await previewFile('Name,Metres\nRibbon,2');

  await pressByRole('radio', 'Notions');
  await pressButton('Import 1 notion');

  expect(listNames(store, 'notion')).toEqual(['Ribbon']);
});

test('says why a file is refused', async () => {
  const { services } = await previewFile('');

  expect(services.alerts.currentAlert.message).toBe('This file has no rows to import.');
});

test('renders only the first rows of a long file', async () => {
  await previewFile(`Name,Metres\n${'Linen,2\n'.repeat(500)}`);

  expect(screen.getAllByText('Linen').length).toBeLessThan(50);
});
