import { Big } from 'big.js';
import * as fc from 'fast-check';

import { parseDecimal, sumDecimals } from './decimal';

test.each([
  ['1,5', '.', '1.5'],
  ['1.5', ',', '1.5'],
  ['.5', '.', '0.5'],
  ['2.', '.', '2'],
  ['1,000', '.', '1000'],
  ['1,000', ',', '1'],
  ['0,125', '.', '0.125'],
  ['1,234.56', ',', '1234.56'],
  ['1.234,56', '.', '1234.56'],
  ['1\u202f234,56', ',', '1234.56'],
  ['1’234.50', '.', '1234.5'],
  ['1,00,000', '.', '100000'],
])('parses %j with decimal separator %j as %s', (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected);
});

test.each(['', '.', '1e3', '1.2.3', '1,2,3', '1 2', '0x10', 'Infinity'])('rejects %j', (text) => {
  expect(parseDecimal(text, '.')).toBeNull();
});

test.each([
  [['0.1', '0.2'], '0.3'],
  [['1.1', '2.2', '-3.3'], '0'],
  [['0.000001', '-0.000002'], '-0.000001'],
  [['999999999999999.99', '0.02'], '1000000000000000.01'],
  [['0.0000001', '1'], '1.0000001'],
  [[], '0'],
])('sums %j to exactly %s', (values, expected) => {
  expect(sumDecimals(values)).toBe(expected);
});

test('sums like big.js at every magnitude', () => {
  const decimal = fc
    .tuple(fc.integer({ min: -1e14, max: 1e14 }), fc.integer({ min: -10, max: 0 }))
    .map(([coefficient, exponent]) => Big(`${coefficient}e${exponent}`).toFixed());

  fc.assert(
    fc.property(fc.array(decimal, { maxLength: 4 }), (values) => {
      const expected = values.reduce((total, value) => total.plus(value), Big(0));

      expect(sumDecimals(values)).toBe(expected.toFixed());
    }),
    { seed: 1, numRuns: 5000 },
  );
});
