import { toRecordFields } from './itemFields';

// Each function returns the partial record that prefills the form of a new item.

/** A duplicate describes another purchase, so it takes neither the photos nor the article number. */
export function createDuplicateDraft(item) {
  const { id, createdAt, updatedAt, articleNo, photoIds, ...copiedFields } = item;
  return copiedFields;
}

/** For "Save and add another": the next item of the same haul. */
export function createNextItemDraft({
  shopId,
  purchaseDate,
  excludedFromSpending,
  receiptPhotoIds,
}) {
  return { shopId, purchaseDate, excludedFromSpending, receiptPhotoIds };
}

export function createShoppingItemDraft({ kind, name, unit, amount, estUnitPrice, shopId }) {
  return {
    name,
    shopId,
    ...toRecordFields(kind, { unit, quantity: amount, unitPrice: estUnitPrice }),
  };
}
