import { screen } from '@testing-library/react-native';

import { pressByRole } from '../../../dev/testing/interactions';
import { buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { ShoppingItemRow } from './ShoppingItemRow';

jest.mock('./ShoppingItemRow', () => ({
  ShoppingItemRow: jest.fn(jest.requireActual('./ShoppingItemRow').ShoppingItemRow),
}));

function renderItems(itemCount) {
  const shoppingItem = Array.from({ length: itemCount }, (_, index) =>
    buildShoppingItem({ name: `Item ${index}`, createdAt: new Date(index).toISOString() }),
  );
  return renderApp({ tab: 'Shopping', records: { shoppingItem } });
}

test('re-renders only the row of a ticked item', async () => {
  await renderItems(5);
  ShoppingItemRow.mockClear();

  await pressByRole('checkbox', 'Item 0');

  const renderedNames = ShoppingItemRow.mock.calls.map(([props]) => props.shoppingItem.name);
  expect(renderedNames).toEqual(['Item 0']);
});

test('mounts only the first rows of 500 items', async () => {
  await renderItems(500);

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
});
