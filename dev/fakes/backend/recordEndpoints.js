import { findRecordError } from './findRecordError';

const PAGE_SIZE = 500;
const MAX_PUSH_RECORD_COUNT = 500;

function findErrors(owner, record, { recordTypes, maxRecordCount }) {
  const recordError = findRecordError(record, recordTypes);
  if (recordError) {
    return { record: [recordError] };
  }
  const isOverQuota = !owner.rows.has(record.id) && owner.rows.size >= maxRecordCount;
  return isOverQuota ? { quota: [`Record quota of ${maxRecordCount} exceeded.`] } : null;
}

/** Stores `record` if it is strictly newer than the stored one, and returns whether it was. */
function storeRecord(owner, record, createCursor) {
  const updatedAt = Date.parse(record.updatedAt);
  if (owner.rows.has(record.id) && updatedAt <= owner.rows.get(record.id).updatedAt) {
    return false;
  }
  const cursor = createCursor();
  // Deleting first moves the row to the end, which keeps the Map in cursor order.
  owner.rows.delete(record.id);
  owner.rows.set(record.id, { updatedAt, cursor, document: JSON.stringify(record) });
  owner.cursors.add(cursor);
  return true;
}

export function handlePush({ owner, settings, createCursor, notifyOwner }, records) {
  if (records.length > MAX_PUSH_RECORD_COUNT) {
    return { status: 400, data: { detail: `records exceeds ${MAX_PUSH_RECORD_COUNT} items.` } };
  }
  const rejectedRecords = [];
  let hasChanged = false;
  for (const record of records) {
    const errors = findErrors(owner, record, settings);
    if (errors) {
      rejectedRecords.push({ id: record.id, errors });
    } else if (storeRecord(owner, record, createCursor)) {
      hasChanged = true;
    }
  }
  if (hasChanged) {
    notifyOwner();
  }
  return { status: 200, data: { rejectedRecords } };
}

export function handlePull({ owner }, since) {
  if (since !== null && !owner.cursors.has(since)) {
    return { status: 409, data: { detail: 'since is not a known cursor.' } };
  }
  const rows = [...owner.rows.values()].filter((row) => since === null || row.cursor > since);
  const pageRows = rows.slice(0, PAGE_SIZE);
  const data = {
    records: pageRows.map((row) => JSON.parse(row.document)),
    cursor: pageRows.at(-1)?.cursor ?? since,
    hasMore: rows.length > PAGE_SIZE,
  };
  return { status: 200, data };
}
