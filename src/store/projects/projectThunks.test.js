import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  buildFabric,
  buildMaterialUse,
  buildPattern,
  buildProject,
  buildRestock,
} from '../../../dev/testing/recordBuilders';
import { selectActiveRecords } from '../records/recordSelectors';
import { saveRecords } from '../records/saveRecords';
import { selectSnackbar } from '../snackbar/snackbarSlice';
import { selectStockItem } from '../stock/stockSelectors';
import { deleteProject, getOrCreatePattern } from './projectThunks';

const fabric = buildFabric({ purchasedM: '3', pricePerM: '10' });
const project = buildProject({ name: 'Wrap skirt' });
const materialUse = buildMaterialUse({ projectId: project.id, itemId: fabric.id, quantity: '2' });
const records = { fabric: [fabric], project: [project], materialUse: [materialUse] };

const getStockItem = (store) => selectStockItem(store.getState(), 'fabric', fabric.id);
const listAdjustments = (store) => selectActiveRecords(store.getState(), 'stockAdjustment');
const undoLastAction = (store) =>
  store.dispatch(saveRecords(selectSnackbar(store.getState()).undoWrites));

test('deleting a project returns its materials to stock', () => {
  const { store } = createTestStore({ records });

  store.dispatch(deleteProject(project));

  expect(getStockItem(store).remaining).toBe('3');
});

describe('deleting a project and keeping its materials used', () => {
  const deleteAction = deleteProject(project, { shouldKeepMaterialsUsed: true });

  test('writes an adjustment that names the project', () => {
    const { store } = createTestStore({ records });

    store.dispatch(deleteAction);

    expect(listAdjustments(store)).toMatchObject([
      { itemId: fabric.id, quantity: '-2', reason: 'usedWithoutProject', notes: 'Wrap skirt' },
    ]);
  });

  test('leaves the remaining stock and the average price', () => {
    const restock = buildRestock({
      itemId: fabric.id,
      quantity: '1',
      unitPrice: '20',
      purchaseDate: '2026-05-01',
    });
    const { store } = createTestStore({ records: { ...records, restock: [restock] } });

    store.dispatch(deleteAction);

    expect(getStockItem(store)).toMatchObject({ remaining: '2', unitPrice: '15' });
  });

  test('is undone without subtracting the materials twice', () => {
    const { store } = createTestStore({ records });
    store.dispatch(deleteAction);

    undoLastAction(store);

    expect(getStockItem(store)).toMatchObject({ used: '2', adjusted: '0' });
  });

  test('can be repeated after an undo', () => {
    const { store } = createTestStore({ records });
    store.dispatch(deleteAction);
    undoLastAction(store);

    store.dispatch(deleteAction);

    expect(getStockItem(store)).toMatchObject({ used: '0', adjusted: '-2' });
  });

  test('writes the same adjustment id on two devices', () => {
    const [firstStore, secondStore] = [1, 2].map(() => createTestStore({ records }).store);

    firstStore.dispatch(deleteAction);
    secondStore.dispatch(deleteAction);

    expect(listAdjustments(firstStore)[0].id).toBe(listAdjustments(secondStore)[0].id);
  });
});

test('adding a pattern by an existing name returns that pattern', () => {
  const pattern = buildPattern({ name: 'Moor cape' });
  const { store } = createTestStore({ records: { pattern: [pattern] } });

  expect(store.dispatch(getOrCreatePattern('moor  CAPE'))).toBe(pattern);
});
