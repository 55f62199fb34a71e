import { EPOCH_TIMESTAMP, getNextTimestamp, supersedesRecord } from '../../domain/records';
import { createSettingRecord } from '../../domain/settings';
import { selectCurrency } from '../settings/settingSelectors';
import { recordsSaved } from './recordActions';
import { selectRecord } from './recordSelectors';

/**
 * @typedef {object} RecordWrite
 * @property {string} type
 * @property {object} record The changed fields and `id`. A new record without an `id` gets one.
 * @property {string} [updatedAt] Marks a write that is not the owner's edit. `record` is then
 *   whole, and is skipped unless it is new or strictly newer than the stored one.
 */

const PRICED_RECORD_TYPES = ['fabric', 'notion', 'project', 'shoppingItem'];

/** Thunk that returns the server-corrected time as an ISO timestamp. */
export function getCurrentTimestamp() {
  return (dispatch, getState, { clock }) =>
    new Date(clock.getTime() + getState().sync.serverClockOffset).toISOString();
}

function applyEdit(storedRecord, fields, timestamp) {
  return {
    createdAt: timestamp,
    deleted: false,
    ...storedRecord,
    ...fields,
    updatedAt: getNextTimestamp(storedRecord?.updatedAt, Date.parse(timestamp)),
  };
}

function applyVersionedWrite(storedRecord, record, updatedAt) {
  if (!supersedesRecord(updatedAt, storedRecord)) {
    return null;
  }
  return { createdAt: updatedAt, deleted: false, ...record, updatedAt };
}

/** Stores the locale's currency with the first price, so that a later region change keeps it. */
function listCurrencyWrites(state, writes) {
  if (!writes.some(({ type, updatedAt }) => !updatedAt && PRICED_RECORD_TYPES.includes(type))) {
    return [];
  }
  const record = createSettingRecord('currency', selectCurrency(state));
  return [{ type: 'setting', record, updatedAt: EPOCH_TIMESTAMP }];
}

/**
 * The only way to write records. Stores `writes` and marks them pending in one action.
 *
 * @param {RecordWrite[]} writes At most one write per record.
 * @returns A thunk that returns the saved record for each write, or `null` where it was skipped.
 */
export function saveRecords(writes) {
  return (dispatch, getState, { crypto }) => {
    const state = getState();
    const timestamp = dispatch(getCurrentTimestamp());

    function resolveWrite({ type, record, updatedAt }) {
      const id = record.id ?? crypto.generateUuid();
      const storedRecord = selectRecord(state, type, id);
      return {
        type,
        record: updatedAt
          ? applyVersionedWrite(storedRecord, record, updatedAt)
          : applyEdit(storedRecord, { ...record, id }, timestamp),
      };
    }

    const currencyEntries = listCurrencyWrites(state, writes).map(resolveWrite);
    const requestedEntries = writes.map(resolveWrite);
    const entries = [...currencyEntries, ...requestedEntries].filter(({ record }) => record);
    if (entries.length > 0) {
      dispatch(recordsSaved({ entries }));
    }
    return requestedEntries.map(({ record }) => record);
  };
}

/** Saves one record and returns it. */
export function saveRecord(type, record) {
  return (dispatch) => dispatch(saveRecords([{ type, record }]))[0];
}
