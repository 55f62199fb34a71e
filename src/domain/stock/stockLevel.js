import { clampToZero, isNegative, isZero, subtractDecimals, sumDecimals } from '../decimal';
import { calculateAverageUnitPrice } from './averagePrice';
import { getStockFields } from './itemFields';

/**
 * Quantities are decimal strings in `unit`.
 *
 * @typedef {object} StockLevel
 * @property {import('../units').StoredUnit} unit
 * @property {string} purchased The first purchase and every restock.
 * @property {string} adjusted The signed sum of adjustments.
 * @property {string} used The uses of every project, planned ones included.
 * @property {string} planned The uses of want-to-sew projects.
 * @property {string} remaining `purchased` + `adjusted` − `used`.
 * @property {string} onHand `remaining` + `planned`.
 * @property {string} unitPrice The moving average.
 * @property {number} remainingRatio `remaining` ÷ `purchased`, clamped to 0–1.
 * @property {boolean} isLowStock `remaining` is at or below the threshold.
 * @property {boolean} isOverused `remaining` is negative.
 * @property {boolean} isUsedUp `onHand` is exactly 0.
 */

function sumQuantities(records) {
  return sumDecimals(records.map((record) => record.quantity));
}

/**
 * `plannedUses` belong to want-to-sew projects, and `consumedUses` to all other projects.
 *
 * @returns {StockLevel}
 */
export function calculateStockLevel(
  item,
  { restocks = [], adjustments = [], plannedUses = [], consumedUses = [] },
) {
  const { unit, quantity, lowThreshold } = getStockFields(item);
  const purchased = sumQuantities([{ quantity }, ...restocks]);
  const adjusted = sumQuantities(adjustments);
  const planned = sumQuantities(plannedUses);
  const used = sumQuantities([...plannedUses, ...consumedUses]);
  const remaining = subtractDecimals(sumDecimals([purchased, adjusted]), used);
  const onHand = sumDecimals([remaining, planned]);

  return {
    unit,
    purchased,
    adjusted,
    used,
    planned,
    remaining,
    onHand,
    unitPrice: calculateAverageUnitPrice(item, {
      restocks,
      adjustments,
      materialUses: consumedUses,
    }),
    remainingRatio: isZero(purchased)
      ? 0
      : Math.min(1, Number(clampToZero(remaining)) / Number(purchased)),
    isLowStock: Number(remaining) <= Number(lowThreshold),
    isOverused: isNegative(remaining),
    isUsedUp: isZero(onHand),
  };
}

/** Returns how much of `quantity` is not covered by the `available` stock, or `'0'`. */
export function calculateShortfall(quantity, available) {
  return clampToZero(subtractDecimals(quantity, clampToZero(available)));
}
