import { isBlankInput, parseQuantityInput } from '../numericInput';
import { combineParseResults, parseName, parseNotes, parseOptionalText } from '../validation';
import { getStockFields, toRecordFields } from './itemFields';
import { createPurchaseValues, createZeroableInput, parsePurchaseValues } from './purchaseForm';

/** Returns the form values that fabrics and notions share. `item` may be a partial record. */
export function createItemValues(item) {
  const stockFields = getStockFields(item);
  return {
    ...createPurchaseValues(stockFields),
    lowThreshold: createZeroableInput(stockFields.lowThreshold),
    name: item.name ?? '',
    articleNo: item.articleNo ?? '',
    colors: item.colors ?? [],
    shopId: item.shopId ?? null,
    purchaseDate: item.purchaseDate,
    excludedFromSpending: item.excludedFromSpending ?? false,
    storagePlace: item.storagePlace ?? '',
    photoIds: item.photoIds ?? [],
    receiptPhotoIds: item.receiptPhotoIds ?? [],
    notes: item.notes ?? '',
  };
}

function parseLowThreshold({ lowThreshold, unit }, settings) {
  return isBlankInput(lowThreshold)
    ? { value: '0' }
    : parseQuantityInput(lowThreshold, { ...settings, unit, allowZero: true });
}

/**
 * Parses the shared `values` and combines them with `kindResults`, the ParseResults of the fields
 * that only `kind` has. Errors are keyed by form field, and `fields` by record field.
 *
 * @returns {import('../validation').FormResult}
 */
export function parseItemValues(kind, values, settings, kindResults) {
  const result = combineParseResults({
    name: parseName(values.name),
    articleNo: parseOptionalText(values.articleNo),
    ...parsePurchaseValues(values, settings),
    lowThreshold: parseLowThreshold(values, settings),
    ...kindResults,
    colors: { value: values.colors },
    shopId: { value: values.shopId },
    purchaseDate: { value: values.purchaseDate },
    excludedFromSpending: { value: values.excludedFromSpending },
    storagePlace: parseOptionalText(values.storagePlace),
    photoIds: { value: values.photoIds },
    receiptPhotoIds: { value: values.receiptPhotoIds },
    notes: parseNotes(values.notes),
  });
  if (result.errors) {
    return result;
  }
  const { quantity, unitPrice, lowThreshold, ...otherFields } = result.fields;
  return {
    fields: {
      ...otherFields,
      ...toRecordFields(kind, { unit: values.unit, quantity, unitPrice, lowThreshold }),
    },
  };
}
