import { parseComposition } from '../../composition';
import { toCompositionRows } from '../../stock/compositionForm';
import { hasValue } from './cellResult';
import { splitMeasure } from './measure';
import { parseNumberCell } from './numberCell';

const GSM_PER_UNIT = { gsm: 1, ounces: 33.906 };
// A smaller number without a unit may be in ounces or momme.
const MIN_UNMARKED_GSM = 41;
const NO_STRETCH = /^(no|none|n)$/i;

// Each `value` is a value of the fabric form, which checks its range.

export function parseCompositionCell(text) {
  const composition = parseComposition(text);
  return composition
    ? { value: toCompositionRows(composition) }
    : { error: 'Give each fibre a percentage' };
}

/** Ounces are per square yard. */
export function parseWeightCell(text, context) {
  const { numberText, unit: cellUnit } = splitMeasure(text);
  const weight = parseNumberCell(numberText, context);
  if (!hasValue(weight)) {
    return weight;
  }
  const amount = Number(weight.value);
  const unit = cellUnit ?? context.column.unit ?? (amount >= MIN_UNMARKED_GSM ? 'gsm' : null);
  return unit in GSM_PER_UNIT
    ? { value: String(Math.round(amount * GSM_PER_UNIT[unit])) }
    : { error: 'Add gsm or oz' };
}

export function parseStretchCell(text, context) {
  return NO_STRETCH.test(text) ? { value: '0' } : parseNumberCell(text.replace(/%$/, ''), context);
}
