import { formatLimit, MAX_STRETCH_PERCENT, MAX_WEIGHT_GSM } from '../limits';
import { createNumericInput } from '../numericInput';
import { parseWidthInput } from '../width';
import { parseCompositionRows, toCompositionRows } from './compositionForm';
import { createItemValues, parseItemValues } from './itemForm';

function parseOptionalInteger(text, { min, max }) {
  if (text.trim() === '') {
    return { value: null };
  }
  const value = Number(text);
  const isValid = /^\d+$/.test(text.trim()) && value >= min && value <= max;
  return isValid ? { value } : { error: `Enter a whole number from ${min} to ${formatLimit(max)}` };
}

/** `fabric` may be a partial record, but must have a `purchaseDate`. */
export function createFabricValues(fabric) {
  return {
    ...createItemValues(fabric),
    materialTypeId: fabric.materialTypeId ?? null,
    composition: toCompositionRows(fabric.composition ?? []),
    widthCm: createNumericInput(fabric.widthCm),
    weightGsm: String(fabric.weightGsm ?? ''),
    stretchPercent: String(fabric.stretchPercent ?? ''),
    prewashed: fabric.prewashed ?? false,
  };
}

/** @returns {import('../validation').FormResult} */
export function parseFabricValues(values, settings) {
  return parseItemValues('fabric', values, settings, {
    materialTypeId: { value: values.materialTypeId },
    composition: parseCompositionRows(values.composition),
    widthCm: parseWidthInput(values.widthCm, settings),
    weightGsm: parseOptionalInteger(values.weightGsm, { min: 1, max: MAX_WEIGHT_GSM }),
    stretchPercent: parseOptionalInteger(values.stretchPercent, {
      min: 0,
      max: MAX_STRETCH_PERCENT,
    }),
    prewashed: { value: values.prewashed },
  });
}
