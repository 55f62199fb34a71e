import { compareByCreation, compareStrings } from '../ordering';
import { deriveRecordId } from '../records';

export const PROJECT_QUEUE_ID = deriveRecordId('projectQueue');

function getQueuedAt(project) {
  return project.queuedAt ?? project.createdAt;
}

/**
 * Returns the want-to-sew `projects` in sewing order; a project's queue position is its index + 1.
 * Projects that `queueRecord` lacks, or that were queued after it was saved, follow by `queuedAt`.
 */
export function orderQueuedProjects(projects, queueRecord) {
  const savedIds = queueRecord?.projectIds ?? [];
  const savedIndexById = new Map(savedIds.map((id, index) => [id, index]));
  const getSavedIndex = (project) =>
    savedIndexById.has(project.id) && getQueuedAt(project) <= queueRecord.updatedAt
      ? savedIndexById.get(project.id)
      : savedIds.length;

  return projects
    .filter((project) => project.status === 'want')
    .sort(
      (first, second) =>
        getSavedIndex(first) - getSavedIndex(second) ||
        compareStrings(getQueuedAt(first), getQueuedAt(second)) ||
        compareByCreation(first, second),
    );
}
