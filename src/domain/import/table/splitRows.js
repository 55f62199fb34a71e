import Papa from 'papaparse';

import { MAX_NOTES_LENGTH } from '../../limits';

const EMPTY_OR_RULED_CELL = /^[-=_*~`]*$/;
const CELL_CONTENT = /[^\s,;|"]/;

/** Papa Parse reads a cell as quoted only when the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text, delimiter) {
  // Without a bound on the escaped quotes in a cell, backtracking can overflow the stack.
  const quotedCell = new RegExp(
    `(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*){0,${MAX_NOTES_LENGTH}}")`,
    'g',
  );
  return text.replace(quotedCell, '$1$2');
}

/**
 * Splits the first `maxRowCount` rows of `text` into trimmed cells, and drops the empty rows.
 * `rowNumber` counts from 1 and includes empty rows, as in a spreadsheet.
 *
 * @returns {{ rows: { rowNumber: number, cells: string[] }[], isTruncated: boolean, malformedRowNumber: number | null }}
 */
export function splitRows(text, delimiter, maxRowCount) {
  const csvText = removeSpacesBeforeQuotes(text, delimiter);
  const { data, errors, meta } = Papa.parse(csvText, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    // Fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  });
  return {
    rows: data
      .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
      .filter(({ cells }) => !cells.every((cell) => EMPTY_OR_RULED_CELL.test(cell))),
    isTruncated: meta.truncated && CELL_CONTENT.test(csvText.slice(meta.cursor)),
    malformedRowNumber: errors.length > 0 ? errors[0].row + 1 : null,
  };
}
