import { toCalendarDate } from '../calendarDate';
import { negateDecimal } from '../decimal';
import { compareByCreation, compareStrings } from '../ordering';
import { getStockFields } from './itemFields';

/**
 * @typedef {object} Movement
 * @property {'purchase' | 'restock' | 'stockAdjustment' | 'materialUse'} type
 * @property {object} record The item itself for a purchase.
 * @property {string} date Calendar date.
 * @property {string} quantity Signed change in stock.
 */

function compareMovements(first, second) {
  return compareStrings(first.date, second.date) || compareByCreation(first.record, second.record);
}

/**
 * Lists the stock movements of `item`, oldest first. The original purchase is always first,
 * whatever its date.
 *
 * @returns {Movement[]}
 */
export function listMovements(item, { restocks = [], adjustments = [], materialUses = [] }) {
  const laterMovements = [
    ...restocks.map((record) => ({
      type: 'restock',
      record,
      date: record.purchaseDate,
      quantity: record.quantity,
    })),
    ...adjustments.map((record) => ({
      type: 'stockAdjustment',
      record,
      date: record.adjustmentDate,
      quantity: record.quantity,
    })),
    ...materialUses.map((record) => ({
      type: 'materialUse',
      record,
      date: toCalendarDate(record.createdAt),
      quantity: negateDecimal(record.quantity),
    })),
  ];
  const { quantity } = getStockFields(item);
  return [
    { type: 'purchase', record: item, date: item.purchaseDate, quantity },
    ...laterMovements.sort(compareMovements),
  ];
}
