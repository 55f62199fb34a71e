import { parseQuantityInput, parseUnitPriceInput } from '../numericInput';
import { createZeroableInput } from '../stock/purchaseForm';
import { combineParseResults, parseName } from '../validation';
import { calculateEstimatedPrice } from './shoppingTotals';

/** `shoppingItem` may be a partial record. */
export function createShoppingItemValues(shoppingItem) {
  return {
    name: shoppingItem.name ?? '',
    kind: shoppingItem.kind ?? 'fabric',
    notionUnit: (shoppingItem.kind === 'notion' && shoppingItem.unit) || 'pieces',
    amount: createZeroableInput(shoppingItem.amount),
    estUnitPrice: createZeroableInput(shoppingItem.estUnitPrice),
    shopId: shoppingItem.shopId ?? null,
    projectId: shoppingItem.projectId ?? null,
  };
}

/** Returns the stored unit of the form's `values`. A fabric is always a length. */
export function getShoppingUnit({ kind, notionUnit }) {
  return kind === 'fabric' ? 'metres' : notionUnit;
}

function parseAmountAndPrice(values, settings) {
  const options = { ...settings, unit: getShoppingUnit(values) };
  return {
    amount: parseQuantityInput(values.amount, options),
    estUnitPrice: parseUnitPriceInput(values.estUnitPrice, options),
  };
}

/** @returns {import('../validation').FormResult} */
export function parseShoppingItemValues(values, settings) {
  return combineParseResults({
    name: parseName(values.name),
    kind: { value: values.kind },
    unit: { value: getShoppingUnit(values) },
    ...parseAmountAndPrice(values, settings),
    shopId: { value: values.shopId },
    projectId: { value: values.projectId },
  });
}

/** Returns amount × unit price of the form's `values`, or `null` while either is invalid. */
export function previewEstimatedPrice(values, settings) {
  const { fields } = combineParseResults(parseAmountAndPrice(values, settings));
  return fields ? calculateEstimatedPrice(fields, settings.currencyDecimals) : null;
}

/**
 * Returns the `itemId` that `shoppingItem` keeps once `fields` are saved. An amount of another kind
 * or unit could not be added to the linked stock item, so either change drops the link.
 */
export function resolveLinkedItemId(shoppingItem, fields) {
  const isCompatible = fields.kind === shoppingItem.kind && fields.unit === shoppingItem.unit;
  return isCompatible ? (shoppingItem.itemId ?? null) : null;
}
