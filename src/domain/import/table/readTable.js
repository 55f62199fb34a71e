import { createTable } from './createTable';
import { detectLayout } from './detectLayout';
import {
  COLUMN_COUNT_ERROR,
  FILE_SIZE_ERROR,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  ROW_COUNT_ERROR,
} from './fileLimits';
import { splitRows } from './splitRows';

const ENCODING_ERROR =
  'Pintuck can’t read this kind of file. In your spreadsheet app, save it as “CSV UTF-8” and choose that copy.';
const EMPTY_FILE_ERROR = 'This file has no rows to import.';
// Leaves room for a title, the header and an empty row after each data row.
const MAX_SPLIT_ROW_COUNT = 2 * MAX_ROW_COUNT + 100;

/** Returns `null` unless `bytes` are UTF-8 text. The decoder drops a byte order mark. */
function decodeText(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    return null;
  }
}

function parseTable(text) {
  const layout = detectLayout(text);
  if (!layout) {
    return { error: EMPTY_FILE_ERROR };
  }
  const { rows, isTruncated, malformedRowNumber } = splitRows(
    text,
    layout.delimiter,
    MAX_SPLIT_ROW_COUNT,
  );
  if (isTruncated) {
    return { error: ROW_COUNT_ERROR };
  }
  if (malformedRowNumber) {
    return {
      error: `Row ${malformedRowNumber} has a stray quotation mark (") at the start of a cell. Remove it and choose the file again.`,
    };
  }
  if (rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    return { error: COLUMN_COUNT_ERROR };
  }
  const table = createTable(rows, layout.headerRowNumber);
  if (table.rows.length > MAX_ROW_COUNT) {
    return { error: ROW_COUNT_ERROR };
  }
  return table.rows.length > 0 ? { table } : { error: EMPTY_FILE_ERROR };
}

/**
 * Reads the `bytes` of a CSV or TSV file.
 *
 * @returns {{ table: import('./createTable').Table } | { error: string }}
 */
export function readTable(bytes) {
  if (bytes.length > MAX_FILE_BYTES) {
    return { error: FILE_SIZE_ERROR };
  }
  const text = decodeText(bytes);
  // NUL is valid UTF-8, but the server cannot store a record that contains it.
  if (text === null || text.includes('\0')) {
    return { error: ENCODING_ERROR };
  }
  return parseTable(text.replace(/\r\n?/g, '\n').normalize('NFC'));
}
