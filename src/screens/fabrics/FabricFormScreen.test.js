import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  pressAlertButton,
  pressButton,
  selectDate,
} from '../../../dev/testing/interactions';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectActiveRecords } from '../../store/records/recordSelectors';

async function renderFilledForm(records) {
  const app = await renderApp({ records, route: { name: 'FabricForm' } });
  await fillField('Name', 'Rust dot viscose');
  await fillField('Length bought', '3');
  return app;
}

test('saves a fabric from a name and a length, dated today', async () => {
  const { store } = await renderFilledForm();

  await pressButton('Save fabric');

  expect(selectActiveRecords(store.getState(), 'fabric')).toMatchObject([
    { name: 'Rust dot viscose', purchasedM: '3', purchaseDate: '2026-06-15' },
  ]);
});

test('saves once on a double tap', async () => {
  const { store } = await renderFilledForm();
  const saveButton = screen.getByRole('button', { name: 'Save fabric' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(selectActiveRecords(store.getState(), 'fabric')).toHaveLength(1);
});

test('keeps the input after a failed save', async () => {
  await renderFilledForm();

  await fillField('Length bought', '1.234');
  await pressButton('Save fabric');

  expect(screen.getByText('Use at most 2 decimal places')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rust dot viscose');
});

test('stays open when the owner declines to discard changes', async () => {
  const { services } = await renderFilledForm();

  await pressButton('Cancel');
  await pressAlertButton(services, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rust dot viscose');
});

test('shows the total for a unit price', async () => {
  await renderFilledForm();

  await fillField('Price per metre', '14');

  expect(screen.getByText('Total paid €42.00')).toBeOnTheScreen();
});

test('shows the unit price for a total', async () => {
  await renderFilledForm();

  await pressButton('Enter total instead');
  await fillField('Total paid', '10');

  expect(screen.getByText('€3.33/m')).toBeOnTheScreen();
});

test('takes a fraction key after switching to yards', async () => {
  await renderFilledForm();
  await pressButton('Switch to yards');
  fireEvent(screen.getByLabelText('Length bought'), 'focus');

  await pressButton('½');
  await pressButton('Save fabric');

  expect(screen.getByText('3½ yd')).toBeOnTheScreen();
});

test('turns a pasted label into composition rows', async () => {
  await renderFilledForm();
  await pressButton('Add fibre');

  await fillField('Fibre 1', '70% wool 30% nylon');

  expect(screen.getByLabelText('Fibre 2')).toHaveDisplayValue('Nylon');
  expect(screen.getByLabelText('Percentage 2')).toHaveDisplayValue('30');
});

test('fills the storage place from a suggestion', async () => {
  await renderFilledForm({ fabric: [buildFabric({ storagePlace: 'Blue box' })] });

  await pressButton('Blue box');

  expect(screen.getByLabelText('Storage place')).toHaveDisplayValue('Blue box');
});

test('adds a shop from the picker', async () => {
  await renderFilledForm();

  await pressButton('Shop: None');
  await pressButton('New shop');
  await fillField('Name', 'Mill End');
  await pressButton('Add');

  expect(screen.getByRole('button', { name: 'Shop: Mill End' })).toBeOnTheScreen();
});

test('"Save and add another" keeps the date but not the name', async () => {
  await renderFilledForm();
  await selectDate('Purchase date', '2026-01-01');

  await pressButton('Save and add another');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Purchase date: 1 Jan 2026' })).toBeOnTheScreen();
});

test('"Add a notion instead" carries the date over to the notion form', async () => {
  await renderFilledForm();
  await selectDate('Purchase date', '2026-01-01');
  await pressButton('Save and add another');

  await pressButton('Add a notion instead');

  expect(await screen.findByRole('button', { name: 'Save notion' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase date: 1 Jan 2026' })).toBeOnTheScreen();
});

test('turns into a restock of the item that has the same article number', async () => {
  await renderFilledForm({
    fabric: [buildFabric({ name: 'Linen', articleNo: 'LN-2041', purchasedM: '1' })],
  });

  await fillField('Article number', 'ln-2041');
  await pressButton('Bought more');
  await pressButton('Save purchase');

  expect(screen.getByRole('button', { name: / left, / })).toHaveAccessibleName(/^Linen, 4 m left/);
});
