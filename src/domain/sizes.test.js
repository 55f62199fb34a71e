import { formatSize, formatSizeRange, normalizeSize, sortSizes } from './sizes';

test.each([
  ['10', '10'],
  ['size 10', '10'],
  ['10 ', '10'],
  ['SIZE  10', '10'],
  ['Size: 10', '10'],
  ['size10', '10'],
  ['size\u00a010', '10'],
  ['size size 10', '10'],
  ['Size ', ''],
  ['One  Size', 'one size'],
  ['sizeable', 'sizeable'],
  [' XL', 'xl'],
])('normalizes %j to %j', (text, expectedSize) => {
  expect(normalizeSize(text)).toBe(expectedSize);
});

test.each([
  ['10, 8, 12', '8, 10, 12'],
  ['xl, s, m, xs', 'xs, s, m, xl'],
  ['3xl, xxs, xxl, l', 'xxs, l, xxl, 3xl'],
  ['large, small, medium', 'small, medium, large'],
  ['l/xl, s/m', 's/m, l/xl'],
  ['12-18 months, 3-6 months', '3-6 months, 12-18 months'],
  ['one size, m, 104, 92', '92, 104, m, one size'],
])('sorts %s as %s', (sizeList, expectedList) => {
  expect(sortSizes(sizeList.split(', '))).toEqual(expectedList.split(', '));
});

test.each([
  ['xl', 'XL'],
  ['2xl', '2XL'],
  ['s/m', 'S/M'],
  ['10', '10'],
  ['6m', '6m'],
  ['one size', 'one size'],
])('formats the size %j as %j', (size, expectedText) => {
  expect(formatSize(size)).toBe(expectedText);
});

test.each([
  [['m'], 'Size M'],
  [['one size'], '1 size'],
  [['10', '6', '8'], 'Sizes 6–10'],
  [['xl', 'm', 'xs'], 'Sizes XS–XL'],
  [['10', 'm'], '2 sizes'],
  [['3-6 months', '6-9 months'], '2 sizes'],
])('summarizes %j as %j', (sizes, expectedText) => {
  expect(formatSizeRange(sizes)).toBe(expectedText);
});
