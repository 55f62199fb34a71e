import { negateDecimal, subtractDecimals, sumDecimals } from '../decimal';
import { createNumericInput, parseQuantityInput } from '../numericInput';
import { combineParseResults, parseNotes } from '../validation';

// Below, `onHandBefore` is the quantity on the shelf without the adjustment. The form's `quantity`
// is the measured quantity for a re-measurement, and the quantity taken out for any other reason.

export function isRemeasurement(reason) {
  return reason === 'remeasured';
}

export function createAdjustmentValues({ reason, quantity, adjustmentDate, notes }, onHandBefore) {
  const formQuantity =
    quantity &&
    (isRemeasurement(reason) ? sumDecimals([onHandBefore, quantity]) : negateDecimal(quantity));
  return { reason, quantity: createNumericInput(formQuantity), adjustmentDate, notes: notes ?? '' };
}

/** @returns {import('../validation').ParseResult} `value` is the signed change in stock. */
export function parseAdjustmentQuantity({ reason, quantity }, { onHandBefore, ...options }) {
  const { value, error } = parseQuantityInput(quantity, {
    ...options,
    allowZero: isRemeasurement(reason),
  });
  if (error) {
    return { error };
  }
  return {
    value: isRemeasurement(reason) ? subtractDecimals(value, onHandBefore) : negateDecimal(value),
  };
}

/**
 * @param {object} options The FormatSettings, the item's `unit` and `onHandBefore`.
 * @returns {import('../validation').FormResult}
 */
export function parseAdjustmentValues(values, options) {
  return combineParseResults({
    reason: { value: values.reason },
    quantity: parseAdjustmentQuantity(values, options),
    adjustmentDate: { value: values.adjustmentDate },
    notes: parseNotes(values.notes),
  });
}
