/**
 * An ambiguity that the owner resolves once for the whole file.
 *
 * @typedef {object} Question
 * @property {keyof typeof QUESTIONS} key
 * @property {string} title
 * @property {{ value: string, label: string }[]} options
 * @property {number} rowNumber The first row that raises it.
 * @property {string} example Quotes the cell of that row.
 */

export const QUESTIONS = {
  decimalSeparator: {
    title: 'How are numbers written?',
    options: [
      { value: '.', label: 'Decimal point: 1,234.5' },
      { value: ',', label: 'Decimal comma: 1.234,5' },
    ],
  },
  lengthUnit: {
    title: 'Which unit are the lengths in?',
    options: [
      { value: 'metres', label: 'Metres' },
      { value: 'yards', label: 'Yards' },
      { value: 'centimetres', label: 'Centimetres' },
      { value: 'inches', label: 'Inches' },
    ],
  },
  widthUnit: {
    title: 'Which unit are the widths in?',
    options: [
      { value: 'centimetres', label: 'Centimetres' },
      { value: 'inches', label: 'Inches' },
      { value: 'metres', label: 'Metres' },
    ],
  },
  priceBasis: {
    title: 'Is a price for one metre, yard or piece, or for the whole amount?',
    options: [
      { value: 'unit', label: 'Unit price' },
      { value: 'total', label: 'Total paid' },
    ],
  },
  foreignPrices: {
    title: 'Pintuck can’t convert another currency. Use those prices as they are?',
    options: [
      { value: 'keep', label: 'Use as they are' },
      { value: 'notes', label: 'Move to notes' },
    ],
  },
  yearPosition: {
    title: 'Where is the year in dates?',
    options: [
      { value: 'first', label: 'Year first' },
      { value: 'last', label: 'Year last' },
    ],
  },
  dateOrder: {
    title: 'Which comes first in dates?',
    options: [
      { value: 'dayFirst', label: 'Day first' },
      { value: 'monthFirst', label: 'Month first' },
    ],
  },
  existingNames: {
    title: 'Some names are in Pintuck already. Add those rows too?',
    options: [
      { value: 'skip', label: 'Skip them' },
      { value: 'add', label: 'Add them too' },
    ],
  },
};

/** @returns {Question} */
export function createQuestion(key, { rowNumber, header, text }) {
  return {
    key,
    ...QUESTIONS[key],
    rowNumber,
    example: `Row ${rowNumber} has “${text}” under ${header}.`,
  };
}
