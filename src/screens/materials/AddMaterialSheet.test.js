import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { fillField, pressButton, pressByRole } from '../../../dev/testing/interactions';
import { buildFabric, buildNotion, buildProject } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectActiveRecords } from '../../store/records/recordSelectors';
import { lightColors } from '../../theme/colors';

const project = buildProject();
const FABRICS = [
  buildFabric({ name: 'Honey gingham', purchasedM: '0.4', pricePerM: '11.5' }),
  buildFabric({ name: 'Indigo denim', articleNo: 'DN-77' }),
];

async function openSheet(fabrics = FABRICS) {
  const app = await renderApp({
    records: { project: [project], fabric: fabrics, notion: [buildNotion()] },
    route: { name: 'ProjectDetail', params: { projectId: project.id } },
  });
  await pressButton('Add material');
  return app;
}

async function fillGinghamLength(text) {
  await pressByRole('radio', /^Honey gingham/);
  await fillField('Length to use', text);
}

function showKeyboard() {
  const calls = KeyboardEvents.addListener.mock.calls.filter(
    ([name]) => name === 'keyboardWillShow',
  );
  return act(async () => calls.forEach(([, listener]) => listener({ height: 260 })));
}

test('shows the stock and price of each item', async () => {
  await openSheet();

  expect(
    screen.getByRole('radio', { name: 'Honey gingham, 0.4 m left, €11.50/m' }),
  ).toBeOnTheScreen();
});

test('says where to add a fabric when there is none', async () => {
  await openSheet([]);

  expect(screen.getByText(/Add one in the Fabrics tab/)).toBeOnTheScreen();
});

test('searches by article number', async () => {
  await openSheet();

  await fillField('Search materials', 'dn-');

  expect(screen.getByRole('radio', { name: / left, / })).toHaveTextContent(/Indigo denim/);
});

test('renders only a window of 5,000 fabrics', async () => {
  await openSheet(Array.from({ length: 5000 }, () => buildFabric()));

  expect(screen.getAllByRole('radio', { name: / left, / }).length).toBeLessThan(30);
});

test('adds the material at the cost shown on the button', async () => {
  await openSheet();
  await fillGinghamLength('0,4');

  await pressButton('Add · €4.60');

  expect(screen.getByLabelText('Cost: €4.60')).toBeOnTheScreen();
});

test('refuses a fraction of a piece', async () => {
  await openSheet();
  await pressByRole('radio', 'Notions');
  await pressByRole('radio', /^Corozo buttons/);
  await fillField('Amount to use', '2.5');

  await pressButton('Add');

  expect(await screen.findByText('Pieces must be a whole number')).toBeOnTheScreen();
});

test('warns about an overuse', async () => {
  await openSheet();

  await fillGinghamLength('0.6');

  expect(screen.getByText('That is 0.2 m more than you have.')).toBeOnTheScreen();
});

test('saves an overuse and shows the negative stock in red', async () => {
  await openSheet();
  await fillGinghamLength('0.6');

  await pressButton('Add · €6.90');

  expect(screen.getByText('−0.2 m in stock')).toHaveStyle({ color: lightColors.error });
});

test('puts the shortfall on the shopping list when asked', async () => {
  const { store } = await openSheet();
  await fillGinghamLength('0.6');
  await pressButton('Add to shopping list');

  await pressButton('Add · €6.90');

  expect(selectActiveRecords(store.getState(), 'shoppingItem')).toMatchObject([
    { amount: '0.2', itemId: FABRICS[0].id, projectId: project.id },
  ]);
});

describe('with the keyboard open', () => {
  test('the selected item and its quantity replace the picker', async () => {
    await openSheet();
    await fillGinghamLength('0.2');

    await showKeyboard();

    expect(screen.queryByLabelText('Search materials')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Honey gingham/ })).toBeOnTheScreen();
  });

  test('searching keeps the picker and hides the quantity', async () => {
    await openSheet();
    await fillGinghamLength('0.2');

    await fireEventAsync(screen.getByLabelText('Search materials'), 'focus');
    await showKeyboard();

    expect(screen.getByRole('radio', { name: /^Indigo denim/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Length to use')).not.toBeOnTheScreen();
  });
});
