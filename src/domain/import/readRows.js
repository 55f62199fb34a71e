import { createCellParser } from './cells/createCellParser';
import { getMappingError } from './columns/columnMapping';
import { IMPORT_FIELDS } from './columns/importFields';
import { detectConventions } from './conventions';
import { QUESTIONS } from './questions';
import { createRowReader } from './rows/createRowReader';
import { readFabricRow } from './rows/readFabricRow';
import { readNotionRow } from './rows/readNotionRow';
import { readPatternRow } from './rows/readPatternRow';

/**
 * @typedef {object} RowResult It has neither `fields` nor `errors` while its amount awaits an answer.
 * @property {object} [fields] Record fields. `purchaseDate` is `null` when the row has none.
 * @property {string[]} [errors] Why the row cannot be imported.
 * @property {Record<string, string | undefined>} [directoryNames] Directory type → entry name.
 * @property {string} [remaining] The stock that is left, in metres or pieces.
 * @property {boolean} [isUnitAssumed] An amount without a unit was read as pieces.
 *
 * @typedef {RowResult & { rowNumber: number, name: string, warnings: string[], isPending: boolean }} ImportRow
 *
 * @typedef {object} FileContext
 * @property {Record<string, import('./columns/importFields').ImportField>} fields
 * @property {Record<string, import('./table/createTable').Column>} columnsByField
 * @property {import('./table/createTable').Column[]} unmatchedColumns
 * @property {Function} parseCell From `createCellParser`.
 */

const ROW_READERS = { fabric: readFabricRow, notion: readNotionRow, pattern: readPatternRow };
const EXTRA_CELLS_ERROR =
  'It has more cells than there are columns. Put quotation marks around a value that contains a comma or semicolon.';
const ASSUMED_UNIT_NOTICE =
  'Whole amounts without a unit are counted as pieces. For a length, write m or yd after the number.';

/** @returns {ImportRow} */
function readRow(tableRow, kind, fileContext) {
  const rowReader = createRowReader(tableRow, fileContext);
  const result = tableRow.hasExtraCells
    ? { errors: [EXTRA_CELLS_ERROR] }
    : ROW_READERS[kind](rowReader);
  return {
    rowNumber: tableRow.rowNumber,
    name: result.fields?.name ?? rowReader.getText('name'),
    warnings: result.errors ? [] : rowReader.warnings,
    isPending: rowReader.pendingFieldNames.length > 0,
    ...result,
  };
}

/**
 * Reads each row of `table` as a record of `kind`.
 *
 * @param {object} options
 * @param {import('./columns/columnMapping').ColumnMapping} options.mapping
 * @param {Record<string, string>} options.answers Question key → the value of the chosen option.
 * @param {string} [options.currency] The app's currency.
 * @returns {{ rows: ImportRow[], questions: import('./questions').Question[], notices: string[], mappingError: string | null }}
 *   `questions` includes the answered ones.
 */
export function readRows(table, { kind, mapping, answers, currency }) {
  const mappingError = getMappingError(mapping, kind);
  if (mappingError) {
    return { rows: [], questions: [], notices: [], mappingError };
  }
  const columnsByField = Object.fromEntries(
    mapping.map((fieldName, index) => [fieldName, table.columns[index]]),
  );
  const conventions = detectConventions(table.rows, columnsByField, currency);
  const { parseCell, questionsByKey } = createCellParser(conventions, answers);
  const fileContext = {
    fields: IMPORT_FIELDS[kind],
    columnsByField,
    unmatchedColumns: table.columns.filter((column, index) => mapping[index] === null),
    parseCell,
  };

  const rows = table.rows.map((tableRow) => readRow(tableRow, kind, fileContext));
  return {
    rows,
    // A fixed order keeps the questions in position on the screen while they are answered.
    questions: Object.keys(QUESTIONS).flatMap((key) => questionsByKey[key] ?? []),
    notices: rows.some((row) => row.isUnitAssumed) ? [ASSUMED_UNIT_NOTICE] : [],
    mappingError,
  };
}
