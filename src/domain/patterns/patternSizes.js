import { MAX_NAME_LENGTH, MAX_SIZE_COUNT } from '../limits';
import { normalizeSize, sortSizes } from '../sizes';
import { parseName } from '../validation';

// Includes the commas of Chinese, Japanese and Arabic keyboards.
const SIZE_SEPARATOR = /[,;\n，、،]/;

export const SIZE_PRESETS = [
  { label: 'XS–XXL', sizeText: 'xs, s, m, l, xl, xxl' },
  { label: '6–24', sizeText: '6, 8, 10, 12, 14, 16, 18, 20, 22, 24' },
  { label: '34–52', sizeText: '34, 36, 38, 40, 42, 44, 46, 48, 50, 52' },
  { label: '92–164', sizeText: '92, 98, 104, 110, 116, 122, 128, 134, 140, 146, 152, 158, 164' },
];

/** Splits `sizeText` at commas, semicolons and line breaks into unique normalized sizes. */
export function splitSizeText(sizeText) {
  return [...new Set(sizeText.split(SIZE_SEPARATOR).map(normalizeSize).filter(Boolean))];
}

/**
 * Adds the sizes in `sizeText` to the normalized `existingSizes`.
 *
 * @returns {import('../validation').ParseResult} `value` is the unique sizes in natural order.
 */
export function parseSizeText(sizeText, existingSizes = []) {
  const typedSizes = splitSizeText(sizeText);
  const sizes = [...new Set([...existingSizes, ...typedSizes])];
  if (sizes.length > MAX_SIZE_COUNT) {
    return { error: `Use ${MAX_SIZE_COUNT} sizes or fewer` };
  }
  if (typedSizes.some((size) => parseName(size).error)) {
    return { error: `Use ${MAX_NAME_LENGTH} characters or fewer for each size` };
  }
  return { value: sortSizes(sizes) };
}
