import { createSelector } from '@reduxjs/toolkit';

import { orderProjects } from '../../domain/projects/projectOrder';
import { orderQueuedProjects, PROJECT_QUEUE_ID } from '../../domain/projects/queue';
import { selectActiveRecord, selectActiveRecords } from '../records/recordSelectors';

export function selectQueueRecord(state) {
  return selectActiveRecord(state, 'projectQueue', PROJECT_QUEUE_ID);
}

export const selectQueuedProjects = createSelector(
  [(state) => selectActiveRecords(state, 'project'), selectQueueRecord],
  orderQueuedProjects,
);

export function selectPlannedProjectCount(state) {
  return selectQueuedProjects(state).length;
}

/** Returns a Map from the id of each want-to-sew project to its position, counted from 1. */
export const selectQueuePositions = createSelector(
  [selectQueuedProjects],
  (projects) => new Map(projects.map((project, index) => [project.id, index + 1])),
);

/** Returns every active project: those in progress, the queue, then the completed. */
export const selectOrderedProjects = createSelector(
  [(state) => selectActiveRecords(state, 'project'), selectQueuedProjects],
  orderProjects,
);
