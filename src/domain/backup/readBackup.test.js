import { zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';

import { createPickedFile } from '../../../dev/fakes/createFakeFilePicker';
import { buildBackupBytes, modifyBackup } from '../../../dev/testing/backupFiles';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { CorruptBackupError, NotABackupError } from './backupErrors';
import { readBackup } from './readBackup';

let backupBytes;

beforeAll(async () => {
  backupBytes = await buildBackupBytes({ fabric: [buildFabric({ photoIds: [randomUUID()] })] });
});

function readBytes(bytes) {
  return readBackup(createPickedFile('backup.zip', bytes));
}

/** Returns the records and photo files in `bytes` as JSON, or the name of the error. */
async function readContentOrErrorName(bytes) {
  const backup = await readBytes(bytes).catch((error) => ({ errorName: error.name }));
  if (backup.errorName) {
    return backup.errorName;
  }
  const photoFiles = await Promise.all(backup.photoEntryNames.map(backup.readEntry));
  return JSON.stringify([backup.records, photoFiles]);
}

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a text file', Buffer.from('name,length\nLinen,3\n')],
  ['a zip file without a manifest', zipSync({ 'notes.txt': new Uint8Array(3) })],
])('refuses %s as not a backup', async (description, bytes) => {
  await expect(readBytes(bytes)).rejects.toThrow(NotABackupError);
});

test('refuses a backup that is truncated anywhere after its signature', async () => {
  for (let length = 4; length < backupBytes.length; length += 1) {
    await expect(readBytes(backupBytes.slice(0, length))).rejects.toThrow(CorruptBackupError);
  }
});

test('either refuses a backup with any one byte flipped or reads its original content', async () => {
  const originalContent = await readContentOrErrorName(backupBytes);
  const results = new Set();

  for (const [offset, byte] of backupBytes.entries()) {
    results.add(await readContentOrErrorName(backupBytes.with(offset, byte ^ 0xff)));
  }

  expect(results).toEqual(new Set([originalContent, 'CorruptBackupError', 'NotABackupError']));
});

test('refuses a backup that lacks a photo file listed in its manifest', async () => {
  const manifestFields = { photoEntryNames: [`photos/${randomUUID()}.jpg`] };

  await expect(readBytes(modifyBackup(backupBytes, { manifestFields }))).rejects.toThrow(
    'photoEntryNames[0] has no zip entry',
  );
});

test('reads a backup that was extracted and zipped again with an extra file', async () => {
  const bytes = modifyBackup(backupBytes, { entries: { '.DS_Store': new Uint8Array(8) } });

  expect(await readContentOrErrorName(bytes)).toBe(await readContentOrErrorName(backupBytes));
});
