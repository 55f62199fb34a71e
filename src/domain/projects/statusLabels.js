export const PROJECT_STATUS_LABELS = {
  want: 'Want to sew',
  inProgress: 'In progress',
  completed: 'Completed',
};
