import { IMPORT_FIELDS } from './importFields';

/**
 * For each column of a table, a field name, `IGNORED_COLUMN`, or `null` to add it to the notes.
 *
 * @typedef {(string | null)[]} ColumnMapping
 */

export const IGNORED_COLUMN = 'ignored';

/** Assigns `fieldName` to one column. The column that had it before goes to the notes. */
export function assignColumn(mapping, columnIndex, fieldName) {
  return mapping.map((currentName, index) => {
    if (index === columnIndex) {
      return fieldName;
    }
    return currentName === fieldName && fieldName !== IGNORED_COLUMN ? null : currentName;
  });
}

/** Returns the message for a required field that `mapping` lacks, or `null`. */
export function getMappingError(mapping, kind) {
  const formatError = (fieldName) =>
    `No column is matched to “${IMPORT_FIELDS[kind][fieldName].label}”.`;
  if (!mapping.includes('name')) {
    return formatError('name');
  }
  const hasAmount = mapping.includes('quantity') || mapping.includes('remaining');
  return kind === 'pattern' || hasAmount ? null : formatError('quantity');
}
