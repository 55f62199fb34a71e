import { sumDecimals } from '../decimal';
import { compareByCreation, compareStrings } from '../ordering';
import { calculateProfit } from '../projects/cost';

/** Returns the `projects` that count towards the year of their finish date. */
export function listCountedProjects(projects) {
  return projects.filter(
    ({ finishDate, status, sold }) => finishDate && (status === 'completed' || sold),
  );
}

/** Returns the completed `projects`, in the order in which they were finished. */
export function listFinishedProjects(projects) {
  return projects
    .filter(({ status }) => status === 'completed')
    .sort(
      (first, second) =>
        compareStrings(first.finishDate, second.finishDate) || compareByCreation(first, second),
    );
}

/** Sums the sold `projects`. `costsByProjectId` is a Map. */
export function summarizeSales(projects, costsByProjectId) {
  const soldProjects = projects.filter(({ sold }) => sold);
  return {
    revenue: sumDecimals(soldProjects.map(({ salePrice }) => salePrice ?? '0')),
    profit: sumDecimals(
      soldProjects.map((project) => calculateProfit(project, costsByProjectId.get(project.id))),
    ),
  };
}
