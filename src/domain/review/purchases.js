import { calculateLineAmount } from '../money';
import { isActiveRecord } from '../records';
import { getStockFields } from '../stock/itemFields';

/**
 * The first purchase of an item, or one of its restocks.
 *
 * @typedef {object} Purchase
 * @property {string} id The id of the item or of the restock.
 * @property {'fabric' | 'notion'} kind
 * @property {object} item The fabric or notion record.
 * @property {string} date Calendar date.
 * @property {string} quantity
 * @property {import('../units').StoredUnit} unit
 * @property {string | null | undefined} shopId
 * @property {string} totalPrice
 */

/** Leaves out the `items` marked "Already in my stash". */
export function listCountedItems(items) {
  return items.filter((item) => !item.excludedFromSpending);
}

/**
 * Leaves out the `restocks` of deleted and missing items. "Already in my stash" describes only an
 * item's first purchase, so its restocks count.
 *
 * @param {Record<'fabric' | 'notion', Record<string, object>>} itemTables Records by kind and id.
 */
export function listCountedRestocks(restocks, itemTables) {
  return restocks.filter(({ itemKind, itemId }) => isActiveRecord(itemTables[itemKind][itemId]));
}

/** @returns {Purchase} */
export function createItemPurchase(item, kind, currencyDecimals) {
  const { quantity, unit, unitPrice } = getStockFields(item);
  return {
    id: item.id,
    kind,
    item,
    date: item.purchaseDate,
    quantity,
    unit,
    shopId: item.shopId,
    totalPrice: calculateLineAmount(quantity, unitPrice, currencyDecimals),
  };
}

/** @returns {Purchase} */
export function createRestockPurchase(restock, item, currencyDecimals) {
  return {
    id: restock.id,
    kind: restock.itemKind,
    item,
    date: restock.purchaseDate,
    quantity: restock.quantity,
    unit: getStockFields(item).unit,
    shopId: restock.shopId,
    totalPrice: calculateLineAmount(restock.quantity, restock.unitPrice, currencyDecimals),
  };
}
