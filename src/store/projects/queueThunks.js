import { getNextQueueTimestamp, PROJECT_QUEUE_ID } from '../../domain/projects/queue';
import { getCurrentTimestamp, saveRecords } from '../records/saveRecords';
import { selectQueuedProjects, selectQueueRecord } from './queueSelectors';

/** Thunk that returns a timestamp later than every other in the queue. */
export function getQueueEndTimestamp() {
  return (dispatch, getState) =>
    getNextQueueTimestamp(
      selectQueuedProjects(getState()),
      selectQueueRecord(getState()),
      dispatch(getCurrentTimestamp()),
    );
}

/** Writes only the queue record, so that it cannot overwrite another device's edit to a project. */
export function saveQueueOrder(projectIds) {
  return (dispatch, getState) => {
    const record = { ...selectQueueRecord(getState()), id: PROJECT_QUEUE_ID, projectIds };
    // The order applies only to projects whose `queuedAt` is not later than `updatedAt`.
    const updatedAt = dispatch(getQueueEndTimestamp());
    dispatch(saveRecords([{ type: 'projectQueue', record, updatedAt }]));
  };
}
