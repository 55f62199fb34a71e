import { compareRecords, listRestoreWrites } from '../../domain/backup/mergeRecords';
import { readBackup } from '../../domain/backup/readBackup';
import { summarizeRestore } from '../../domain/backup/restoreSummary';
import { selectRecord } from '../records/recordSelectors';
import { saveRecords } from '../records/saveRecords';
import { createProgressReporter } from './createProgressReporter';
import { listMissingPhotoEntries, restorePhotos } from './restorePhotos';

function compareWithStore(state, backup) {
  return compareRecords(backup.records, (type, id) => selectRecord(state, type, id));
}

/**
 * Thunk that verifies the picked `file` and returns `{ backup, summary }`, where `summary` says
 * what restoring it would do. It changes nothing.
 */
export function openBackup(file, taskOptions) {
  return async (dispatch, getState, { clock }) => {
    const reportProgress = createProgressReporter(clock, taskOptions);
    await reportProgress(0);
    const backup = await readBackup(file, reportProgress);
    const comparisons = compareWithStore(getState(), backup);
    const photoEntries = dispatch(
      listMissingPhotoEntries(backup, listRestoreWrites(comparisons, [])),
    );
    return { backup, summary: summarizeRestore(comparisons, photoEntries) };
  };
}

/**
 * Thunk that merges an opened `backup` into the stash. Records are saved last and in one action,
 * so a failed or aborted restore changes none of them.
 *
 * @param {string[]} undeleteTypes The record types whose records deleted since the backup return.
 */
export function restoreBackup(backup, undeleteTypes = [], taskOptions) {
  return async (dispatch, getState, { clock }) => {
    const reportProgress = createProgressReporter(clock, taskOptions);
    await reportProgress(0);
    const listWrites = () => listRestoreWrites(compareWithStore(getState(), backup), undeleteTypes);
    const photoEntries = dispatch(listMissingPhotoEntries(backup, listWrites()));
    await dispatch(restorePhotos(backup, photoEntries, reportProgress));
    // Listed again, because sync or the owner may have changed records while photos were copied.
    dispatch(saveRecords(listWrites()));
  };
}
