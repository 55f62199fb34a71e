import { compareByCreation, compareStrings } from '../ordering';

function compareByLatestFinish(first, second) {
  return (
    compareStrings(second.finishDate ?? '', first.finishDate ?? '') ||
    compareByCreation(second, first)
  );
}

/** Returns those in progress (newest first), `queuedProjects`, then the completed (latest first). */
export function orderProjects(projects, queuedProjects) {
  const filterByStatus = (status) => projects.filter((project) => project.status === status);
  return [
    ...filterByStatus('inProgress').sort(compareByCreation).reverse(),
    ...queuedProjects,
    ...filterByStatus('completed').sort(compareByLatestFinish),
  ];
}
