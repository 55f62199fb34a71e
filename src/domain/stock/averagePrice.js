import { Big } from 'big.js';

import { deriveUnitPrice } from '../money';
import { getStockFields } from './itemFields';
import { listMovements } from './movements';

function averageWithRestock(onHand, unitPrice, restock) {
  if (onHand.lte(0)) {
    return restock.unitPrice;
  }
  const totalValue = onHand.times(unitPrice).plus(Big(restock.quantity).times(restock.unitPrice));
  return deriveUnitPrice(totalValue, onHand.plus(restock.quantity));
}

/**
 * Returns the moving average unit price of `item`: each restock is averaged with the quantity on
 * hand at its date. `materialUses` must exclude planned uses, which are still on hand.
 */
export function calculateAverageUnitPrice(item, { restocks = [], adjustments, materialUses }) {
  let { unitPrice } = getStockFields(item);
  if (restocks.length === 0) {
    return unitPrice;
  }
  let onHand = Big(0);
  for (const movement of listMovements(item, { restocks, adjustments, materialUses })) {
    if (movement.type === 'restock') {
      unitPrice = averageWithRestock(onHand, unitPrice, movement.record);
    }
    onHand = onHand.plus(movement.quantity);
  }
  return unitPrice;
}
