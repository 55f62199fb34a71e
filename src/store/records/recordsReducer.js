import { RECORD_TYPES } from '../../domain/records';
import { recordsCleared, recordsPulled, recordsSaved } from './recordActions';

const INITIAL_TABLES = Object.fromEntries(RECORD_TYPES.map((type) => [type, {}]));

function storeEntries(tables, entries) {
  if (entries.length === 0) {
    return tables;
  }
  const changedTables = {};
  for (const { type, record } of entries) {
    changedTables[type] ??= { ...tables[type] };
    changedTables[type][record.id] = record;
  }
  return { ...tables, ...changedTables };
}

/**
 * Holds one table (id → record) per record type, tombstones included. It is a plain reducer
 * because Immer would traverse and freeze every record of a large table.
 */
export function recordsReducer(tables = INITIAL_TABLES, action) {
  if (recordsSaved.match(action) || recordsPulled.match(action)) {
    return storeEntries(tables, action.payload.entries);
  }
  return recordsCleared.match(action) ? INITIAL_TABLES : tables;
}
