import isDeepEqual from 'fast-deep-equal';
import { v5 as uuidV5 } from 'uuid';

export const RECORD_TYPES = [
  'fabric',
  'notion',
  'restock',
  'stockAdjustment',
  'project',
  'projectQueue',
  'materialUse',
  'pattern',
  'shoppingItem',
  'directoryEntry',
  'setting',
];

/** The `updatedAt` of a write that must lose to every edit by the owner. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

// Part of the stored format: another namespace would duplicate every record with a derived id.
const ID_NAMESPACE = '6f1c0a52-8d3e-4b7a-9c41-2e5d7b90a3f8';

/** Returns the UUIDv5 of `parts`, for a record that two devices could each create. */
export function deriveRecordId(...parts) {
  return uuidV5(JSON.stringify(parts), ID_NAMESPACE);
}

/** Returns an ISO timestamp at `nowMs`, or 1 ms after `previousTimestamp` if that is later. */
export function getNextTimestamp(previousTimestamp, nowMs) {
  const minimumMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}

export function isLaterTimestamp(timestamp, otherTimestamp) {
  return Date.parse(timestamp) > Date.parse(otherTimestamp);
}

/** True if there is no `storedRecord`, or a version written at `updatedAt` is strictly newer. */
export function supersedesRecord(updatedAt, storedRecord) {
  return !storedRecord || isLaterTimestamp(updatedAt, storedRecord.updatedAt);
}

/** False for a tombstone and for the `undefined` that a dangling reference resolves to. */
export function isActiveRecord(record) {
  return record !== undefined && !record.deleted;
}

/** Returns the entries of `fields` that differ from `record`. A missing field equals `null`. */
export function getChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([key, value]) => !isDeepEqual(record[key] ?? null, value ?? null),
    ),
  );
}
