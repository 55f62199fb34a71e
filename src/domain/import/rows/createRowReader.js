import { unescapeCellText } from '../../export/textEscaping';

const PLACEHOLDER = /^([-–—?]+|n\/a|unknown)$/i;
const MAX_QUOTED_LENGTH = 40;

function abbreviateText(text) {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/**
 * Reads the cells of one table row by field name, and collects its warnings, the cells that go
 * into its notes and the fields that await an answer.
 *
 * @param {import('../readRows').FileContext} fileContext
 */
export function createRowReader({ rowNumber, cells }, fileContext) {
  const { fields, columnsByField, unmatchedColumns, parseCell } = fileContext;
  const noteColumns = [...unmatchedColumns];
  const warnings = [];
  const pendingFieldNames = [];

  const getRawText = (column) => (column && cells[column.cellIndex]) ?? '';
  const getColumnText = (column) => unescapeCellText(getRawText(column));
  const getText = (fieldName) => getColumnText(columnsByField[fieldName]);

  /** @returns {import('../cells/cellResult').CellResult} It is empty for an empty or absent cell. */
  function readCell(fieldName, parser, parserOptions) {
    const column = columnsByField[fieldName];
    const rawText = getRawText(column);
    if (rawText === '' || (fieldName !== 'name' && PLACEHOLDER.test(rawText))) {
      return {};
    }
    const result = parseCell({ column, rowNumber, rawText }, parser, parserOptions);
    if (result.isPending) {
      pendingFieldNames.push(fieldName);
    }
    return result;
  }

  function formatProblem(fieldName, error) {
    const subject = columnsByField[fieldName]?.header ?? fields[fieldName].label;
    const text = getText(fieldName);
    return text ? `${subject} “${abbreviateText(text)}”: ${error}.` : `${subject}: ${error}.`;
  }

  function moveToNotes(fieldName, error) {
    noteColumns.push(columnsByField[fieldName]);
    if (error) {
      warnings.push(`${formatProblem(fieldName, error)} Kept in the notes.`);
    }
  }

  /** Like `readCell`, and moves text that cannot be read into the notes. */
  function readOptionalCell(fieldName, parser, parserOptions) {
    const result = readCell(fieldName, parser, parserOptions);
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
    pendingFieldNames,
    getText,
    readCell,
    readOptionalCell,
    moveToNotes,
    formatProblem,
    composeNotes,
  };
}
