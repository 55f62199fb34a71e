import { matchColumns } from '../../src/domain/import/columns/matchColumns';
import { planImport } from '../../src/domain/import/planImport';
import { readRows } from '../../src/domain/import/readRows';
import { deriveRowIds } from '../../src/domain/import/rowIds';
import { readTable } from '../../src/domain/import/table/readTable';
import { saveImportedRows } from '../../src/store/import/importThunks';
import { selectRecordTable } from '../../src/store/records/recordSelectors';
import { selectCurrency } from '../../src/store/settings/settingSelectors';

export function readCsvTable(text) {
  return readTable(new TextEncoder().encode(text));
}

/** Returns the import plan of the CSV `text`, with its columns matched automatically. */
export function readCsv(
  text,
  { kind = 'fabric', answers = {}, currency = 'EUR', recordsById = {} } = {},
) {
  const { table } = readCsvTable(text);
  const mapping = matchColumns(table.columns, kind);
  const readResult = readRows(table, { kind, mapping, answers, currency });
  return planImport(readResult, { rowIds: deriveRowIds(table.rows, kind), recordsById, answers });
}

/** Reads one named row with `cellsByHeader`, and returns it with the file's `questionKeys`. */
export function readCsvRow(cellsByHeader, options) {
  const cells = { Name: 'Linen', ...cellsByHeader };
  const { rows, questions } = readCsv(
    `${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`,
    options,
  );
  return { ...rows[0], questionKeys: questions.map(({ key }) => key) };
}

/** Saves the new rows of the CSV `text` in `store`, and returns the plan. */
export function importCsv(store, text, kind = 'fabric') {
  const state = store.getState();
  const plan = readCsv(text, {
    kind,
    currency: selectCurrency(state),
    recordsById: selectRecordTable(state, kind),
  });
  store.dispatch(saveImportedRows(kind, plan.newRows));
  return plan;
}
