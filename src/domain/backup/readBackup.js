import { assertBackupIntegrity, NotABackupError } from './backupErrors';
import { MANIFEST_ENTRY_NAME, parseManifest } from './manifest';
import { readZipDirectory } from './zip/readZipDirectory';
import { hasZipSignature, readZipEntry } from './zip/readZipEntry';

/**
 * @typedef {import('./manifest').Manifest & {
 *   readEntry: (entryName: string) => Promise<Uint8Array>,
 * }} Backup
 */

/**
 * Verifies the manifest and every photo in `file`, one at a time, and returns its Backup.
 *
 * @param {(ratio: number) => Promise<void> | void} [reportProgress] Awaited between entries.
 */
export async function readBackup(file, reportProgress = () => {}) {
  if (!(await hasZipSignature(file))) {
    throw new NotABackupError('File does not start with a zip signature');
  }
  const entries = await readZipDirectory(file);
  if (!entries.has(MANIFEST_ENTRY_NAME)) {
    throw new NotABackupError(`Zip file has no ${MANIFEST_ENTRY_NAME} entry`);
  }
  const readEntry = (entryName) => readZipEntry(file, entries.get(entryName));

  const manifest = parseManifest(await readEntry(MANIFEST_ENTRY_NAME));
  for (const [index, entryName] of manifest.photoEntryNames.entries()) {
    assertBackupIntegrity(entries.has(entryName), `photoEntryNames[${index}] has no zip entry`);
    await readEntry(entryName);
    await reportProgress((index + 1) / manifest.photoEntryNames.length);
  }
  return { ...manifest, readEntry };
}
