import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  buildFabric,
  buildMaterialUse,
  buildNotion,
  buildProject,
  buildShoppingItem,
  buildStockAdjustment,
} from '../../../dev/testing/recordBuilders';
import { selectSuggestedStockItems } from './suggestionSelectors';

const lowSnaps = buildNotion({ name: 'Brass snaps', purchasedQty: '4', lowThreshold: '5' });

function listSuggestedNames(records) {
  const { store } = createTestStore({ records });
  return selectSuggestedStockItems(store.getState()).map(({ name }) => name);
}

test.each([
  { purchasedQty: '5', expected: ['Brass snaps'] },
  { purchasedQty: '6', expected: [] },
])(
  'suggests $expected with $purchasedQty left at a threshold of 5',
  ({ purchasedQty, expected }) => {
    expect(listSuggestedNames({ notion: [{ ...lowSnaps, purchasedQty }] })).toEqual(expected);
  },
);

test.each([
  { status: 'completed', quantity: '3', expected: [] },
  { status: 'completed', quantity: '3.1', expected: [] },
  { status: 'want', quantity: '3', expected: [] },
  { status: 'want', quantity: '4', expected: ['Linen'] },
])(
  'suggests $expected when a $status project uses $quantity of 3 m without a threshold',
  ({ status, quantity, expected }) => {
    const fabric = buildFabric({ name: 'Linen', purchasedM: '3', lowThresholdM: '0' });
    const project = buildProject({ status });
    const materialUse = buildMaterialUse({ itemId: fabric.id, projectId: project.id, quantity });

    expect(
      listSuggestedNames({ fabric: [fabric], project: [project], materialUse: [materialUse] }),
    ).toEqual(expected);
  },
);

test.each([
  ['links to it', { name: 'Snaps for the cape', itemId: lowSnaps.id }],
  ['links to it and is bought', { name: 'Snaps for the cape', itemId: lowSnaps.id, bought: true }],
  ['has its name in another case', { name: 'brass  SNAPS' }],
])('does not suggest an item when a shopping item %s', (_, fields) => {
  const shoppingItem = buildShoppingItem({ kind: 'notion', unit: 'pieces', ...fields });

  expect(listSuggestedNames({ notion: [lowSnaps], shoppingItem: [shoppingItem] })).toEqual([]);
});

test('suggests an item again once its shopping item is deleted', () => {
  const shoppingItem = [buildShoppingItem({ itemId: lowSnaps.id, deleted: true })];

  expect(listSuggestedNames({ notion: [lowSnaps], shoppingItem })).toEqual(['Brass snaps']);
});

test.each([
  ['a nearly empty item before a fuller one', '-9', ['Calico', 'Brass snaps']],
  ['a used-up item last', '-10', ['Brass snaps', 'Calico']],
])('suggests %s', (_, quantity, expected) => {
  const fabric = buildFabric({ name: 'Calico', purchasedM: '10', lowThresholdM: '2' });
  const stockAdjustment = [buildStockAdjustment({ itemId: fabric.id, quantity })];

  const names = listSuggestedNames({ notion: [lowSnaps], fabric: [fabric], stockAdjustment });

  expect(names).toEqual(expected);
});
