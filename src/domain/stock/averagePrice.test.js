import {
  buildFabric,
  buildMaterialUse,
  buildNotion,
  buildRestock,
} from '../../../dev/testing/recordBuilders';
import { calculateAverageUnitPrice } from './averagePrice';

const fabric = buildFabric({ purchasedM: '10', pricePerM: '5' });
const restock = buildRestock({ quantity: '2', unitPrice: '20', purchaseDate: '2026-05-01' });

test('averages a restock with the stock on hand', () => {
  const buttons = buildNotion({ purchasedQty: '10', unitPrice: '0.5' });
  const restocks = [buildRestock({ quantity: '10', unitPrice: '0.7' })];

  expect(calculateAverageUnitPrice(buttons, { restocks })).toBe('0.6');
});

test.each(['10', '11'])(
  'takes the restock price when %s of 10 m were used before it',
  (quantity) => {
    const materialUses = [buildMaterialUse({ quantity, createdAt: '2026-04-01T12:00:00.000Z' })];

    expect(calculateAverageUnitPrice(fabric, { restocks: [restock], materialUses })).toBe('20');
  },
);

test('ignores a use that was added after the restock', () => {
  const materialUses = [
    buildMaterialUse({ quantity: '10', createdAt: '2026-06-01T12:00:00.000Z' }),
  ];

  expect(calculateAverageUnitPrice(fabric, { restocks: [restock], materialUses })).toBe('7.5');
});
