import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  buildFabric,
  buildMaterialUse,
  buildNotion,
  buildProject,
  buildRestock,
} from '../../../dev/testing/recordBuilders';
import { deriveUnitPrice } from '../../domain/money';
import { saveRecord } from '../records/saveRecords';
import { selectStockItem } from '../stock/stockSelectors';
import { selectProjectCosts } from './costSelectors';
import { addMaterial, updateMaterialUse } from './materialThunks';

const project = buildProject({ status: 'completed' });
const earlierProject = buildProject({ status: 'completed' });

function createProjectStore(records) {
  return createTestStore({ records: { project: [project, earlierProject], ...records } }).store;
}

function addUse(store, kind, item, quantity) {
  const stockItem = selectStockItem(store.getState(), kind, item.id);
  store.dispatch(addMaterial(stockItem, { projectId: project.id, quantity }));
}

function getCost(store, { id } = project) {
  return selectProjectCosts(store.getState()).get(id);
}

test.each([
  { description: 'bought fabric', pricePerM: '10', expected: '12' },
  { description: 'gift', pricePerM: '0', expected: '0' },
])('a later price change leaves the cost of a $description', ({ pricePerM, expected }) => {
  const fabric = buildFabric({ pricePerM });
  const store = createProjectStore({ fabric: [fabric] });
  addUse(store, 'fabric', fabric, '1.2');

  store.dispatch(saveRecord('fabric', { id: fabric.id, pricePerM: '20' }));

  expect(getCost(store)).toBe(expected);
});

test('a changed quantity is priced at the captured price', () => {
  const fabric = buildFabric({ pricePerM: '99' });
  const materialUse = buildMaterialUse({
    projectId: project.id,
    itemId: fabric.id,
    unitPriceAtUse: '10',
  });
  const store = createProjectStore({ fabric: [fabric], materialUse: [materialUse] });

  store.dispatch(updateMaterialUse(materialUse.id, { quantity: '2' }));

  expect(getCost(store)).toBe('20');
});

test('a use captures the average price after a restock', () => {
  const notion = buildNotion({ purchasedQty: '10', unitPrice: '0.5' });
  const restock = buildRestock({
    itemKind: 'notion',
    itemId: notion.id,
    quantity: '10',
    unitPrice: '0.7',
  });
  const store = createProjectStore({ notion: [notion], restock: [restock] });

  addUse(store, 'notion', notion, '4');

  expect(getCost(store)).toBe('2.4');
});

test('a restock of a used-up fabric prices only the later use', () => {
  const fabric = buildFabric({ purchasedM: '10', pricePerM: '5' });
  const itemId = fabric.id;
  const store = createProjectStore({
    fabric: [fabric],
    materialUse: [
      buildMaterialUse({
        itemId,
        projectId: earlierProject.id,
        quantity: '10',
        unitPriceAtUse: '5',
      }),
    ],
    restock: [buildRestock({ itemId, quantity: '2', unitPrice: '20', purchaseDate: '2026-05-01' })],
  });

  addUse(store, 'fabric', fabric, '2');

  expect([getCost(store, earlierProject), getCost(store)]).toEqual(['50', '40']);
});

test('a price below one cent is captured in full', () => {
  const notion = buildNotion({ purchasedQty: '300', unitPrice: deriveUnitPrice('0.95', '300') });
  const store = createProjectStore({ notion: [notion] });

  addUse(store, 'notion', notion, '60');

  expect(getCost(store)).toBe('0.19');
});

test('deleting a fabric leaves the cost of a completed project', () => {
  const fabric = buildFabric({ pricePerM: '10' });
  const store = createProjectStore({ fabric: [fabric] });
  addUse(store, 'fabric', fabric, '2');

  store.dispatch(saveRecord('fabric', { id: fabric.id, deleted: true }));

  expect(getCost(store)).toBe('20');
});
