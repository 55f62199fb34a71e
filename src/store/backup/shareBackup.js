import { MANIFEST_ENTRY_NAME, serializeManifest } from '../../domain/backup/manifest';
import { listPhotoEntries, summarizeOmittedPhotos } from '../../domain/backup/photoEntries';
import { writeZip } from '../../domain/backup/zip/writeZip';
import { getCurrentDate } from '../device/deviceSlice';
import { getCurrentTimestamp } from '../records/saveRecords';
import { selectBackupRecords } from './backupSelectors';
import { createProgressReporter } from './createProgressReporter';

/** Returns `null` if the file at `path` is absent or unreadable, so that the backup continues. */
async function readPhotoFile({ photoFiles, crashReporter }, path) {
  try {
    return photoFiles.hasFile(path) ? await photoFiles.readBytes(path) : null;
  } catch (error) {
    crashReporter.recordError(error);
    return null;
  }
}

/**
 * Thunk that streams a backup of the current records and their photos to the share sheet. It
 * returns `{ fileName, omittedPhotos: { photoCount, recordNames } }`.
 *
 * @param {import('./createProgressReporter').TaskOptions} [taskOptions]
 */
export function shareBackup(taskOptions) {
  return async (dispatch, getState, services) => {
    const reportProgress = createProgressReporter(services.clock, taskOptions);
    const createdAt = dispatch(getCurrentTimestamp());
    const fileName = `pintuck-backup-${dispatch(getCurrentDate())}.zip`;
    const records = selectBackupRecords(getState());
    const allRecords = Object.values(records).flat();
    const photoEntries = listPhotoEntries(allRecords);
    const omittedEntries = [];

    async function* generateZipEntries() {
      const photoEntryNames = [];
      for (const [index, photoEntry] of photoEntries.entries()) {
        await reportProgress(index / photoEntries.length);
        const bytes = await readPhotoFile(services, photoEntry.path);
        if (bytes) {
          photoEntryNames.push(photoEntry.entryName);
          yield { name: photoEntry.entryName, bytes };
        } else {
          omittedEntries.push(photoEntry);
        }
      }
      await reportProgress(1);
      // The manifest is last, because it lists only the photo files that could be read.
      const bytes = serializeManifest({ createdAt, records, photoEntryNames });
      yield { name: MANIFEST_ENTRY_NAME, bytes, isCompressible: true };
    }

    await services.sharing.shareFile({
      fileName,
      chunks: writeZip(generateZipEntries(), createdAt),
    });
    return { fileName, omittedPhotos: summarizeOmittedPhotos(allRecords, omittedEntries) };
  };
}
