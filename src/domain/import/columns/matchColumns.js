import { isLengthUnit } from '../cells/unitNames';
import { IGNORED_COLUMN } from './columnMapping';
import { IMPORT_FIELDS } from './importFields';
import { parseHeader } from './parseHeader';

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

/** Returns `initialMapping` with each unmatched field on the best of the unmatched columns. */
function matchAliases(initialMapping, columnAliases, { kind, columns }) {
  const mapping = [...initialMapping];
  for (const [fieldName, { aliases }] of Object.entries(IMPORT_FIELDS[kind])) {
    const findColumnIndex = (alias) =>
      columns.findIndex(
        (column, index) =>
          mapping[index] === null &&
          columnAliases[index].includes(alias) &&
          isPlausibleField(fieldName, column, { kind, columns }),
      );
    const columnIndex = aliases.map(findColumnIndex).find((index) => index >= 0);
    if (columnIndex !== undefined && !mapping.includes(fieldName)) {
      mapping[columnIndex] = fieldName;
    }
  }
  return mapping;
}

/**
 * Matches whole headers first, and then headers without their remark, as in "Yards (approx)".
 *
 * @returns {import('./columnMapping').ColumnMapping}
 */
export function matchColumns(columns, kind) {
  const initialMapping = columns.map(({ baseName }) =>
    DERIVED_BASE_NAMES.includes(baseName) ? IGNORED_COLUMN : null,
  );
  const exactMapping = matchAliases(initialMapping, columns.map(listAliases), { kind, columns });
  const shortAliases = columns.map(({ header }) => listAliases(parseHeader(header.split('(')[0])));
  return matchAliases(exactMapping, shortAliases, { kind, columns });
}
