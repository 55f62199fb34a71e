/** @param {import('../../store/records/recordActions').RecordEntry} entry */
export function toWireRecord({ type, record }) {
  const { id, updatedAt, deleted, ...data } = record;
  return { id, type, updatedAt, deleted, data };
}

export function fromWireRecord({ id, type, updatedAt, deleted, data }) {
  return { type, record: { ...data, id, updatedAt, deleted } };
}
