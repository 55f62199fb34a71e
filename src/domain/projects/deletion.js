import { toCalendarDate } from '../calendarDate';
import { negateDecimal } from '../decimal';
import { deriveRecordId } from '../records';

/**
 * Returns the stock adjustment that keeps `materialUse` out of stock once `project` is deleted.
 * It takes the time of the use, so that the item's history and average price do not change.
 */
export function convertUseToAdjustment(materialUse, project) {
  return {
    // Two devices that each delete `project` must not subtract the use twice.
    id: deriveRecordId('stockAdjustment', materialUse.id),
    deleted: false,
    createdAt: materialUse.createdAt,
    itemKind: materialUse.itemKind,
    itemId: materialUse.itemId,
    quantity: negateDecimal(materialUse.quantity),
    reason: 'usedWithoutProject',
    adjustmentDate: toCalendarDate(materialUse.createdAt),
    notes: project.name,
  };
}
