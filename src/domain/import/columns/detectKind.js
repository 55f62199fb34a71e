import { splitMeasure } from '../cells/measure';
import { isLengthUnit } from '../cells/unitNames';
import { matchColumns } from './matchColumns';

const AMOUNT_FIELD_NAMES = ['quantity', 'remaining', 'unit'];

function countMatches(columns, kind) {
  return matchColumns(columns, kind).filter(Boolean).length;
}

/** Returns the kind that `table` most likely lists, as the first choice of the preview. */
export function detectKind({ columns, rows }) {
  const notionMapping = matchColumns(columns, 'notion');
  const amountColumns = columns.filter((column, index) =>
    AMOUNT_FIELD_NAMES.includes(notionMapping[index]),
  );
  const fabricMatchCount = countMatches(columns, 'fabric');
  if (amountColumns.length === 0) {
    return countMatches(columns, 'pattern') >= Math.max(fabricMatchCount, 2) ? 'pattern' : 'fabric';
  }
  if (countMatches(columns, 'pattern') > fabricMatchCount) {
    return 'pattern';
  }
  const hasPieces = amountColumns.some(
    ({ unit, cellIndex }) =>
      unit === 'pieces' ||
      rows.some(({ cells }) => splitMeasure(cells[cellIndex] ?? '').unit === 'pieces'),
  );
  const matchDifference = countMatches(columns, 'notion') - fabricMatchCount;
  const hasLengthHeader = amountColumns.some(({ unit }) => isLengthUnit(unit));
  const isNotionList = hasPieces ? matchDifference >= 0 : matchDifference > 0 && !hasLengthHeader;
  return isNotionList ? 'notion' : 'fabric';
}
