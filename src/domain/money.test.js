import * as fc from 'fast-check';

import { calculateLineAmount, deriveUnitPrice, parsePrice } from './money';

test.each([
  ['0.5', '12.99', 2, '6.5'],
  ['1.005', '1', 2, '1.01'],
  ['2.5', '1180', 0, '2950'],
  ['0.5', '1.235', 3, '0.618'],
])('rounds %s × %s half up to %i decimals', (quantity, unitPrice, currencyDecimals, expected) => {
  expect(calculateLineAmount(quantity, unitPrice, currencyDecimals)).toBe(expected);
});

test('a unit price derived from a total gives that total back', () => {
  const hundredths = fc.integer({ min: 1, max: 100_000_000 }).map((count) => String(count / 100));

  const property = fc.property(hundredths, hundredths, (total, quantity) => {
    expect(calculateLineAmount(quantity, deriveUnitPrice(total, quantity), 2)).toBe(total);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('60 of 300 pins bought for 0.95 cost 0.19', () => {
  expect(calculateLineAmount('60', deriveUnitPrice('0.95', '300'), 2)).toBe('0.19');
});

test.each([
  ['', { value: null }],
  ['0', { value: '0' }],
  ['0.0032', { value: '0.0032' }],
  ['0.00321', { error: 'Use at most 4 decimal places' }],
  ['-1', { error: 'Price must be 0 or more' }],
  ['free', { error: 'Enter the price as a number' }],
  ['1000000001', { error: 'Price must be 1,000,000,000 or less' }],
])('parses the price %j to %j', (text, expected) => {
  expect(parsePrice(text, { decimalSeparator: '.' })).toEqual(expected);
});
