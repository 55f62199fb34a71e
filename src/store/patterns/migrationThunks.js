import { listMigrationWrites } from '../../domain/patterns/legacyMigration';
import { selectActiveRecords, selectRecordTable } from '../records/recordSelectors';
import { saveRecords } from '../records/saveRecords';
import { preferencesChanged, selectPreference } from '../settings/preferencesSlice';

/**
 * Turns the `patternText` of older projects into pattern records, once per device. A device with no
 * projects leaves `migrationDone` unset, because its first sync may still deliver older projects.
 */
export function migrateLegacyPatterns() {
  return (dispatch, getState) => {
    const state = getState();
    const projects = selectActiveRecords(state, 'project');
    if (selectPreference(state, 'migrationDone') || projects.length === 0) {
      return;
    }
    const patterns = Object.values(selectRecordTable(state, 'pattern'));
    // The records are saved first: an interruption before the flag only repeats an idempotent step.
    dispatch(saveRecords(listMigrationWrites(projects, patterns)));
    dispatch(preferencesChanged({ migrationDone: true }));
  };
}
