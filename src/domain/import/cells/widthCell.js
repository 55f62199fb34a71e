import { Big } from 'big.js';

import { createNumericInput } from '../../numericInput';
import { parseWidthInput } from '../../width';
import { hasValue, PENDING_RESULT } from './cellResult';
import { splitMeasure } from './measure';
import { parseNumberCell } from './numberCell';
import { isLengthUnit, METRES_PER_UNIT } from './unitNames';

// A range such as `44/45"` or `140-150 cm`, or one width in two units: `150 cm (59")`.
const WIDTH_PAIR = /^(\d{2,3} ?[a-z"”″]*?) ?(?:[/(–-]|to) ?(\d{2,3} ?[a-z"”″']*)\)?$/i;
// The widest fabrics, such as quilt backing, are about 120 inches.
const MAX_WIDTH_INCHES = 129;

/** Of a pair, takes the first width: in a range, that is the one that the fabric is sure to have. */
function splitWidth(text) {
  const pairMatch = WIDTH_PAIR.exec(text);
  if (!pairMatch) {
    return splitMeasure(text);
  }
  const first = splitMeasure(pairMatch[1]);
  return { numberText: first.numberText, unit: first.unit ?? splitMeasure(pairMatch[2]).unit };
}

function convertWidth(width, unit) {
  const centimetres = Big(width).times(METRES_PER_UNIT[unit]).times(100).toFixed();
  const { value, error } = parseWidthInput(centimetres, {
    lengthUnit: 'metres',
    decimalSeparator: '.',
  });
  return error ? { error } : { value: createNumericInput(value) };
}

/** Parses a width to a NumericInput in centimetres. */
export function parseWidthCell(text, context) {
  const { numberText, unit: cellUnit } = splitWidth(text.replace(/ wide$/i, ''));
  const width = parseNumberCell(numberText, context);
  if (!hasValue(width)) {
    return width;
  }
  const unit =
    cellUnit ??
    context.column.unit ??
    (Number(width.value) > MAX_WIDTH_INCHES ? 'centimetres' : context.requestAnswer('widthUnit'));
  if (!unit) {
    return PENDING_RESULT;
  }
  return isLengthUnit(unit) ? convertWidth(width.value, unit) : { error: 'Use cm or inches' };
}
