import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { pressButton, pressByRole } from '../../../dev/testing/interactions';
import {
  buildDirectoryEntry,
  buildProject,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-haptics');

const cape = buildProject({ name: 'Winter cape' });
const lining = buildShoppingItem({
  name: 'Cupro lining',
  amount: '2',
  estUnitPrice: '11.5',
  createdAt: '2026-01-01T12:00:00.000Z',
});
const canvas = buildShoppingItem({ name: 'Collar canvas', amount: '0.5', estUnitPrice: '8' });

function renderList(shoppingItem, { records, services } = {}) {
  return renderApp({ tab: 'Shopping', records: { shoppingItem, ...records }, services });
}

function listItemNames() {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

test('opens the add sheet from the empty state', async () => {
  await renderList([]);

  await pressButton('Add item');

  expect(screen.getByRole('heading', { name: 'New shopping item' })).toBeOnTheScreen();
});

test('shows the subtotal of each group and the grand total', async () => {
  await renderList([{ ...lining, projectId: cape.id }, canvas], { records: { project: [cape] } });

  expect(screen.getByLabelText('Winter cape: €23.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('No project: €4.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total to pay: €27.00, 2 items to buy')).toBeOnTheScreen();
});

test('shows row prices that add up to the total', async () => {
  const fields = { amount: '0.5', estUnitPrice: '12.99' };

  await renderList([buildShoppingItem(fields), buildShoppingItem(fields)]);

  expect(screen.getAllByText('€6.50')).toHaveLength(2);
  expect(screen.getByLabelText(/^Total to pay: €13.00/)).toBeOnTheScreen();
});

test.each([
  { deleted: false, expected: '2 m · Mill End' },
  { deleted: true, expected: '2 m' },
])('shows "$expected" when the shop has deleted: $deleted', async ({ deleted, expected }) => {
  const shop = buildDirectoryEntry({ name: 'Mill End', deleted });

  await renderList([{ ...lining, shopId: shop.id }], { records: { directoryEntry: [shop] } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('ticking an item', () => {
  beforeEach(async () => {
    impactAsync.mockClear();
    await renderList([lining, canvas]);
    await pressByRole('checkbox', 'Cupro lining');
  });

  test('strikes it through', () => {
    expect(screen.getByText('Cupro lining')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('moves it below the open items', () => {
    expect(listItemNames()).toEqual(['Collar canvas', 'Cupro lining']);
  });

  test('takes it out of the total', () => {
    expect(screen.getByLabelText('Total to pay: €4.00, 1 item to buy')).toBeOnTheScreen();
  });

  test('gives haptic feedback', () => {
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('is reversed by a second tap', async () => {
    await pressByRole('checkbox', 'Cupro lining');

    expect(screen.getByRole('checkbox', { name: 'Cupro lining' })).not.toBeChecked();
    expect(listItemNames()).toEqual(['Cupro lining', 'Collar canvas']);
  });
});

describe('clearing the bought items', () => {
  beforeEach(async () => {
    const lawn = buildShoppingItem({ name: 'Cotton lawn', bought: true });
    await renderList([lining, { ...canvas, bought: true }, lawn]);
    await pressButton('Clear 2 bought items');
  });

  test('leaves the open items', () => {
    expect(listItemNames()).toEqual(['Cupro lining']);
  });

  test('is reversed by one Undo', async () => {
    await pressButton('Undo');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('sharing', () => {
  test('sends the open items as text', async () => {
    const { services } = await renderList([lining, { ...canvas, bought: true }]);

    await pressButton('Share list');

    expect(services.sharing.sharedTexts).toEqual([
      'Shopping list\n\nNo project\n- Cupro lining: 2 m · €23.00\n\nTotal to pay: €23.00',
    ]);
  });

  test('is not offered when everything is bought', async () => {
    await renderList([{ ...canvas, bought: true }]);

    expect(screen.queryByRole('button', { name: 'Share list' })).toBeNull();
  });

  test('shows an alert when it fails', async () => {
    const sharing = { shareText: () => Promise.reject(new Error('Share sheet unavailable')) };
    const { services } = await renderList([lining], { services: { sharing } });

    await pressButton('Share list');

    expect(services.alerts.currentAlert.title).toBe('The list could not be shared');
  });
});
