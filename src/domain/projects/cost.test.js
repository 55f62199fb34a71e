import { buildMaterialUse, buildProject } from '../../../dev/testing/recordBuilders';
import { calculateProfit, calculateProjectCost } from './cost';

test('a project without materials costs 0', () => {
  expect(calculateProjectCost([], 2)).toBe('0');
});

test('sums quantity × captured price exactly', () => {
  const materialUses = [
    buildMaterialUse({ quantity: '0.8', unitPriceAtUse: '17' }),
    buildMaterialUse({ quantity: '3', unitPriceAtUse: '1.1' }),
  ];

  expect(calculateProjectCost(materialUses, 2)).toBe('16.9');
});

test.each([
  { currencyDecimals: 2, expected: '13' },
  { currencyDecimals: 0, expected: '12' },
])(
  'rounds each line to $currencyDecimals decimals before summing',
  ({ currencyDecimals, expected }) => {
    const materialUse = buildMaterialUse({ quantity: '0.5', unitPriceAtUse: '12.99' });

    expect(calculateProjectCost([materialUse, materialUse], currencyDecimals)).toBe(expected);
  },
);

test.each([
  { sold: true, salePrice: '50', expected: '30' },
  { sold: true, salePrice: '15.5', expected: '-4.5' },
  { sold: true, salePrice: null, expected: '-20' },
  { sold: false, salePrice: '50', expected: null },
])('profit at cost 20 is $expected when sold is $sold at $salePrice', ({ expected, ...fields }) => {
  expect(calculateProfit(buildProject(fields), '20')).toBe(expected);
});
