import { createNotionValues, parseNotionValues } from '../../stock/notionForm';
import { parseDirectoryNameCell, parseLineCell } from '../cells/textCells';
import { readItemRow } from './readItemRow';

const DEFAULT_VALUES = createNotionValues({ purchaseDate: null });
const SIZE_UNIT_SYMBOLS = {
  millimetres: 'mm',
  centimetres: 'cm',
  metres: 'm',
  inches: 'in',
  yards: 'yd',
};

/** `15` under "Size (mm)" becomes `15 mm`. */
function parseSizeLabelCell(text, { column }) {
  const symbol = SIZE_UNIT_SYMBOLS[column.unit];
  return parseLineCell(symbol && /\d$/.test(text) ? `${text} ${symbol}` : text);
}

export function readNotionRow(rowReader) {
  const { readOptionalCell } = rowReader;
  return readItemRow(rowReader, {
    kind: 'notion',
    kindValues: { sizeLabel: readOptionalCell('sizeLabel', parseSizeLabelCell).value },
    directoryNames: { notionCategory: readOptionalCell('category', parseDirectoryNameCell).value },
    defaultValues: DEFAULT_VALUES,
    parseValues: parseNotionValues,
  });
}
