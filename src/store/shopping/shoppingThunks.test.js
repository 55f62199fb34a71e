import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { toCalendarDate } from '../../domain/calendarDate';
import { selectShoppingItems } from './shoppingSelectors';
import {
  addShoppingItem,
  clearBoughtItems,
  toggleBought,
  updateShoppingItem,
} from './shoppingThunks';

const FIELDS = { name: 'Lining', kind: 'fabric', unit: 'metres', amount: '2', estUnitPrice: '9' };

function createShoppingStore(...shoppingItems) {
  return createTestStore({ records: { shoppingItem: shoppingItems } }).store;
}

test('adds an open item that keeps the link to its stock item', () => {
  const store = createShoppingStore();

  store.dispatch(addShoppingItem({ ...FIELDS, itemId: 'lining-id' }, FIELDS));

  expect(selectShoppingItems(store.getState())).toMatchObject([
    { ...FIELDS, itemId: 'lining-id', bought: false },
  ]);
});

test('writes nothing for an update that changes no field', () => {
  const shoppingItem = buildShoppingItem(FIELDS);
  const store = createShoppingStore(shoppingItem);

  store.dispatch(updateShoppingItem(shoppingItem, { ...FIELDS, shopId: null }));

  expect(selectShoppingItems(store.getState())[0]).toBe(shoppingItem);
});

test('drops the stock link when an update changes the kind', () => {
  const shoppingItem = buildShoppingItem({ ...FIELDS, itemId: 'lining-id' });
  const store = createShoppingStore(shoppingItem);

  store.dispatch(updateShoppingItem(shoppingItem, { ...FIELDS, kind: 'notion' }));

  expect(selectShoppingItems(store.getState())).toMatchObject([{ kind: 'notion', itemId: null }]);
});

test('records when an item is ticked', () => {
  const shoppingItem = buildShoppingItem();
  const store = createShoppingStore(shoppingItem);

  store.dispatch(toggleBought(shoppingItem));

  const [{ bought, boughtAt }] = selectShoppingItems(store.getState());
  expect(bought).toBe(true);
  expect(toCalendarDate(boughtAt)).toBe('2026-06-15');
});

test('clears boughtAt when an item is unticked', () => {
  const shoppingItem = buildShoppingItem({ bought: true, boughtAt: '2026-05-01T10:00:00.000Z' });
  const store = createShoppingStore(shoppingItem);

  store.dispatch(toggleBought(shoppingItem));

  expect(selectShoppingItems(store.getState())).toMatchObject([{ bought: false, boughtAt: null }]);
});

test('clears every bought item and no open one', () => {
  const openItem = buildShoppingItem();
  const boughtItems = [buildShoppingItem({ bought: true }), buildShoppingItem({ bought: true })];
  const store = createShoppingStore(openItem, ...boughtItems);

  store.dispatch(clearBoughtItems());

  expect(selectShoppingItems(store.getState())).toEqual([openItem]);
});
