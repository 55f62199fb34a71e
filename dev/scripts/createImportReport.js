import { detectKind } from '../../src/domain/import/columns/detectKind';
import { matchColumns } from '../../src/domain/import/columns/matchColumns';
import { readRows } from '../../src/domain/import/readRows';
import { readTable } from '../../src/domain/import/table/readTable';

/** Directory entries have no id until they are saved, so the report gives their names. */
function toReportRow({ fields, directoryNames = {}, remaining }) {
  const { materialTypeId, categoryId, shopId, ...otherFields } = fields;
  return { ...otherFields, ...directoryNames, remaining };
}

function toQuestionIssue({ key, title, example, options, rowNumber }) {
  return {
    type: 'ambiguity',
    row: rowNumber,
    message: `${example} ${title}`,
    question: key,
    answers: options.map(({ value }) => value),
  };
}

function listRowIssues({ rowNumber, errors = [], warnings }) {
  return [
    ...errors.map((message) => ({ type: 'error', row: rowNumber, message })),
    ...warnings.map((message) => ({ type: 'warning', row: rowNumber, message })),
  ];
}

function createErrorReport(message) {
  return { rows: [], issues: [{ type: 'fileError', message }] };
}

/**
 * Reads `bytes` as the import screen does before any column is rematched.
 *
 * @returns {{ rows: object[], issues: { type: string, row?: number, message: string }[] }}
 */
export function createImportReport(bytes, { kind: requestedKind, answers = {}, currency } = {}) {
  const { table, error } = readTable(bytes);
  if (error) {
    return createErrorReport(error);
  }
  const kind = requestedKind ?? detectKind(table);
  const mapping = matchColumns(table.columns, kind);
  const { rows, questions, notices, mappingError } = readRows(table, {
    kind,
    mapping,
    answers,
    currency,
  });
  if (mappingError) {
    return createErrorReport(mappingError);
  }
  return {
    rows: rows.filter(({ fields }) => fields).map(toReportRow),
    issues: [
      ...questions.filter(({ key }) => !answers[key]).map(toQuestionIssue),
      ...notices.map((message) => ({ type: 'notice', message })),
      ...rows.flatMap(listRowIssues),
    ],
  };
}
