import { findEntryByName } from '../../domain/directories';
import { convertUseToAdjustment } from '../../domain/projects/deletion';
import { validateStatus } from '../../domain/projects/status';
import { PROJECT_STATUS_LABELS } from '../../domain/projects/statusLabels';
import { selectActiveRecords } from '../records/recordSelectors';
import { saveRecord, saveRecords } from '../records/saveRecords';
import { saveRecordsWithUndo } from '../records/undoableWrites';
import { selectProjectMaterialUses } from './materialSelectors';
import { createProjectWrite } from './projectWrites';
import { selectPlannedProjectCount } from './queueSelectors';

/** Thunk that returns the new project. */
export function createProject(fields) {
  return (dispatch) => {
    const [project] = dispatch(saveRecords([dispatch(createProjectWrite(fields))]));
    return project;
  };
}

export function updateProject(id, changedFields) {
  return (dispatch) => {
    if (Object.keys(changedFields).length > 0) {
      dispatch(saveRecords([dispatch(createProjectWrite({ ...changedFields, id }))]));
    }
  };
}

/** Thunk that returns a ParseResult, whose `error` says why `status` was refused. */
export function changeProjectStatus(project, status) {
  return (dispatch, getState) => {
    const result = validateStatus(status, {
      previousStatus: project.status,
      plannedProjectCount: selectPlannedProjectCount(getState()),
    });
    if (!result.error && status !== project.status) {
      const write = dispatch(createProjectWrite({ id: project.id, status }));
      dispatch(saveRecordsWithUndo([write], `Moved to “${PROJECT_STATUS_LABELS[status]}”`));
    }
    return result;
  };
}

/** Selectors return the materials to stock and regroup the shopping items: neither is rewritten. */
export function deleteProject(project, { shouldKeepMaterialsUsed = false } = {}) {
  return (dispatch, getState) => {
    const keptUses = shouldKeepMaterialsUsed
      ? selectProjectMaterialUses(getState(), project.id)
      : [];
    const writes = [
      { type: 'project', record: { id: project.id, deleted: true } },
      ...keptUses.map((materialUse) => ({
        type: 'stockAdjustment',
        record: convertUseToAdjustment(materialUse, project),
      })),
    ];
    dispatch(saveRecordsWithUndo(writes, 'Project deleted'));
  };
}

/** Thunk that returns the pattern called `name`, after creating it if there is none. */
export function getOrCreatePattern(name) {
  return (dispatch, getState) =>
    findEntryByName(selectActiveRecords(getState(), 'pattern'), name) ??
    dispatch(saveRecord('pattern', { name, sizes: [] }));
}
