import { MAX_SIZE_COUNT } from '../limits';
import { parseSizeText, SIZE_PRESETS, splitSizeText } from './patternSizes';

const SIZES_AT_LIMIT = Array.from({ length: MAX_SIZE_COUNT }, (_, index) => String(index + 1));

test.each([
  ['10, size 10,10 , SIZE  10', ['10']],
  ['S, M; L\nXL', ['s', 'm', 'l', 'xl']],
  ['110，120、130', ['110', '120', '130']],
  ['S/M, One Size', ['s/m', 'one size']],
  [' , size, ', []],
])('splits %j into %j', (sizeText, expectedSizes) => {
  expect(splitSizeText(sizeText)).toEqual(expectedSizes);
});

test('merges typed sizes with the existing ones in natural order', () => {
  expect(parseSizeText('Size 12, 8', ['10', '12'])).toEqual({ value: ['8', '10', '12'] });
});

test('accepts a repeated size when the pattern is at the size limit', () => {
  expect(parseSizeText('size 10', SIZES_AT_LIMIT)).toEqual({ value: SIZES_AT_LIMIT });
});

test('rejects a size past the limit', () => {
  expect(parseSizeText('xl', SIZES_AT_LIMIT)).toEqual({ error: 'Use 100 sizes or fewer' });
});

test('rejects a size that is longer than a name may be', () => {
  expect(parseSizeText('a'.repeat(81))).toEqual({
    error: 'Use 80 characters or fewer for each size',
  });
});

test.each(SIZE_PRESETS)('the $label preset spans the sizes of its label', ({ label, sizeText }) => {
  const sizes = parseSizeText(sizeText).value;

  expect(`${sizes[0]}–${sizes.at(-1)}`).toBe(label.toLowerCase());
});
