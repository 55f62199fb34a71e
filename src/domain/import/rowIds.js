import { deriveRecordId } from '../records';

/**
 * Returns the record id of each of `tableRows`. It depends on the row's non-empty cells and on how
 * many identical rows precede it, so the same file always gives the same ids.
 */
export function deriveRowIds(tableRows, kind) {
  const occurrenceCounts = new Map();
  return tableRows.map(({ cells }) => {
    const content = cells.filter(Boolean).join('|');
    const occurrenceIndex = occurrenceCounts.get(content) ?? 0;
    occurrenceCounts.set(content, occurrenceIndex + 1);
    return deriveRecordId('import', kind, content, occurrenceIndex);
  });
}

export function deriveAdjustmentId(itemId) {
  return deriveRecordId('import', 'stockAdjustment', itemId);
}
