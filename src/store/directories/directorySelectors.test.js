import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  buildDirectoryEntry,
  buildFabric,
  buildNotion,
  buildRestock,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import {
  selectDirectoryEntries,
  selectDirectoryEntryName,
  selectEntryUsageCount,
} from './directorySelectors';

const entry = buildDirectoryEntry({ name: 'Mill End' });
const deletedEntry = buildDirectoryEntry({ name: 'Closed shop', deleted: true });
const shopId = entry.id;

function createState(records) {
  return createTestStore({ records }).store.getState();
}

test('lists the active entries of one directory by name', () => {
  const bazaar = buildDirectoryEntry({ name: 'bazaar' });
  const denim = buildDirectoryEntry({ type: 'materialType', name: 'Denim' });
  const state = createState({ directoryEntry: [entry, deletedEntry, denim, bazaar] });

  expect(selectDirectoryEntries(state, 'shop')).toEqual([bazaar, entry]);
});

test.each([
  ['an active', 'Mill End', entry.id],
  ['a deleted', undefined, deletedEntry.id],
  ['a dangling', undefined, 'dangling-id'],
  ['a null', undefined, null],
])('the name for %s entry id is %s', (description, expectedName, entryId) => {
  const state = createState({ directoryEntry: [entry, deletedEntry] });

  expect(selectDirectoryEntryName(state, entryId)).toBe(expectedName);
});

test.each([
  ['material type of a fabric', { fabric: [buildFabric({ materialTypeId: entry.id })] }],
  ['category of a notion', { notion: [buildNotion({ categoryId: entry.id })] }],
  ['shop of a fabric', { fabric: [buildFabric({ shopId }), buildFabric()] }],
  ['shop of a notion', { notion: [buildNotion({ shopId })] }],
  ['shop of a shopping item', { shoppingItem: [buildShoppingItem({ shopId })] }],
])('counts the %s as a usage', (description, records) => {
  expect(selectEntryUsageCount(createState(records), entry.id)).toBe(1);
});

test('counts an item once for all its restocks at a shop', () => {
  const fabric = buildFabric();
  const restockFields = { itemId: fabric.id, shopId };
  const state = createState({
    fabric: [fabric],
    restock: [buildRestock(restockFields), buildRestock(restockFields)],
  });

  expect(selectEntryUsageCount(state, shopId)).toBe(1);
});

test('counts neither a deleted item nor its restocks', () => {
  const fabric = buildFabric({ shopId, deleted: true });
  const state = createState({
    fabric: [fabric],
    restock: [buildRestock({ itemId: fabric.id, shopId })],
  });

  expect(selectEntryUsageCount(state, shopId)).toBe(0);
});
