/** The values of `stockAdjustment.reason`, with their labels. */
export const ADJUSTMENT_REASON_LABELS = {
  shrinkage: 'Shrank in the wash',
  usedWithoutProject: 'Used without a project',
  givenAway: 'Given away or sold',
  scrapped: 'Scrapped',
  remeasured: 'Re-measured',
  usedUp: 'Used up',
};
