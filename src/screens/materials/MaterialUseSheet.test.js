import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import {
  buildFabric,
  buildMaterialUse,
  buildProject,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { saveRecord } from '../../store/records/saveRecords';

const fabric = buildFabric({ name: 'Indigo denim', purchasedM: '3', pricePerM: '99' });
const project = buildProject({ name: 'Market tote' });
const materialUse = buildMaterialUse({
  projectId: project.id,
  itemId: fabric.id,
  quantity: '1',
  unitPriceAtUse: '10',
});
const RECORDS = { fabric: [fabric], project: [project], materialUse: [materialUse] };

async function openSheet(records) {
  const app = await renderApp({
    records: { ...RECORDS, ...records },
    route: { name: 'ProjectDetail', params: { projectId: project.id } },
  });
  await pressButton(/Indigo denim/);
  return app;
}

test('changes the quantity and keeps the captured price', async () => {
  await openSheet();
  await fillField('Length to use', '2.5');

  await pressButton('Save');

  expect(screen.getByText('2.5 m × €10.00')).toBeOnTheScreen();
});

test('corrects the captured price', async () => {
  await openSheet();
  await fillField('Price per metre', '12.5');

  await pressButton('Save');

  expect(screen.getByLabelText('Cost: €12.50')).toBeOnTheScreen();
});

test('replaces the captured price with the current price of its item', async () => {
  await openSheet();
  await pressButton('Use current price · €99.00/m');

  await pressButton('Save');

  expect(screen.getByLabelText('Cost: €99.00')).toBeOnTheScreen();
});

test.each(['10', '0'])('does not offer a current price of %s for one of 10', async (pricePerM) => {
  await openSheet({ fabric: [{ ...fabric, pricePerM }] });

  expect(screen.queryByText(/^Use current price/)).not.toBeOnTheScreen();
});

test('keeps a price that changed while the sheet was open', async () => {
  const { store } = await openSheet();
  await fillField('Length to use', '2');
  await act(async () =>
    store.dispatch(saveRecord('materialUse', { id: materialUse.id, unitPriceAtUse: '7' })),
  );

  await pressButton('Save');

  expect(screen.getByText('2 m × €7.00')).toBeOnTheScreen();
});

test('counts its own saved quantity as available', async () => {
  await openSheet();

  await fillField('Length to use', '3');

  expect(screen.queryByText(/more than you have/)).not.toBeOnTheScreen();
});

test('does not offer a shortfall that is already listed', async () => {
  await openSheet({ shoppingItem: [buildShoppingItem({ itemId: fabric.id, amount: '0.5' })] });

  await fillField('Length to use', '3.5');

  expect(screen.getByText(/already on your shopping list/)).toBeOnTheScreen();
  expect(screen.queryByText('Add to shopping list')).not.toBeOnTheScreen();
});

test('removes the material', async () => {
  await openSheet();

  await pressButton('Remove');

  expect(screen.getByLabelText('Cost: €0.00')).toBeOnTheScreen();
});

test('Undo restores a removed material', async () => {
  await openSheet();
  await pressButton('Remove');

  await pressButton('Undo');

  expect(screen.getByText('1 m × €10.00')).toBeOnTheScreen();
});

test('opens its item from a project', async () => {
  await openSheet();

  await pressButton('Open Indigo denim');

  expect(await screen.findByLabelText('Remaining: 2 m')).toBeOnTheScreen();
});

test('asks before a link discards typed changes', async () => {
  const { services } = await openSheet();
  await fillField('Length to use', '2');

  await pressButton('Open Indigo denim');

  expect(services.alerts.currentAlert.title).toBe('Discard your changes?');
});

test('opens its project from the stock history', async () => {
  await renderApp({
    records: RECORDS,
    route: { name: 'StockDetail', params: { kind: 'fabric', itemId: fabric.id } },
  });
  await pressButton(/2 m left/);

  await pressButton('Open Market tote');

  expect(await screen.findByLabelText('Cost: €10.00')).toBeOnTheScreen();
});
