export const PROJECT_STATUS_LABELS = {
  want: 'Want to sew',
  inProgress: 'In progress',
  completed: 'Completed',
};

export const PROJECT_STATUS_OPTIONS = Object.entries(PROJECT_STATUS_LABELS).map(
  ([value, label]) => ({ value, label }),
);
