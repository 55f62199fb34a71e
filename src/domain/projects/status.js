import { formatLimit, MAX_PLANNED_PROJECT_COUNT } from '../limits';

/**
 * Refuses to add a project to a full queue. `previousStatus` is absent for a new project.
 *
 * @returns {import('../validation').ParseResult}
 */
export function validateStatus(status, { previousStatus, plannedProjectCount }) {
  const isEnteringQueue = status === 'want' && previousStatus !== 'want';
  if (isEnteringQueue && plannedProjectCount >= MAX_PLANNED_PROJECT_COUNT) {
    const limit = formatLimit(MAX_PLANNED_PROJECT_COUNT);
    return { error: `Your sewing queue holds up to ${limit} projects. Start or delete one first.` };
  }
  return { value: status };
}

export function isBeingCompleted(previousStatus, status) {
  return status === 'completed' && previousStatus !== 'completed';
}

/** Returns the finish date that `project` has after moving to `status`. */
export function resolveFinishDate(project, status, today) {
  return project.finishDate ?? (isBeingCompleted(project.status, status) ? today : null);
}

/** Returns the fields that follow from moving `project` to a different `status`. */
export function getStatusChangeFields(project, status, { today, queuedAt }) {
  const finishDate = resolveFinishDate(project, status, today);
  return {
    status,
    queuedAt: status === 'want' ? queuedAt : null,
    finishDate,
    // A project may be completed before its planned start date.
    ...(finishDate && project.startDate > finishDate && { startDate: finishDate }),
  };
}
