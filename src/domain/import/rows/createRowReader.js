import { unescapeCellText } from '../../export/textEscaping';
import { parseNotes } from '../../validation';

const PLACEHOLDER = /^([-–—?]+|n\/a|unknown)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;
const MAX_QUOTED_LENGTH = 40;

function abbreviateText(text) {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** Returns the error that `text` is in every field, or `undefined`. */
function getTextError(text) {
  return SPREADSHEET_ERROR.test(text)
    ? 'The spreadsheet shows an error here'
    : parseNotes(text).error;
}

/**
 * Reads the cells of one table row by field name, and collects its warnings and the cells that go
 * into its notes.
 *
 * @param {import('../readRows').FileContext} fileContext
 */
export function createRowReader({ rowNumber, cells }, fileContext) {
  const { columnsByField, unmatchedColumns, conventions } = fileContext;
  const noteColumns = [...unmatchedColumns];
  const warnings = [];

  const getRawText = (column) => (column && cells[column.cellIndex]) ?? '';
  const getColumnText = (column) => unescapeCellText(getRawText(column));
  const getText = (fieldName) => getColumnText(columnsByField[fieldName]);

  /** @returns {import('../cells/cellResult').CellResult} It is empty for an empty or absent cell. */
  function parseCell(fieldName, parser, parserOptions) {
    const column = columnsByField[fieldName];
    const rawText = getRawText(column);
    if (rawText === '' || (fieldName !== 'name' && PLACEHOLDER.test(rawText))) {
      return {};
    }
    const text = unescapeCellText(rawText);
    const error = getTextError(text);
    const requestAnswer = (questionKey) =>
      fileContext.requestAnswer(questionKey, { rowNumber, header: column.header, text });
    return error ? { error } : parser(text, { column, conventions, requestAnswer }, parserOptions);
  }

  function formatProblem(fieldName, error) {
    const subject = columnsByField[fieldName]?.header ?? fileContext.fields[fieldName].label;
    const text = getText(fieldName);
    return text ? `${subject} “${abbreviateText(text)}”: ${error}.` : `${subject}: ${error}.`;
  }

  function moveToNotes(fieldName, error) {
    noteColumns.push(columnsByField[fieldName]);
    if (error) {
      warnings.push(`${formatProblem(fieldName, error)} Kept in the notes.`);
    }
  }

  /** Like `parseCell`, and moves text that cannot be read into the notes. */
  function readOptionalCell(fieldName, parser, parserOptions) {
    const result = parseCell(fieldName, parser, parserOptions);
    if (result.error || result.isKeptInNotes) {
      moveToNotes(fieldName, result.error);
    }
    return result;
  }

  function composeNotes() {
    const labeledCells = noteColumns
      .filter(getRawText)
      .map((column) => `${column.header}: ${getColumnText(column)}`);
    return [getText('notes'), ...labeledCells].filter(Boolean).join('\n');
  }

  return {
    warnings,
    getText,
    parseCell,
    readOptionalCell,
    moveToNotes,
    formatProblem,
    composeNotes,
  };
}
