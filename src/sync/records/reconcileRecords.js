import isDeepEqual from 'fast-deep-equal';

import { isLaterTimestamp } from '../../domain/records';

function isSameRecord(localRecord, pulledRecord) {
  // The JSON round trip drops `undefined` fields, as the push did.
  return (
    localRecord.updatedAt === pulledRecord.updatedAt &&
    isDeepEqual(JSON.parse(JSON.stringify(localRecord)), pulledRecord)
  );
}

/**
 * Compares `pulledEntries` with the local `tables`. Returns the `entries` that replace a local
 * record, and the `unchangedIds` of those that equal one. A record whose local version is later is
 * in neither. A type that only a newer app knows has no table yet, and is stored like any other.
 */
export function reconcileRecords(tables, pulledEntries) {
  const entries = [];
  const unchangedIds = [];
  for (const entry of pulledEntries) {
    const { type, record } = entry;
    const localRecord = tables[type]?.[record.id];
    if (localRecord && isSameRecord(localRecord, record)) {
      unchangedIds.push(record.id);
    } else if (!localRecord || !isLaterTimestamp(localRecord.updatedAt, record.updatedAt)) {
      entries.push(entry);
    }
  }
  return { entries, unchangedIds };
}
