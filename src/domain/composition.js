import { MAX_FIBRE_COUNT, MAX_NAME_LENGTH } from './limits';
import { capitalizeFirstLetter, normalizeName } from './text';
import { parseOptionalText } from './validation';

/**
 * @typedef {{ fibre: string, percent: number }[]} Composition Fibre names are lowercase.
 * @typedef {{ fibre: string, percent: string }} CompositionRow A row as it is typed in the form.
 */

export const COMMON_FIBRES = [
  'cotton',
  'linen',
  'viscose',
  'wool',
  'polyester',
  'elastane',
  'silk',
  'lyocell',
  'nylon',
  'modal',
  'acrylic',
  'cupro',
  'rayon',
  'bamboo',
  'hemp',
  'acetate',
  'cashmere',
];

const PERCENTAGE = /(\d+(?:\.\d+|,\d+(?=\s*%))?)\s*%?/;
const PUNCTUATION = /[,;/|+&:()·•.\n]|(?:^|\s)(?:and|[-–—])(?=\s|$)/gi;

/**
 * Parses label text in which each percentage precedes, or each follows, its fibre.
 *
 * @returns {Composition | null} The rows as written; `parseCompositionRows` validates them.
 */
export function parseComposition(text) {
  // Splitting on a capturing group alternates between surrounding text and percentages.
  const parts = text.split(PERCENTAGE);
  const names = parts
    .filter((part, index) => index % 2 === 0)
    .map((part) => normalizeName(part.replace(PUNCTUATION, ' ')));
  const percents = parts
    .filter((part, index) => index % 2 === 1)
    .map((part) => Number(part.replace(',', '.')));
  const fibres = names.filter(Boolean);
  const isConsistentOrder = names[0] === '' || names.at(-1) === '';

  if (percents.length === 0 || fibres.length !== percents.length || !isConsistentOrder) {
    return null;
  }
  return fibres.map((fibre, index) => ({ fibre, percent: percents[index] }));
}

export function formatFibreShare({ fibre, percent }) {
  return `${percent}% ${fibre}`;
}

/** @returns {CompositionRow[]} */
export function toCompositionRows(composition) {
  return composition.map(({ fibre, percent }) => ({
    fibre: capitalizeFirstLetter(fibre),
    percent: String(percent),
  }));
}

function parsePercent(text) {
  const percent = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return percent >= 1 && percent <= 100 ? percent : null;
}

export function sumPercentages(rows) {
  return rows.reduce((total, row) => total + (parsePercent(row.percent) ?? 0), 0);
}

/**
 * Validates the form's `rows`. No rows is valid: the fibre content is unknown.
 *
 * @returns {import('./validation').ParseResult} `value` is a Composition.
 */
export function parseCompositionRows(rows) {
  const filledRows = rows.filter((row) => row.fibre.trim() !== '' || row.percent.trim() !== '');
  const composition = filledRows.map((row) => ({
    fibre: normalizeName(row.fibre),
    percent: parsePercent(row.percent),
  }));
  const fibres = composition.map(({ fibre }) => fibre);
  const overlongFibre = fibres
    .map((fibre) => parseOptionalText(fibre, MAX_NAME_LENGTH))
    .find(({ error }) => error);

  if (composition.length > MAX_FIBRE_COUNT) {
    return { error: `Use ${MAX_FIBRE_COUNT} fibres or fewer` };
  }
  if (fibres.includes('')) {
    return { error: 'Name each fibre' };
  }
  if (overlongFibre) {
    return overlongFibre;
  }
  if (new Set(fibres).size < fibres.length) {
    return { error: 'Each fibre can appear only once' };
  }
  if (composition.some(({ percent }) => percent === null)) {
    return { error: 'Percentages must be whole numbers from 1 to 100' };
  }
  if (composition.length > 0 && sumPercentages(filledRows) !== 100) {
    return { error: 'Composition must total 100%' };
  }
  return { value: composition };
}

/** Returns the common fibres that complete `typedText` and are not yet in `rows`. */
export function suggestFibres(typedText, rows) {
  const prefix = normalizeName(typedText);
  const usedFibres = rows.map(({ fibre }) => normalizeName(fibre));
  return COMMON_FIBRES.filter((fibre) => fibre.startsWith(prefix) && !usedFibres.includes(fibre));
}
