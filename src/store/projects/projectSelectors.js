import { createSelector } from '@reduxjs/toolkit';

import { compareByCreation, compareByName } from '../../domain/ordering';
import { listAllowedSizes } from '../../domain/projects/projectSize';
import { isActiveRecord } from '../../domain/records';
import { memoizeByRecord } from '../records/memoizeByRecord';
import {
  selectActiveRecord,
  selectActiveRecords,
  selectRecordTable,
} from '../records/recordSelectors';
import { selectOpenShoppingItemsByProjectId } from '../shopping/shoppingSelectors';
import { selectProjectCosts, selectUsesByProjectId } from './costSelectors';
import { selectOrderedProjects, selectQueuePositions } from './queueSelectors';

/**
 * A project with its derived figures. Its identity changes only when one of them does.
 *
 * @typedef {object} ProjectSummary
 * @property {string} id
 * @property {object} project
 * @property {object} [pattern] Absent when the reference is null, dangling or deleted.
 * @property {string} [patternName] The legacy pattern text, until it is migrated.
 * @property {string} [photoId] The project's cover photo, or else that of its first fabric with one.
 * @property {string} cost
 * @property {number} [queuePosition]
 * @property {boolean} needsItems The project has a shopping item that is not bought.
 */

const findFabricPhotoId = memoizeByRecord((project, materialUses, fabricsById) =>
  [...(materialUses ?? [])]
    .sort(compareByCreation)
    .map(({ itemId }) => fabricsById[itemId]?.photoIds?.[0])
    .find(Boolean),
);

const createProjectSummary = memoizeByRecord(
  (project, patternRecord, photoId, cost, queuePosition, needsItems) => {
    const pattern = isActiveRecord(patternRecord) ? patternRecord : undefined;
    const patternName = project.patternId ? pattern?.name : project.patternText?.trim();
    const { id } = project;
    return { id, project, pattern, patternName, photoId, cost, queuePosition, needsItems };
  },
);

/** Returns a ProjectSummary for each active project, in list order. */
export const selectProjectSummaries = createSelector(
  [
    selectOrderedProjects,
    (state) => selectRecordTable(state, 'pattern'),
    (state) => selectRecordTable(state, 'fabric'),
    selectUsesByProjectId,
    selectProjectCosts,
    selectQueuePositions,
    selectOpenShoppingItemsByProjectId,
  ],
  (projects, patternsById, fabricsById, usesByProjectId, costs, positions, openItemsByProjectId) =>
    projects.map((project) =>
      createProjectSummary(
        project,
        patternsById[project.patternId],
        project.photoIds?.[0] ??
          findFabricPhotoId(project, usesByProjectId.get(project.id), fabricsById),
        costs.get(project.id),
        positions.get(project.id),
        openItemsByProjectId.has(project.id),
      ),
    ),
);

/** `(state, projectId)` → its ProjectSummary, or `undefined` for a deleted or missing project. */
export const selectProjectSummary = createSelector(
  [selectProjectSummaries, (state, projectId) => projectId],
  (summaries, projectId) => summaries.find(({ id }) => id === projectId),
);

export function selectHasShoppingItems(state, projectId) {
  return selectActiveRecords(state, 'shoppingItem').some((item) => item.projectId === projectId);
}

/** Returns `{ value, label }` for each active pattern, by name. */
export const selectPatternOptions = createSelector(
  [(state) => selectActiveRecords(state, 'pattern')],
  (patterns) =>
    [...patterns].sort(compareByName).map(({ id, name }) => ({ value: id, label: name })),
);

/** `(state, patternId, savedProject)` → the sizes that the project may have with that pattern. */
export const selectAllowedSizes = createSelector(
  [
    (state, patternId) => selectActiveRecord(state, 'pattern', patternId),
    (state, patternId, savedProject) =>
      selectActiveRecord(state, 'pattern', savedProject?.patternId),
    (state, patternId, savedProject) => savedProject?.size,
  ],
  (pattern, savedPattern, savedSize) => listAllowedSizes(pattern, { savedPattern, savedSize }),
);
