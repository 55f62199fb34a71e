import { Zip } from 'fflate';

import { createPickedFile } from '../../../../dev/fakes/createFakeFilePicker';
import { CorruptBackupError } from '../backupErrors';
import { readZipDirectory } from './readZipDirectory';

const ENTRY_SIZE = 3 * 1024 ** 3;

/** Returns a zip file of 3 GiB entries. Only its directory is in memory; the rest reads as zeros. */
function createSparseZipFile(entryNames) {
  const chunks = [];
  const zip = new Zip((error, chunk) => chunks.push(chunk));
  for (const filename of entryNames) {
    const entry = { filename, size: ENTRY_SIZE, crc: 0, compression: 0 };
    zip.add(entry);
    entry.ondata(null, { length: ENTRY_SIZE }, true);
  }
  zip.end();

  const size = chunks.reduce((total, chunk) => total + chunk.length, 0);
  const tail = Buffer.concat([Buffer.alloc(128 * 1024), chunks.at(-1)]);
  return {
    size,
    readBytes: async (offset, length) => tail.subarray(offset - size).subarray(0, length),
  };
}

test('locates an entry beyond 4 GiB through the Zip64 records', async () => {
  const file = createSparseZipFile(['a', 'b', 'c']);
  const headerAndDescriptorSize = 31 + 16;

  const entries = await readZipDirectory(file);

  expect(entries.get('c')).toMatchObject({
    size: ENTRY_SIZE,
    headerOffset: 2 * (ENTRY_SIZE + headerAndDescriptorSize),
  });
});

test('refuses a file without a central directory', async () => {
  const file = createPickedFile('backup.zip', new Uint8Array(100));

  await expect(readZipDirectory(file)).rejects.toThrow(CorruptBackupError);
});
