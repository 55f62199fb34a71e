import { weakMapMemoize } from '@reduxjs/toolkit';

import { isActiveRecord } from '../../domain/records';

const listActiveRecords = weakMapMemoize((table) => Object.values(table).filter(isActiveRecord));

/** Returns the id → record table of `type`, tombstones included. */
export function selectRecordTable(state, type) {
  return state.records[type];
}

/** Returns the record or its tombstone, or `undefined` for a dangling `id`. */
export function selectRecord(state, type, id) {
  return state.records[type][id];
}

export function selectActiveRecord(state, type, id) {
  const record = selectRecord(state, type, id);
  return isActiveRecord(record) ? record : undefined;
}

export function selectActiveRecords(state, type) {
  return listActiveRecords(state.records[type]);
}
