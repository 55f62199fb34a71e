import { createSelector } from '@reduxjs/toolkit';

import { groupByField } from '../../domain/grouping';
import { compareByName } from '../../domain/ordering';
import { listCoveredSizes, createPatternSearchText } from '../../domain/patterns/patternSearch';
import { selectProjectSummaries } from '../projects/projectSelectors';
import { memoizeByRecord } from '../records/memoizeByRecord';
import { selectActiveRecords } from '../records/recordSelectors';

const selectSortedPatterns = createSelector(
  [(state) => selectActiveRecords(state, 'pattern')],
  (patterns) => [...patterns].sort(compareByName),
);

const selectProjectsByPatternId = createSelector(
  [(state) => selectActiveRecords(state, 'project')],
  (projects) => groupByField(projects, 'patternId'),
);

const getPatternSummary = memoizeByRecord((pattern, projectCount) => ({
  pattern,
  projectCount,
  searchText: createPatternSearchText(pattern),
}));

/** Returns `{ pattern, projectCount, searchText }` for each active pattern, by name. */
export const selectPatternSummaries = createSelector(
  [selectSortedPatterns, selectProjectsByPatternId],
  (patterns, projectsByPatternId) =>
    patterns.map((pattern) =>
      getPatternSummary(pattern, projectsByPatternId.get(pattern.id)?.length ?? 0),
    ),
);

export const selectCoveredSizes = createSelector([selectSortedPatterns], listCoveredSizes);

/** `(state, patternId)` → the ProjectSummary of each active project made from that pattern. */
export const selectPatternProjectSummaries = createSelector(
  [selectProjectSummaries, (state, patternId) => patternId],
  (summaries, patternId) => summaries.filter(({ project }) => project.patternId === patternId),
);
