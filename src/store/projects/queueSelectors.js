import { createSelector } from '@reduxjs/toolkit';

import { orderQueuedProjects, PROJECT_QUEUE_ID } from '../../domain/projects/queue';
import { selectActiveRecord, selectActiveRecords } from '../records/recordSelectors';

export const selectQueuedProjects = createSelector(
  [
    (state) => selectActiveRecords(state, 'project'),
    (state) => selectActiveRecord(state, 'projectQueue', PROJECT_QUEUE_ID),
  ],
  orderQueuedProjects,
);

/** Returns a Map from the id of each want-to-sew project to its position, counted from 1. */
export const selectQueuePositions = createSelector(
  [selectQueuedProjects],
  (projects) => new Map(projects.map((project, index) => [project.id, index + 1])),
);
