import { createSelector } from '@reduxjs/toolkit';

import { getYear } from '../../domain/calendarDate';
import { calculateFabricBalance } from '../../domain/review/fabricBalance';
import { summarizeSpending } from '../../domain/review/monthlySpending';
import {
  listCountedProjects,
  listFinishedProjects,
  summarizeSales,
} from '../../domain/review/projectTotals';
import { selectToday } from '../device/deviceSlice';
import { selectProjectCosts, selectUsesByProjectId } from '../projects/costSelectors';
import { selectActiveRecords } from '../records/recordSelectors';
import { selectPurchasesOfYear, selectPurchaseYears } from './purchaseSelectors';

export function selectCurrentYear(state) {
  return getYear(selectToday(state));
}

const selectCountedProjects = createSelector(
  [(state) => selectActiveRecords(state, 'project')],
  listCountedProjects,
);

/** Returns the years that have data, and the current one, latest first. */
export const selectReviewYears = createSelector(
  [selectCurrentYear, selectPurchaseYears, selectCountedProjects],
  (currentYear, purchaseYears, projects) => {
    const projectYears = projects.map(({ finishDate }) => getYear(finishDate));
    const years = new Set([currentYear, ...purchaseYears, ...projectYears]);
    return [...years].sort((first, second) => second - first);
  },
);

const selectProjectsOfYear = createSelector(
  [selectCountedProjects, (state, year) => year],
  (projects, year) => projects.filter(({ finishDate }) => getYear(finishDate) === year),
);

// A selector of its own, so that a change to a project does not sum the purchases again.
const selectSpendingOfYear = createSelector([selectPurchasesOfYear], summarizeSpending);

/** `(state, year)` → `{ isEmpty, finishedProjects, spending, revenue, profit, fabricBalance }`. */
export const selectYearReview = createSelector(
  [
    selectPurchasesOfYear,
    selectSpendingOfYear,
    selectProjectsOfYear,
    selectProjectCosts,
    selectUsesByProjectId,
  ],
  (purchases, spending, projects, costsByProjectId, usesByProjectId) => {
    const finishedProjects = listFinishedProjects(projects);
    const materialUses = finishedProjects.flatMap(({ id }) => usesByProjectId.get(id) ?? []);
    return {
      isEmpty: purchases.length === 0 && projects.length === 0,
      finishedProjects,
      spending,
      ...summarizeSales(projects, costsByProjectId),
      fabricBalance: calculateFabricBalance(purchases, materialUses),
    };
  },
);
