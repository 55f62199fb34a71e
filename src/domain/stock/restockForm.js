import { combineParseResults } from '../validation';
import { createPurchaseValues, parsePurchaseValues } from './purchaseForm';

/** `restock` may be a partial record, but must have a `purchaseDate`. */
export function createRestockValues(restock, unit) {
  return {
    ...createPurchaseValues({ ...restock, unit }),
    shopId: restock.shopId ?? null,
    purchaseDate: restock.purchaseDate,
    receiptPhotoIds: restock.receiptPhotoIds ?? [],
  };
}

/** @returns {import('../validation').FormResult} */
export function parseRestockValues(values, settings) {
  return combineParseResults({
    ...parsePurchaseValues(values, settings),
    shopId: { value: values.shopId },
    purchaseDate: { value: values.purchaseDate },
    receiptPhotoIds: { value: values.receiptPhotoIds },
  });
}
