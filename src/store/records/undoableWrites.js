import { snackbarShown } from '../snackbar/snackbarSlice';
import { selectRecord } from './recordSelectors';
import { saveRecords } from './saveRecords';

function createInverseWrite(previousState, { type, record }, id) {
  const previousRecord = selectRecord(previousState, type, id);
  if (!previousRecord) {
    return { type, record: { id, deleted: true } };
  }
  const previousFields = Object.keys(record).map((key) => [key, previousRecord[key] ?? null]);
  return { type, record: Object.fromEntries(previousFields) };
}

/** Saves the owner's `writes` and shows `message` with an Undo that reverts only their fields. */
export function saveRecordsWithUndo(writes, message) {
  return (dispatch, getState) => {
    const previousState = getState();
    const savedRecords = dispatch(saveRecords(writes));
    const undoWrites = writes.map((write, index) =>
      createInverseWrite(previousState, write, savedRecords[index].id),
    );
    dispatch(snackbarShown({ message, undoWrites }));
    return savedRecords;
  };
}

export function deleteRecordWithUndo(type, id, message) {
  return saveRecordsWithUndo([{ type, record: { id, deleted: true } }], message);
}
