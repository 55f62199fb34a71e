/** @typedef {import('../../api/schema').components['schemas']['Record']} WireRecord */
/** @typedef {import('../../store/records/recordActions').RecordEntry} RecordEntry */

/** @type {(entry: RecordEntry) => WireRecord} */
export function toWireRecord({ type, record }) {
  const { id, updatedAt, deleted, ...data } = record;
  return { id, type, updatedAt, deleted, data };
}

/** @type {(wireRecord: WireRecord) => RecordEntry} */
export function fromWireRecord({ id, type, updatedAt, deleted, data }) {
  return { type, record: { ...data, id, updatedAt, deleted } };
}
