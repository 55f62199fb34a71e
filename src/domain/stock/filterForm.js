import { createNumericInput, isBlankInput, parseQuantityInput } from '../numericInput';
import { combineParseResults } from '../validation';
import { parseWidthInput } from '../width';

export function createFilterValues(filters) {
  return {
    ...filters,
    minLength: createNumericInput(filters.minLength),
    minWidthCm: createNumericInput(filters.minWidthCm),
  };
}

/** @returns {import('../validation').FormResult} */
export function parseFilterValues(values, settings) {
  const { fields, errors } = combineParseResults({
    minLength: isBlankInput(values.minLength)
      ? { value: null }
      : parseQuantityInput(values.minLength, { ...settings, unit: 'metres' }),
    minWidthCm: parseWidthInput(values.minWidthCm, settings),
  });
  return errors ? { errors } : { fields: { ...values, ...fields } };
}
