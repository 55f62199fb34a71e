import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { extractManifest, restoreBackupBytes } from '../../../dev/testing/backupFiles';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { selectStockItems } from '../stock/stockSelectors';
import { selectBackupRecords } from './backupSelectors';

// Written by version 1.0.0. Owners keep such files for years, so it must never be regenerated.
const fixtureBytes = Uint8Array.from(
  readFileSync(path.join(__dirname, 'fixtures/backup-1.0.0.zip')),
);

describe('a backup of version 1.0.0', () => {
  const { store, services } = createTestStore();

  beforeAll(() => restoreBackupBytes(store, fixtureBytes));

  test('restores every record with every field', () => {
    expect(selectBackupRecords(store.getState())).toEqual(extractManifest(fixtureBytes).records);
  });

  test('restores every photo file', () => {
    const expectedFiles = unzipSync(fixtureBytes, { filter: ({ name }) => name.endsWith('.jpg') });

    const files = [...services.photoFiles.files].map(([name, bytes]) => [`photos/${name}`, bytes]);

    expect(files).toHaveLength(22);
    expect(Object.fromEntries(files)).toEqual(expectedFiles);
  });

  test('gives the stock figures that it had when it was made', () => {
    const fabrics = selectStockItems(store.getState(), 'fabric');

    expect(fabrics.find(({ name }) => name === 'Sage washed linen')).toMatchObject({
      remaining: '1.8',
      worth: '34.02',
    });
  });
});
