import { compareByCreation, compareStrings } from '../ordering';
import { deriveRecordId, getNextTimestamp } from '../records';

export const PROJECT_QUEUE_ID = deriveRecordId('projectQueue');

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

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

/**
 * Returns `currentTimestamp`, or 1 ms after the latest timestamp of `queuedProjects` and
 * `queueRecord` when a device with a fast clock wrote a later one.
 */
export function getNextQueueTimestamp(queuedProjects, queueRecord, currentTimestamp) {
  const timestamps = [...queuedProjects.map(getQueuedAt), queueRecord?.updatedAt].filter(Boolean);
  return getNextTimestamp(timestamps.sort(compareStrings).at(-1), Date.parse(currentTimestamp));
}

/** Sorts `queue` by `draftIds`. Entries that sync added after the draft was made stay at the end. */
export function applyDraftOrder(queue, draftIds) {
  const draftIndexById = new Map(draftIds.map((id, index) => [id, index]));
  const getDraftIndex = ({ id }) => draftIndexById.get(id) ?? draftIds.length;
  return [...queue].sort((first, second) => getDraftIndex(first) - getDraftIndex(second));
}

/** Formats `position` as an English ordinal, such as `2nd` or `11th`. */
export function formatQueuePosition(position) {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ORDINAL_SUFFIXES[position % 10];
  return `${position}${suffix ?? 'th'}`;
}
