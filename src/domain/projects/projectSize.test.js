import { buildPattern } from '../../../dev/testing/recordBuilders';
import { formatProjectSize, listAllowedSizes } from './projectSize';

const pattern = buildPattern({ sizes: ['l', 's'] });

test.each([
  { size: 'l', linkedPattern: pattern, expected: 'L' },
  { size: 'xl', linkedPattern: pattern, expected: 'XL (not in pattern)' },
  { size: 'xl', linkedPattern: undefined, expected: 'XL' },
])('formats $size as $expected', ({ size, linkedPattern, expected }) => {
  expect(formatProjectSize(size, linkedPattern)).toBe(expected);
});

test('allows no size without a pattern', () => {
  expect(listAllowedSizes(undefined, {})).toEqual([]);
});

test('allows a saved size that was removed from the same pattern', () => {
  expect(listAllowedSizes(pattern, { savedPattern: pattern, savedSize: 'm' })).toEqual([
    's',
    'm',
    'l',
  ]);
});

test('allows a saved size whose pattern was deleted', () => {
  expect(listAllowedSizes(undefined, { savedSize: 'm' })).toEqual(['m']);
});

test('does not carry a saved size over to another pattern', () => {
  const savedPattern = buildPattern({ sizes: ['m'] });

  expect(listAllowedSizes(pattern, { savedPattern, savedSize: 'm' })).toEqual(['s', 'l']);
});
