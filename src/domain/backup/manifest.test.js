import { randomUUID } from 'node:crypto';

import {
  buildFabric,
  buildMaterialUse,
  buildPattern,
  buildProject,
} from '../../../dev/testing/recordBuilders';
import { RECORD_TYPES } from '../records';
import { CorruptBackupError, NewerBackupVersionError, NotABackupError } from './backupErrors';
import { BACKUP_VERSION, parseManifest, serializeManifest } from './manifest';

const CREATED_AT = '2026-06-15T12:00:00.000Z';
const EMPTY_RECORDS = Object.fromEntries(RECORD_TYPES.map((type) => [type, []]));

function parseFields(fields) {
  return parseManifest(
    serializeManifest({
      createdAt: CREATED_AT,
      records: EMPTY_RECORDS,
      photoEntryNames: [],
      ...fields,
    }),
  );
}

function parseRecords(records) {
  return parseFields({ records: { ...EMPTY_RECORDS, ...records } }).records;
}

test('refuses text that is not JSON', () => {
  expect(() => parseManifest(Buffer.from('{"format":'))).toThrow(CorruptBackupError);
});

test.each(['null', '[]', '{"format":"other"}'])('refuses %s as not a backup', (json) => {
  expect(() => parseManifest(Buffer.from(json))).toThrow(NotABackupError);
});

test('refuses a newer version whatever its shape', () => {
  expect(() => parseFields({ version: BACKUP_VERSION + 1, records: 7 })).toThrow(
    NewerBackupVersionError,
  );
});

test.each([
  { version: '1' },
  { version: 0 },
  { createdAt: 'yesterday' },
  { photoEntryNames: [3] },
  { records: null },
  { records: { fabric: {} } },
])('refuses the manifest fields %j', (fields) => {
  expect(() => parseFields(fields)).toThrow(CorruptBackupError);
});

test.each([
  ['fabric', 'id', null],
  ['fabric', 'id', buildFabric({ id: '__proto__' })],
  ['fabric', 'updatedAt', buildFabric({ updatedAt: '2026-13-01T00:00:00.000Z' })],
  ['fabric', 'deleted', buildFabric({ deleted: 'no' })],
  ['fabric', 'name', buildFabric({ name: null })],
  ['fabric', 'notes', buildFabric({ notes: {} })],
  ['fabric', 'purchasedM', buildFabric({ purchasedM: 3 })],
  ['fabric', 'pricePerM', buildFabric({ pricePerM: '-1' })],
  ['fabric', 'purchaseDate', buildFabric({ purchaseDate: '2026-02-31' })],
  ['fabric', 'composition', buildFabric({ composition: [null] })],
  ['fabric', 'photoIds', buildFabric({ photoIds: ['../settings'] })],
  ['fabric', 'photoIds', buildFabric({ photoIds: 7, deleted: true })],
  ['project', 'status', buildProject({ status: 'abandoned' })],
  ['pattern', 'sizes', buildPattern({ sizes: '10' })],
  ['materialUse', 'quantity', buildMaterialUse({ quantity: '1e9' })],
])('refuses a %s with an invalid %s', (type, fieldName, record) => {
  expect(() => parseRecords({ [type]: [record] })).toThrow(
    `records.${type}[0].${fieldName} is invalid`,
  );
});

test('refuses two records with the same id', () => {
  const fabric = buildFabric();

  expect(() => parseRecords({ fabric: [fabric, fabric] })).toThrow(
    'records.fabric[1].id is invalid',
  );
});

test('refuses an unknown record type', () => {
  expect(() => parseRecords({ machine: [] })).toThrow(CorruptBackupError);
});

test.each([
  ['an unknown field', buildFabric({ drape: { rating: 4 } })],
  ['a name past the length limit', buildFabric({ name: 'a'.repeat(81) })],
  ['a null optional field', buildFabric({ notes: null })],
  ['a tombstone without fields', { id: randomUUID(), updatedAt: CREATED_AT, deleted: true }],
])('accepts %s', (description, fabric) => {
  expect(parseRecords({ fabric: [fabric] }).fabric).toEqual([fabric]);
});
