import { parseHeader } from '../columns/parseHeader';
import { isRepeatedHeader, isTotalRow, isUnitRow } from './rowTypes';

/**
 * @typedef {import('../columns/parseHeader').ParsedHeader & {
 *   cellIndex: number, header: string, sampleText: string,
 * }} Column `sampleText` is its first value, or `''` when it has none.
 *
 * @typedef {object} TableRow
 * @property {number} rowNumber
 * @property {string[]} cells
 * @property {boolean} hasExtraCells An unquoted delimiter may have shifted its cells.
 *
 * @typedef {{ columns: Column[], rows: TableRow[], totalRowNumbers: number[] }} Table
 */

function listColumns(headers, rows) {
  return headers
    .map((header, cellIndex) => ({
      ...parseHeader(header),
      cellIndex,
      header,
      sampleText: rows.find(({ cells }) => cells[cellIndex])?.cells[cellIndex] ?? '',
    }))
    .filter(({ header, sampleText }) => header || sampleText)
    .map((column) => ({ ...column, header: column.header || `Column ${column.cellIndex + 1}` }));
}

function markExtraCells(rows, columnCount) {
  // Empty extra cells on every row are trailing delimiters. On some rows only, they are a shift.
  const isEveryRowLonger = rows.every(({ cells }) => cells.length > columnCount);
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells,
    hasExtraCells: isEveryRowLonger
      ? cells.slice(columnCount).some(Boolean)
      : cells.length > columnCount,
  }));
}

/** @returns {Table} The data rows under row `headerRowNumber`, which is 0 if there is no header. */
export function createTable(fileRows, headerRowNumber) {
  const headerCells =
    fileRows.find(({ rowNumber }) => rowNumber === headerRowNumber)?.cells ??
    Array(Math.max(...fileRows.map(({ cells }) => cells.length))).fill('');
  const bodyRows = fileRows.filter(
    ({ rowNumber, cells }) => rowNumber > headerRowNumber && !isRepeatedHeader(cells, headerCells),
  );
  const unitRow = bodyRows.length > 0 && isUnitRow(bodyRows[0].cells) ? bodyRows[0] : null;
  const headers = headerCells.map((cell, index) =>
    `${cell} ${unitRow?.cells[index] ?? ''}`.replace(/\s+/g, ' ').trim(),
  );
  const totalRows = new Set(bodyRows.filter(({ cells }) => isTotalRow(cells)));
  const dataRows = bodyRows.filter((row) => row !== unitRow && !totalRows.has(row));

  return {
    columns: listColumns(headers, dataRows),
    rows: markExtraCells(dataRows, headers.length),
    totalRowNumbers: [...totalRows].map(({ rowNumber }) => rowNumber),
  };
}
