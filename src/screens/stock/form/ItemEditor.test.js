import { screen } from '@testing-library/react-native';

import { pressAlertButton, pressButton } from '../../../../dev/testing/interactions';
import {
  buildDirectoryEntry,
  buildFabric,
  buildMaterialUse,
  buildProject,
  buildShoppingItem,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectActiveRecords } from '../../../store/records/recordSelectors';

const fabric = buildFabric();
const project = buildProject();

async function renderFormForShoppingItem(fields, records) {
  const shoppingItem = buildShoppingItem({
    name: 'Cupro lining',
    amount: '2',
    estUnitPrice: '11.5',
    ...fields,
  });
  const { store, services } = await renderApp({
    records: { shoppingItem: [shoppingItem], ...records },
    route: { name: 'FabricForm', params: { shoppingItemId: shoppingItem.id } },
  });
  return { services, listRecords: (type) => selectActiveRecords(store.getState(), type) };
}

test('prefills the form from a shopping item', async () => {
  const shop = buildDirectoryEntry({ name: 'Mill End' });

  await renderFormForShoppingItem({ shopId: shop.id }, { directoryEntry: [shop] });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cupro lining');
  expect(screen.getByLabelText('Length bought')).toHaveDisplayValue('2');
  expect(screen.getByLabelText('Price per metre')).toHaveDisplayValue('11.50');
  expect(screen.getByRole('button', { name: 'Shop: Mill End' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase date: 15 Jun 2026' })).toBeOnTheScreen();
});

test('saving replaces the shopping item with a fabric', async () => {
  const { listRecords } = await renderFormForShoppingItem();

  await pressButton('Save fabric');

  expect(listRecords('shoppingItem')).toEqual([]);
  expect(listRecords('fabric')).toMatchObject([{ purchasedM: '2', pricePerM: '11.5' }]);
});

test('confirms that a shopping item was added to the stash', async () => {
  await renderFormForShoppingItem();

  await pressButton('Save fabric');

  expect(await screen.findByText('Added Cupro lining to your stash')).toBeOnTheScreen();
});

test('confirms that a shopping item was added to its linked item', async () => {
  await renderFormForShoppingItem({ itemId: fabric.id }, { fabric: [fabric] });
  await pressButton('Add to this card instead');

  await pressButton('Save purchase');

  expect(await screen.findByText(`Added more ${fabric.name} to your stash`)).toBeOnTheScreen();
});

test('describes the negative stock of a linked item as a shortfall', async () => {
  const materialUse = [
    buildMaterialUse({ projectId: project.id, itemId: fabric.id, quantity: '3.5' }),
  ];

  await renderFormForShoppingItem(
    { itemId: fabric.id },
    { fabric: [{ ...fabric, purchasedM: '3' }], project: [project], materialUse },
  );

  expect(screen.getByText('In your stash, but 0.5 m short')).toBeOnTheScreen();
});

test('cancelling keeps the shopping item', async () => {
  const { listRecords } = await renderFormForShoppingItem();

  await pressButton('Cancel');

  expect(listRecords('shoppingItem')).toHaveLength(1);
});

test('a linked shopping item can become a restock of its item', async () => {
  const { listRecords } = await renderFormForShoppingItem(
    { itemId: fabric.id },
    { fabric: [fabric] },
  );

  await pressButton('Add to this card instead');
  await pressButton('Save purchase');

  expect(listRecords('shoppingItem')).toEqual([]);
  expect(listRecords('restock')).toMatchObject([
    { itemId: fabric.id, quantity: '2', unitPrice: '11.5' },
  ]);
});

test("offers to add the new fabric to the shopping item's project", async () => {
  const { services, listRecords } = await renderFormForShoppingItem(
    { projectId: project.id },
    { project: [project] },
  );

  await pressButton('Save fabric');
  await pressAlertButton(services, 'Add to project');

  expect(listRecords('materialUse')).toMatchObject([
    { projectId: project.id, quantity: '2', unitPriceAtUse: '11.5' },
  ]);
});

test('makes no offer when the project already holds the linked item', async () => {
  const materialUse = [buildMaterialUse({ projectId: project.id, itemId: fabric.id })];
  const { services } = await renderFormForShoppingItem(
    { projectId: project.id, itemId: fabric.id },
    { fabric: [fabric], project: [project], materialUse },
  );

  await pressButton('Add to this card instead');
  await pressButton('Save purchase');

  expect(services.alerts.currentAlert).toBeNull();
});
