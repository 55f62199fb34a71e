import * as fc from 'fast-check';

import {
  buildFabric,
  buildMaterialUse,
  buildRestock,
  buildStockAdjustment,
} from '../../../dev/testing/recordBuilders';
import { toCalendarDate } from '../calendarDate';
import { buildStockHistory } from './stockHistory';
import { calculateStockLevel } from './stockLevel';

function createRecordsArbitrary(buildRecord, minTenThousandths) {
  const quantity = fc
    .integer({ min: minTenThousandths, max: 500_000 })
    .map((count) => String(count / 10_000));
  const instant = fc.date({
    min: new Date('2024-01-01'),
    max: new Date('2027-01-01'),
    noInvalidDate: true,
  });
  const record = fc.record({ quantity, instant }).map((values) =>
    buildRecord({
      quantity: values.quantity,
      createdAt: values.instant.toISOString(),
      purchaseDate: toCalendarDate(values.instant),
      adjustmentDate: toCalendarDate(values.instant),
    }),
  );
  return fc.array(record);
}

test('lists movements newest first with a running balance', () => {
  const history = buildStockHistory(buildFabric({ purchasedM: '4', purchaseDate: '2026-03-04' }), {
    adjustments: [buildStockAdjustment({ quantity: '-0.2', adjustmentDate: '2026-03-09' })],
    consumedUses: [buildMaterialUse({ quantity: '2', createdAt: '2026-05-02T12:00:00.000Z' })],
  });

  expect(history).toMatchObject([
    { type: 'materialUse', quantity: '-2', balance: '1.8' },
    { type: 'stockAdjustment', quantity: '-0.2', balance: '3.8' },
    { type: 'purchase', quantity: '4', balance: '4' },
  ]);
});

test('the last running balance always equals the remaining quantity', () => {
  const fabric = buildFabric();
  const movementsArbitrary = fc.record({
    restocks: createRecordsArbitrary(buildRestock, 1),
    adjustments: createRecordsArbitrary(buildStockAdjustment, -500_000),
    plannedUses: createRecordsArbitrary(buildMaterialUse, 1),
    consumedUses: createRecordsArbitrary(buildMaterialUse, 1),
  });

  const property = fc.property(movementsArbitrary, (movements) => {
    expect(buildStockHistory(fabric, movements)[0].balance).toBe(
      calculateStockLevel(fabric, movements).remaining,
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
