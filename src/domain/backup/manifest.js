import { strFromU8, strToU8 } from 'fflate';

import { RECORD_TYPES } from '../records';
import {
  assertBackupIntegrity,
  CorruptBackupError,
  NewerBackupVersionError,
  NotABackupError,
} from './backupErrors';
import { findInvalidField } from './recordShape';
import { isArrayOf, isString, isTimestamp } from './valueTypes';

export const MANIFEST_ENTRY_NAME = 'stash.json';
export const BACKUP_VERSION = 1;
const FORMAT_NAME = 'pintuck-backup';

/**
 * @typedef {object} Manifest
 * @property {string} createdAt ISO timestamp.
 * @property {Record<string, object[]>} records Record type → records, tombstones included.
 * @property {string[]} photoEntryNames The photo files in the archive.
 */

/** @param {Manifest} manifest */
export function serializeManifest(manifest) {
  return strToU8(JSON.stringify({ format: FORMAT_NAME, version: BACKUP_VERSION, ...manifest }));
}

function parseJson(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new CorruptBackupError(`${MANIFEST_ENTRY_NAME} is not valid JSON`);
  }
}

function assertSupportedVersion(version) {
  assertBackupIntegrity(
    Number.isInteger(version) && version >= 1,
    'version is not a positive integer',
  );
  if (version > BACKUP_VERSION) {
    throw new NewerBackupVersionError(
      `Backup has version ${version}; BACKUP_VERSION is ${BACKUP_VERSION}`,
    );
  }
}

function assertValidRecords(records) {
  const ids = new Set();
  for (const type of RECORD_TYPES) {
    assertBackupIntegrity(Array.isArray(records?.[type]), `records.${type} is not an array`);
    records[type].forEach((record, index) => {
      const fieldName = ids.has(record?.id) ? 'id' : findInvalidField(type, record);
      if (fieldName) {
        throw new CorruptBackupError(`records.${type}[${index}].${fieldName} is invalid`);
      }
      ids.add(record.id);
    });
  }
  assertBackupIntegrity(
    Object.keys(records).length === RECORD_TYPES.length,
    'records has a key that is not in RECORD_TYPES',
  );
}

/** Returns the validated Manifest in `bytes`, or throws one of the backup errors. */
export function parseManifest(bytes) {
  const json = parseJson(bytes);
  if (json?.format !== FORMAT_NAME) {
    throw new NotABackupError(`format is not "${FORMAT_NAME}"`);
  }
  // The version comes first, because a newer one may have any other shape.
  assertSupportedVersion(json.version);

  const { createdAt, records, photoEntryNames } = json;
  assertBackupIntegrity(isTimestamp(createdAt), 'createdAt is not an ISO timestamp');
  assertBackupIntegrity(
    isArrayOf(isString)(photoEntryNames),
    'photoEntryNames is not an array of strings',
  );
  assertValidRecords(records);
  return { createdAt, records, photoEntryNames };
}
