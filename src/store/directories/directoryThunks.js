import { findEntryByName, listDefaultDirectoryEntries } from '../../domain/directories';
import { EPOCH_TIMESTAMP } from '../../domain/records';
import { saveRecord, saveRecords } from '../records/saveRecords';
import { selectDirectoryEntries } from './directorySelectors';

/** Idempotent: an entry that exists, was renamed or was deleted is left unchanged. */
export function createDefaultDirectoryEntries() {
  return saveRecords(
    listDefaultDirectoryEntries().map((record) => ({
      type: 'directoryEntry',
      record,
      updatedAt: EPOCH_TIMESTAMP,
    })),
  );
}

/** Thunk that returns the entry called `name`, after creating it if the directory has none. */
export function getOrCreateDirectoryEntry(directoryType, name) {
  return (dispatch, getState) =>
    findEntryByName(selectDirectoryEntries(getState(), directoryType), name) ??
    dispatch(saveRecord('directoryEntry', { type: directoryType, name }));
}
