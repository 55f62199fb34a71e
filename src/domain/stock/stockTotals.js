import { clampToZero, sumDecimals } from '../decimal';

/** Returns the count, length and worth of what is left. Negative stock counts as none. */
export function calculateStockTotals(stockItems) {
  const lengthItems = stockItems.filter(({ unit }) => unit === 'metres');
  return {
    itemCount: stockItems.length,
    totalLength: sumDecimals(lengthItems.map(({ remaining }) => clampToZero(remaining))),
    totalWorth: sumDecimals(stockItems.map(({ worth }) => worth)),
  };
}
