import { buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { calculateEstimatedPrice, calculateTotalToPay } from './shoppingTotals';

test.each([
  { amount: '2', estUnitPrice: '11.5', currencyDecimals: 2, expected: '23' },
  { amount: '0.5', estUnitPrice: '12.99', currencyDecimals: 2, expected: '6.5' },
  { amount: '0.25', estUnitPrice: '1190', currencyDecimals: 0, expected: '298' },
])('prices $amount at $estUnitPrice as $expected', ({ currencyDecimals, expected, ...fields }) => {
  expect(calculateEstimatedPrice(buildShoppingItem(fields), currencyDecimals)).toBe(expected);
});

test('sums the rounded line prices, so that the rows add up to the total', () => {
  const fields = { amount: '0.5', estUnitPrice: '12.99' };

  expect(calculateTotalToPay([buildShoppingItem(fields), buildShoppingItem(fields)], 2)).toBe('13');
});

test('leaves bought items out of the total', () => {
  const shoppingItems = [
    buildShoppingItem({ amount: '1', estUnitPrice: '4' }),
    buildShoppingItem({ amount: '1', estUnitPrice: '9', bought: true }),
  ];

  expect(calculateTotalToPay(shoppingItems, 2)).toBe('4');
});
