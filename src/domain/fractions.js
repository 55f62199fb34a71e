import { Big } from 'big.js';

/** The fractions of a yard that shops cut, most common first. */
export const YARD_FRACTIONS = [
  { glyph: '½', value: 1 / 2 },
  { glyph: '¼', value: 1 / 4 },
  { glyph: '¾', value: 3 / 4 },
  { glyph: '⅛', value: 1 / 8 },
  { glyph: '⅜', value: 3 / 8 },
  { glyph: '⅝', value: 5 / 8 },
  { glyph: '⅞', value: 7 / 8 },
  { glyph: '⅓', value: 1 / 3 },
  { glyph: '⅔', value: 2 / 3 },
];

const FRACTION_GLYPH = /[¼-¾⅐-⅞]/g;
const MIXED_FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
// Covers the rounding of a length that is stored in metres to 6 decimals.
const FRACTION_TOLERANCE = 0.00001;

/** Parses `3/4`, `1 1/2`, `1-1/2` or `1½` to a decimal string. Returns `null` for other text. */
export function parseFraction(text) {
  const expandedText = text.replace(FRACTION_GLYPH, (glyph) => ` ${glyph.normalize('NFKD')}`);
  const match = MIXED_FRACTION.exec(expandedText.trim());
  if (!match) {
    return null;
  }
  const [, integerPart = '0', numerator, denominator] = match;
  return Big(numerator).div(denominator).plus(integerPart).toFixed();
}

/** Formats a non-negative `number` as `1½`. Returns `null` when no yard fraction matches. */
export function formatFraction(number) {
  const integerPart = Math.floor(number);
  const fraction = YARD_FRACTIONS.find(
    ({ value }) => Math.abs(number - integerPart - value) < FRACTION_TOLERANCE,
  );
  return fraction ? `${integerPart || ''}${fraction.glyph}` : null;
}

/** Replaces whatever follows the integer part of `text` with `glyph`. */
export function replaceFraction(text, glyph) {
  return `${/^\d*/.exec(text.trim())[0]}${glyph}`;
}
