import { parseHeader } from '../columns/parseHeader';

// A number with an optional currency sign or unit.
const NUMERIC_CELL = /^\D{0,4}\d[\d\s.,/]*\D{0,7}$/;
const TOTAL_LABEL =
  /^((grand |sub[- ]?)?totals?|sum)( (cost|spent|value|length|yards|yardage|metres|meters))?:?$/i;

export function isNumericCell(cell) {
  return NUMERIC_CELL.test(cell);
}

/** One word such as "Total" may be a name, so it marks a totals row only among numbers. */
export function isTotalRow(cells) {
  const label = cells.find((cell) => TOTAL_LABEL.test(cell));
  if (!label) {
    return false;
  }
  const isUnmistakable = /[ :]/.test(label) && label === cells.find(Boolean);
  return (
    isUnmistakable ||
    cells.every((cell) => cell === '' || TOTAL_LABEL.test(cell) || isNumericCell(cell))
  );
}

export function isRepeatedHeader(cells, headerCells) {
  return cells.every(
    (cell, index) => cell.toLowerCase() === (headerCells[index] ?? '').toLowerCase(),
  );
}

/** True for a row that holds only units, such as `cm`, `(m)` or `€/m`, and no name. */
export function isUnitRow(cells) {
  const headers = cells.map(parseHeader);
  return (
    cells.includes('') &&
    headers.some(({ unit, currencySign }) => unit || currencySign) &&
    headers.every(({ baseName }) => baseName === '' || baseName === 'per')
  );
}
