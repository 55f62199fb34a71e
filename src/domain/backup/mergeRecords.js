import { isActiveRecord, isLaterTimestamp, RECORD_TYPES, supersedesRecord } from '../records';

/**
 * What restoring does with one record of a backup. `deletedSince` and `editedSince` keep the stored
 * record, and `none` is a difference that the owner cannot see.
 *
 * @typedef {object} RecordComparison
 * @property {string} type
 * @property {object} record The backup's version.
 * @property {object} [storedRecord]
 * @property {'added' | 'updated' | 'removed' | 'deletedSince' | 'editedSince' | 'none'} outcome
 */

function isBackupNewer({ record, storedRecord }) {
  return supersedesRecord(record.updatedAt, storedRecord);
}

function getOutcome({ record, storedRecord }) {
  if (isBackupNewer({ record, storedRecord })) {
    if (record.deleted) {
      return isActiveRecord(storedRecord) ? 'removed' : 'none';
    }
    return isActiveRecord(storedRecord) ? 'updated' : 'added';
  }
  if (storedRecord.deleted) {
    return record.deleted ? 'none' : 'deletedSince';
  }
  return isLaterTimestamp(storedRecord.updatedAt, record.updatedAt) ? 'editedSince' : 'none';
}

/**
 * @param {Record<string, object[]>} backupRecords
 * @param {(type: string, id: string) => object | undefined} getStoredRecord
 * @returns {RecordComparison[]}
 */
export function compareRecords(backupRecords, getStoredRecord) {
  return RECORD_TYPES.flatMap((type) =>
    backupRecords[type].map((record) => {
      const storedRecord = getStoredRecord(type, record.id);
      return { type, record, storedRecord, outcome: getOutcome({ record, storedRecord }) };
    }),
  );
}

/**
 * Returns the writes for `saveRecords`. A newer record keeps its own `updatedAt`. A record of
 * `undeleteTypes` that was deleted since the backup returns as an edit, so that it outranks its
 * tombstone on every device, with the fields that it had when it was deleted.
 */
export function listRestoreWrites(comparisons, undeleteTypes) {
  const mergeWrites = comparisons
    .filter(isBackupNewer)
    .map(({ type, record }) => ({ type, record, updatedAt: record.updatedAt }));
  const undeleteWrites = comparisons
    .filter(({ type, outcome }) => outcome === 'deletedSince' && undeleteTypes.includes(type))
    .map(({ type, record, storedRecord }) => ({
      type,
      record: { ...record, ...storedRecord, deleted: false },
    }));
  return [...mergeWrites, ...undeleteWrites];
}
