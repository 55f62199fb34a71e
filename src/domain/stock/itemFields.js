/** @typedef {'fabric' | 'notion'} ItemKind */

/** Reads the stock fields, which fabric and notion records store under different names. */
export function getStockFields(item) {
  return {
    unit: item.unit ?? 'metres',
    quantity: item.purchasedM ?? item.purchasedQty ?? '0',
    unitPrice: item.pricePerM ?? item.unitPrice ?? '0',
    lowThreshold: item.lowThresholdM ?? item.lowThreshold ?? '0',
  };
}

/** The inverse of `getStockFields`: returns the same values under the field names of `kind`. */
export function toRecordFields(kind, { unit, quantity, unitPrice, lowThreshold }) {
  return kind === 'fabric'
    ? { purchasedM: quantity, pricePerM: unitPrice, lowThresholdM: lowThreshold }
    : { unit, purchasedQty: quantity, unitPrice, lowThreshold };
}
