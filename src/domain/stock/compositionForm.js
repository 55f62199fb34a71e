import { COMMON_FIBRES, parseComposition } from '../composition';
import { MAX_FIBRE_COUNT, MAX_NAME_LENGTH } from '../limits';
import { capitalizeFirstLetter, normalizeName } from '../text';

/** @typedef {{ fibre: string, percent: string }} CompositionRow A row as it is typed in the form. */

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

/** Appends a row whose percentage is what `rows` lack of 100. */
export function appendRemainderRow(rows) {
  const remainder = 100 - sumPercentages(rows);
  return [...rows, { fibre: '', percent: remainder > 0 ? String(remainder) : '' }];
}

/** Replaces each row whose fibre is label text with the rows of that label. */
export function expandLabelRows(rows) {
  return rows.flatMap((row) => {
    const composition = parseComposition(row.fibre);
    // A single number without a percent sign belongs to the name, as in "Nylon 6".
    const isLabel = composition && (composition.length > 1 || row.fibre.includes('%'));
    return isLabel ? toCompositionRows(composition) : [row];
  });
}

function findFibreError(fibres) {
  if (fibres.length > MAX_FIBRE_COUNT) {
    return `Use ${MAX_FIBRE_COUNT} fibres or fewer`;
  }
  if (fibres.includes('')) {
    return 'Name each fibre';
  }
  if (fibres.some((fibre) => fibre.length > MAX_NAME_LENGTH)) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer for a fibre`;
  }
  return new Set(fibres).size < fibres.length ? 'Each fibre can appear only once' : null;
}

function findPercentError(rows) {
  if (rows.some((row) => parsePercent(row.percent) === null)) {
    return 'Percentages must be whole numbers from 1 to 100';
  }
  return rows.length > 0 && sumPercentages(rows) !== 100 ? 'Composition must total 100%' : null;
}

/**
 * Validates the form's `rows`. No rows is valid: the fibre content is unknown.
 *
 * @returns {{ value: import('../composition').Composition } | { error: string, invalidField: 'fibre' | 'percent' }}
 */
export function parseCompositionRows(rows) {
  const filledRows = expandLabelRows(rows).filter(
    (row) => `${row.fibre}${row.percent}`.trim() !== '',
  );
  const composition = filledRows.map((row) => ({
    fibre: normalizeName(row.fibre),
    percent: parsePercent(row.percent),
  }));

  const fibreError = findFibreError(composition.map(({ fibre }) => fibre));
  if (fibreError) {
    return { error: fibreError, invalidField: 'fibre' };
  }
  const percentError = findPercentError(filledRows);
  return percentError ? { error: percentError, invalidField: 'percent' } : { value: composition };
}

/** Returns the common fibres that complete `typedText` and are not yet in `rows`. */
export function suggestFibres(typedText, rows) {
  const prefix = normalizeName(typedText);
  const usedFibres = rows.map(({ fibre }) => normalizeName(fibre));
  return COMMON_FIBRES.filter(
    (fibre) => fibre.startsWith(prefix) && !usedFibres.includes(fibre),
  ).map(capitalizeFirstLetter);
}
