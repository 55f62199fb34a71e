import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressByRole } from '../../../../dev/testing/interactions';
import {
  buildFabric,
  buildMaterialUse,
  buildProject,
  buildRestock,
  buildStockAdjustment,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';

const fabric = buildFabric({ purchasedM: '3', pricePerM: '10' });
const shrinkage = buildStockAdjustment({ itemId: fabric.id, quantity: '-0.2' });
const restock = buildRestock({ itemId: fabric.id, quantity: '2', unitPrice: '12' });

function renderDetail(records) {
  return renderApp({
    records: { fabric: [fabric], ...records },
    route: { name: 'StockDetail', params: { kind: 'fabric', itemId: fabric.id } },
  });
}

describe('adjustment', () => {
  test('adds a line with its reason and balance', async () => {
    await renderDetail();

    await pressButton('Adjust');
    await pressByRole('radio', 'Given away or sold');
    await fillField('Amount to take out', '0.5');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Given away or sold/ })).toHaveTextContent(
      /−0.5 m2.5 m left/,
    );
  });

  test('re-measures against the shelf, which includes planned fabric', async () => {
    const project = buildProject({ status: 'want' });
    await renderDetail({
      project: [project],
      materialUse: [buildMaterialUse({ itemId: fabric.id, projectId: project.id, quantity: '2' })],
    });

    await pressButton('Adjust');
    await pressByRole('radio', 'Re-measured');
    await fillField('Really on the shelf', '2.8');
    await pressButton('Save');

    expect(screen.getByLabelText('Remaining: 0.8 m')).toBeOnTheScreen();
  });

  test('reopens a re-measurement with the length that was measured then', async () => {
    await renderDetail({
      stockAdjustment: [{ ...shrinkage, reason: 'remeasured' }],
      restock: [{ ...restock, purchaseDate: '2026-05-01' }],
    });

    await pressButton(/Re-measured/);

    expect(screen.getByLabelText('Really on the shelf')).toHaveDisplayValue('2.8');
  });

  test('can be corrected', async () => {
    await renderDetail({ stockAdjustment: [shrinkage] });

    await pressButton(/Shrank in the wash/);
    await fillField('Amount to take out', '0.3');
    await pressButton('Save');

    expect(screen.getByLabelText('Remaining: 2.7 m')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderDetail({ stockAdjustment: [shrinkage] });

    await pressButton(/Shrank in the wash/);
    await pressButton('Remove');

    expect(screen.getByLabelText('Remaining: 3 m')).toBeOnTheScreen();
  });
});

describe('restock', () => {
  test('is averaged into the unit price', async () => {
    await renderDetail();

    await pressButton('Bought more');
    await fillField('Length bought', '1');
    await fillField('Price per metre', '14');
    await pressButton('Save purchase');

    expect(screen.getByLabelText('Per metre: €11.00')).toBeOnTheScreen();
  });

  test('can be corrected', async () => {
    await renderDetail({ restock: [restock] });

    await pressButton(/\+2 m/);
    await fillField('Length bought', '2.5');
    await pressButton('Save purchase');

    expect(screen.getByLabelText('Remaining: 5.5 m')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderDetail({ restock: [restock] });

    await pressButton(/\+2 m/);
    await pressButton('Remove this purchase');

    expect(screen.getByLabelText('Remaining: 3 m')).toBeOnTheScreen();
  });
});
