import { act, screen } from '@testing-library/react-native';

import { createFakeBarcodeScanner } from '../../../../dev/fakes/createFakeBarcodeScanner';
import {
  fillField,
  pressAlertButton,
  pressButton,
  pressByRole,
} from '../../../../dev/testing/interactions';
import {
  buildFabric,
  buildMaterialUse,
  buildProject,
  buildStockAdjustment,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { actAndSync, renderSyncingApp } from '../../../../dev/testing/renderSyncingApp';
import { saveRecord } from '../../../store/records/saveRecords';
import { selectStockLayout } from '../../../store/stock/stockListSelectors';
import { lightColors } from '../../../theme/colors';
import * as stockMeterModule from '../StockMeter';
import * as listHeaderModule from './StockListHeader';

const linen = buildFabric({
  name: 'Linen',
  articleNo: 'LN-2041',
  purchasedM: '3',
  pricePerM: '10',
  colors: ['green'],
});
const gingham = buildFabric({
  name: 'Gingham',
  purchasedM: '0.4',
  pricePerM: '10',
  lowThresholdM: '0.5',
});
const records = { fabric: [linen, gingham] };

test('shows the count, length and worth of the stash', async () => {
  await renderApp({ records });

  expect(screen.getByText('2 fabrics · 3.4 m · worth €34.00')).toBeOnTheScreen();
});

test('shows negative stock in the error color', async () => {
  await renderApp({
    records: {
      ...records,
      stockAdjustment: [buildStockAdjustment({ itemId: linen.id, quantity: '-3.2' })],
    },
  });

  expect(screen.getByText('−0.2 m')).toHaveStyle({ color: lightColors.error });
});

test('shows how much is only planned', async () => {
  const project = buildProject({ status: 'want' });
  const materialUse = buildMaterialUse({ itemId: linen.id, projectId: project.id, quantity: '2' });

  await renderApp({ records: { ...records, project: [project], materialUse: [materialUse] } });

  expect(screen.getByText('2 m planned')).toBeOnTheScreen();
});

test('counts a used-up item under "Used up" and not under "Low stock"', async () => {
  await renderApp({
    records: {
      fabric: [linen],
      stockAdjustment: [buildStockAdjustment({ itemId: linen.id, quantity: '-3' })],
    },
  });

  expect(screen.getByRole('radio', { name: 'Used up 1' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Low stock 0' })).toBeOnTheScreen();
});

test('the "Low stock" chip hides well-stocked items', async () => {
  await renderApp({ records });

  await pressByRole('radio', 'Low stock 1');

  expect(screen.getByRole('button', { name: / left, / })).toHaveAccessibleName(/^Gingham/);
});

test('searches as the owner types', async () => {
  await renderApp({ records });

  await fillField('Search fabrics', 'ln-2');

  expect(screen.getByRole('button', { name: / left, / })).toHaveAccessibleName(/^Linen/);
});

test('shows everything again from the no-results state', async () => {
  await renderApp({ records });
  await fillField('Search fabrics', 'velvet');

  await pressButton('Show all fabrics');

  expect(screen.getAllByRole('button', { name: / left, / })).toHaveLength(2);
});

test('remembers the grid layout', async () => {
  const { store } = await renderApp({ records });

  await pressButton('Show as grid');

  expect(selectStockLayout(store.getState(), 'fabric')).toBe('grid');
});

test('re-renders one row when one item is edited', async () => {
  const meterSpy = jest.spyOn(stockMeterModule, 'StockMeter');
  const { store } = await renderApp({ records });
  meterSpy.mockClear();

  await act(async () => store.dispatch(saveRecord('fabric', { id: linen.id, name: 'Renamed' })));

  expect(meterSpy.mock.calls.map(([{ stockItem }]) => stockItem.name)).toEqual(['Renamed']);
});

test('does not re-render for a sync that changes nothing', async () => {
  const headerSpy = jest.spyOn(listHeaderModule, 'StockListHeader');
  const { saveAndSync, syncController } = await renderSyncingApp({ tab: 'Fabrics' });
  await saveAndSync('fabric', linen);
  const renderCount = headerSpy.mock.calls.length;

  await actAndSync(syncController.syncNow);

  expect(renderCount).toBeGreaterThan(0);
  expect(headerSpy).toHaveBeenCalledTimes(renderCount);
});

describe('filter sheet', () => {
  async function filterByGreen() {
    await renderApp({ records });
    await pressButton('Sort and filter');
    await pressByRole('checkbox', 'Green');
    await pressButton('Show 1 fabric');
  }

  test('shows only the matches', async () => {
    await filterByGreen();

    expect(screen.getByRole('button', { name: / left, / })).toHaveAccessibleName(/^Linen/);
  });

  test('clears every filter in one tap', async () => {
    await filterByGreen();
    await pressButton('Sort and filter, 1 on');

    await pressButton('Clear');

    expect(screen.getAllByRole('button', { name: / left, / })).toHaveLength(2);
  });

  test('reports an invalid length at its field', async () => {
    await renderApp({ records });
    await pressButton('Sort and filter');

    await fillField('At least this long', 'long');
    await pressButton('Show fabrics');

    expect(screen.getByText('Enter a number, such as 2 or 1.5')).toBeOnTheScreen();
  });
});

describe('barcode scan', () => {
  test('searches for a known code', async () => {
    await renderApp({ records });

    await pressButton('Scan a barcode');
    await fillField('Barcode', 'LN-2041');

    expect(screen.getByRole('button', { name: / left, / })).toHaveAccessibleName(/^Linen/);
  });

  test('offers a new card for an unknown code', async () => {
    const { services } = await renderApp({ records });

    await pressButton('Scan a barcode');
    await fillField('Barcode', '4006381333931');
    await pressAlertButton(services, 'Add fabric');

    expect(screen.getByLabelText('Article number')).toHaveDisplayValue('4006381333931');
  });

  test('explains a denied camera permission', async () => {
    const { services } = await renderApp({
      records,
      services: { barcodeScanner: createFakeBarcodeScanner({ isPermitted: false }) },
    });

    await pressButton('Scan a barcode');

    expect(services.alerts.currentAlert.title).toBe('Camera access is off');
  });
});
