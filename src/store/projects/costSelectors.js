import { createSelector } from '@reduxjs/toolkit';

import { groupByField } from '../../domain/grouping';
import { calculateProjectCost } from '../../domain/projects/cost';
import { memoizeByRecord } from '../records/memoizeByRecord';
import { selectActiveRecords } from '../records/recordSelectors';
import { selectCurrencyDecimals } from '../settings/settingSelectors';

export const selectUsesByProjectId = createSelector(
  [(state) => selectActiveRecords(state, 'materialUse')],
  (materialUses) => groupByField(materialUses, 'projectId'),
);

const getProjectCost = memoizeByRecord((project, materialUses, currencyDecimals) =>
  calculateProjectCost(materialUses ?? [], currencyDecimals),
);

/** Returns a Map from the id of each active project to its cost. */
export const selectProjectCosts = createSelector(
  [(state) => selectActiveRecords(state, 'project'), selectUsesByProjectId, selectCurrencyDecimals],
  (projects, usesByProjectId, currencyDecimals) =>
    new Map(
      projects.map((project) => [
        project.id,
        getProjectCost(project, usesByProjectId.get(project.id), currencyDecimals),
      ]),
    ),
);
