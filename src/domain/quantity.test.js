import { formatQuantityNumber, parseQuantity } from './quantity';

describe.each(['.', ','])('with decimal separator %j', (decimalSeparator) => {
  test.each(['1,5', '1.5', ' 1.50 ', '1.5 m', '1,5 Metres'])('parses %j as 1.5 metres', (text) => {
    expect(parseQuantity(text, { unit: 'metres', decimalSeparator })).toEqual({ value: '1.5' });
  });

  test.each(['1 1/2', '1½', '1 ½', '1-1/2', '3/2', '1.5 yds'])(
    'converts %j yards to 1.3716 metres',
    (text) => {
      expect(parseQuantity(text, { unit: 'yards', decimalSeparator })).toEqual({ value: '1.3716' });
    },
  );
});

test.each([
  ['1,000', '.'],
  ['1.000', ','],
])('parses %j as a thousand pieces when the decimal separator is %j', (text, decimalSeparator) => {
  expect(parseQuantity(text, { unit: 'pieces', decimalSeparator })).toEqual({ value: '1000' });
});

test.each([
  ['1.234', 'metres', 'Use at most 2 decimal places'],
  ['0', 'metres', 'Amount must be more than 0'],
  ['-1', 'metres', 'Amount must be more than 0'],
  ['1e3', 'metres', 'Enter a number, such as 2 or 1.5'],
  ['abc', 'metres', 'Enter a number, such as 2 or 1.5'],
  ['150 cm', 'metres', 'Enter a number, such as 2 or 1.5'],
  ['', 'metres', 'Enter an amount'],
  ['1000001', 'metres', 'Amount must be 1,000,000 or less'],
  ['1/0', 'yards', 'Enter a number, such as 2 or 1½'],
  ['2.5', 'pieces', 'Pieces must be a whole number'],
])('rejects %j %s with "%s"', (text, unit, error) => {
  expect(parseQuantity(text, { unit, decimalSeparator: '.' })).toEqual({ error });
});

test('accepts 0 with allowZero', () => {
  expect(parseQuantity('0', { unit: 'metres', allowZero: true })).toEqual({ value: '0' });
});

test.each([
  ['1.8', 'metres', '1.8'],
  ['1.3716', 'metres', '1.37'],
  ['0.0016', 'metres', '0.0016'],
  ['1.3716', 'yards', '1½'],
  ['0.3048', 'yards', '⅓'],
  ['2.7432', 'yards', '3'],
  ['1', 'yards', '1.09'],
])('formats %s metres in %s as %s', (quantity, unit, expected) => {
  expect(formatQuantityNumber(quantity, { unit, decimalSeparator: '.' })).toBe(expected);
});
