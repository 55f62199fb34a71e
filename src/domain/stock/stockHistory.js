import { sumDecimals } from '../decimal';
import { getStockFields } from './itemFields';
import { listMovements } from './movements';

/**
 * @typedef {import('./movements').Movement & { balance: string, onHandBefore: string }} HistoryLine
 *   `balance` is the remaining quantity after the movement.
 */

/** @returns {HistoryLine[]} Newest first. */
export function buildStockHistory(
  item,
  { restocks, adjustments, plannedUses = [], consumedUses = [] },
) {
  const movements = listMovements(item, {
    restocks,
    adjustments,
    materialUses: [...plannedUses, ...consumedUses],
  });
  const lines = [];
  let balance = '0';
  let onHand = '0';
  for (const movement of movements) {
    balance = sumDecimals([balance, movement.quantity]);
    lines.push({ ...movement, balance, onHandBefore: onHand });
    if (!plannedUses.includes(movement.record)) {
      onHand = sumDecimals([onHand, movement.quantity]);
    }
  }
  return lines.reverse();
}

/** Returns the purchases in `history`, newest first, in the shape of a restock record. */
export function listPurchases(history) {
  return history
    .filter(({ type }) => type === 'purchase' || type === 'restock')
    .map(({ record, quantity }) => ({
      ...record,
      quantity,
      unitPrice: getStockFields(record).unitPrice,
    }));
}
