import { createDefaultDirectoryEntries } from './directories/directoryThunks';
import { migrateLegacyPatterns } from './patterns/migrationThunks';
import { deleteAllUnreferencedPhotos } from './photos/photoThunks';

/** Runs after rehydration, before the first screen and the first sync. */
export function runLaunchTasks() {
  return async (dispatch) => {
    dispatch(createDefaultDirectoryEntries());
    dispatch(migrateLegacyPatterns());
    await dispatch(deleteAllUnreferencedPhotos());
  };
}
