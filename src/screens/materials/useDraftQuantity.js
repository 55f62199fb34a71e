import { useWatch } from 'react-hook-form';

import { parseQuantityInput } from '../../domain/numericInput';
import { useFormatSettings } from '../../hooks/useFormatters';

/**
 * Returns the form's `quantity` in the stored `unit`, or `undefined` while it is invalid.
 * `control` is needed only outside the FormProvider.
 */
export function useDraftQuantity(unit, control) {
  const settings = useFormatSettings();
  const input = useWatch({ name: 'quantity', control });
  return parseQuantityInput(input, { ...settings, unit }).value;
}
