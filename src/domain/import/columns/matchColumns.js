import { isLengthUnit } from '../cells/unitNames';
import { IMPORT_FIELDS } from './importFields';

/**
 * For each column of a table, a field name, `IGNORED_COLUMN`, or `null` to add it to the notes.
 *
 * @typedef {(string | null)[]} ColumnMapping
 */

export const IGNORED_COLUMN = 'ignored';

// Figures in Pintuck's own export that the app derives again.
const DERIVED_BASE_NAMES = ['remaining value', 'project count'];

const KNOWN_ALIASES = new Set(
  Object.values(IMPORT_FIELDS).flatMap((fields) =>
    Object.values(fields).flatMap(({ aliases }) => aliases),
  ),
);

function listAliases({ baseName, unit }) {
  const unitPlaceholder = isLengthUnit(unit) ? '<length>' : `<${unit}>`;
  return unit ? [baseName, `${baseName} ${unitPlaceholder}`.trim()] : [baseName];
}

/** @param {import('./parseHeader').ParsedHeader} parsedHeader */
export function isKnownHeader(parsedHeader) {
  return listAliases(parsedHeader).some((alias) => KNOWN_ALIASES.has(alias));
}

/** Rules out the headers whose meaning depends on their values or on the other columns. */
function isPlausibleField(fieldName, column, { kind, columns }) {
  if (fieldName === 'materialType') {
    return !(column.baseName === 'material' && column.sampleText.includes('%'));
  }
  if (fieldName === 'quantity' && kind === 'notion' && column.baseName === 'length') {
    // Beside a stock count, the length of a notion is its size, as for a zip.
    return !columns.some(
      ({ baseName, unit }) =>
        IMPORT_FIELDS.notion.remaining.aliases.includes(baseName) && !isLengthUnit(unit),
    );
  }
  return fieldName !== 'quantity' || !column.currencySign;
}

/** @returns {ColumnMapping} */
export function matchColumns(columns, kind) {
  const columnAliases = columns.map(listAliases);
  const mapping = columns.map(({ baseName }) =>
    DERIVED_BASE_NAMES.includes(baseName) ? IGNORED_COLUMN : null,
  );
  for (const [fieldName, { aliases }] of Object.entries(IMPORT_FIELDS[kind])) {
    const findColumnIndex = (alias) =>
      columns.findIndex(
        (column, index) =>
          mapping[index] === null &&
          columnAliases[index].includes(alias) &&
          isPlausibleField(fieldName, column, { kind, columns }),
      );
    const columnIndex = aliases.map(findColumnIndex).find((index) => index >= 0);
    if (columnIndex !== undefined) {
      mapping[columnIndex] = fieldName;
    }
  }
  return mapping;
}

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
