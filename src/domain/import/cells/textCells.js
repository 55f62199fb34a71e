import { MAX_NAME_LENGTH } from '../../limits';
import { COLOR_LABELS } from '../../stock/colorNames';
import { parseOptionalText } from '../../validation';

const YES = /^(y|yes|true|1|x|[✓✔☑✅]\uFE0F?|(pre-?)?washed)$/i;
const NO = /^(n|no|false|0|[✗✘☐❌]|not yet|unwashed|not washed)$/i;
const ROUNDED_BARCODE = /^\d[.,]\d+E\+\d+$/;
const COLOR_SEPARATOR = /(?:[\s,;/&+-]|\band\b)+/;
const COLOR_SYNONYMS = new Map([
  ['gray', 'grey'],
  ['ivory', 'cream'],
  ['ecru', 'cream'],
  ['violet', 'purple'],
]);

/** Replaces the line breaks, tabs and no-break spaces that a one-line field cannot hold. */
export function parseLineCell(text) {
  return { value: text.replace(/[\n\t\u00a0]+/g, ' ') };
}

export function parseDirectoryNameCell(text) {
  return parseOptionalText(parseLineCell(text).value, MAX_NAME_LENGTH);
}

export function parseArticleNumberCell(text) {
  return ROUNDED_BARCODE.test(text)
    ? { error: 'The spreadsheet has rounded this number' }
    : parseLineCell(text);
}

export function parseBooleanCell(text) {
  if (YES.test(text)) {
    return { value: true };
  }
  return NO.test(text) ? { value: false } : { error: 'Use yes or no' };
}

/** Finds the app's colors in `text`. Text with other words, such as `Sage green`, is also kept. */
export function parseColorsCell(text) {
  const words = text
    .toLowerCase()
    .replace('navy blue', 'navy')
    .split(COLOR_SEPARATOR)
    .filter(Boolean);
  const colors = words
    .map((word) => COLOR_SYNONYMS.get(word) ?? word)
    .filter((word) => Object.hasOwn(COLOR_LABELS, word));
  return { value: [...new Set(colors)], isKeptInNotes: colors.length < words.length };
}
