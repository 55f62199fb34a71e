import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildFabric, buildNotion, buildRestock } from '../../../dev/testing/recordBuilders';
import { deriveUnitPrice } from '../../domain/money';
import { saveRecord } from '../records/saveRecords';
import { saveSetting } from '../settings/settingThunks';
import { selectPurchasesOfYear } from './purchaseSelectors';

function listPurchases(records, year = 2026) {
  return selectPurchasesOfYear(createTestStore({ records }).store.getState(), year);
}

test('values fabrics and notions at the purchased quantity times the price', () => {
  const fabric = [buildFabric({ purchasedM: '3', pricePerM: '18.9' })];
  const notion = [buildNotion({ purchasedQty: '10', unitPrice: '0.45' })];

  expect(listPurchases({ fabric, notion })).toMatchObject([
    { kind: 'fabric', unit: 'metres', totalPrice: '56.7' },
    { kind: 'notion', unit: 'pieces', totalPrice: '4.5' },
  ]);
});

test('values a pack at the total that was paid for it', () => {
  const pins = buildNotion({ purchasedQty: '300', unitPrice: deriveUnitPrice('0.95', '300') });

  expect(listPurchases({ notion: [pins] })).toMatchObject([{ totalPrice: '0.95' }]);
});

test('rounds to the decimals of the currency', () => {
  const fabric = buildFabric({ purchasedM: '0.25', pricePerM: '1190' });
  const { store } = createTestStore({ records: { fabric: [fabric] } });

  store.dispatch(saveSetting('currency', 'JPY'));

  expect(selectPurchasesOfYear(store.getState(), 2026)).toMatchObject([{ totalPrice: '298' }]);
});

test('includes the first and last day of the year and no day outside it', () => {
  const dates = ['2023-12-31', '2024-01-01', '2024-12-31', '2025-01-01'];
  const fabric = dates.map((purchaseDate) => buildFabric({ purchaseDate }));

  const purchases = listPurchases({ fabric }, 2024);

  expect(purchases.map(({ date }) => date)).toEqual(['2024-01-01', '2024-12-31']);
});

test('counts a restock by its own date and price', () => {
  const fabric = buildFabric({ purchaseDate: '2024-03-04', pricePerM: '10' });
  const restock = buildRestock({ itemId: fabric.id, purchaseDate: '2025-07-01', unitPrice: '12' });

  expect(listPurchases({ fabric: [fabric], restock: [restock] }, 2025)).toMatchObject([
    { item: fabric, date: '2025-07-01', quantity: '2', totalPrice: '24' },
  ]);
});

test('leaves out an item that was already in the stash, but counts its restock', () => {
  const fabric = buildFabric({ excludedFromSpending: true });
  const restock = buildRestock({ itemId: fabric.id });

  const purchases = listPurchases({ fabric: [fabric], restock: [restock] });

  expect(purchases.map(({ id }) => id)).toEqual([restock.id]);
});

test('leaves out a deleted item and its restock', () => {
  const fabric = buildFabric({ deleted: true });
  const restock = buildRestock({ itemId: fabric.id });

  expect(listPurchases({ fabric: [fabric], restock: [restock] })).toEqual([]);
});

test('leaves out a restock whose item has not arrived', () => {
  expect(listPurchases({ restock: [buildRestock({ itemId: 'dangling-id' })] })).toEqual([]);
});

test('reuses the purchase of an item when another item is edited', () => {
  const [untouchedFabric, editedFabric] = [buildFabric(), buildFabric()];
  const { store } = createTestStore({ records: { fabric: [untouchedFabric, editedFabric] } });
  const [untouchedPurchase] = selectPurchasesOfYear(store.getState(), 2026);

  store.dispatch(saveRecord('fabric', { id: editedFabric.id, pricePerM: '20' }));

  expect(selectPurchasesOfYear(store.getState(), 2026)[0]).toBe(untouchedPurchase);
});
