import { listImportWrites } from '../../domain/import/importWrites';
import { FILE_SIZE_ERROR, MAX_FILE_BYTES } from '../../domain/import/table/fileLimits';
import { readTable } from '../../domain/import/table/readTable';
import { formatCount } from '../../domain/text';
import { getCurrentDate } from '../device/deviceSlice';
import { selectRecordTable } from '../records/recordSelectors';
import { saveRecordsWithUndo } from '../records/undoableWrites';

const FILE_ACCESS_ERROR =
  'That file couldn’t be opened. Check that it has downloaded, then try again.';

async function pickFileBytes({ filePicker, crashReporter }) {
  try {
    const file = await filePicker.pickFile();
    if (!file) {
      return null;
    }
    return file.size > MAX_FILE_BYTES
      ? { error: FILE_SIZE_ERROR }
      : { fileName: file.name, bytes: await file.readBytes() };
  } catch (error) {
    crashReporter.recordError(error);
    return { error: FILE_ACCESS_ERROR };
  }
}

/** Thunk that resolves to `{ fileName, table }`, to `{ error }`, or to `null` when cancelled. */
export function pickSpreadsheet() {
  return async (dispatch, getState, services) => {
    const file = await pickFileBytes(services);
    return file?.bytes ? { fileName: file.fileName, ...readTable(file.bytes) } : file;
  };
}

/** Saves the `newRows` of an import plan in one action, with Undo. */
export function saveImportedRows(kind, rows) {
  return (dispatch, getState) => {
    const writes = listImportWrites(rows, {
      kind,
      directoryEntriesById: selectRecordTable(getState(), 'directoryEntry'),
      today: dispatch(getCurrentDate()),
    });
    dispatch(saveRecordsWithUndo(writes, `Imported ${formatCount(rows.length, kind)}`));
  };
}
