import { detectDateOrder } from './cells/dateCell';
import { detectDecimalSeparator } from './cells/numberCell';
import { splitPrice } from './cells/splitPrice';

/**
 * What holds for a whole file. An optional property is set only when some cells prove it and no
 * cell contradicts it.
 *
 * @typedef {object} Conventions
 * @property {'.' | ','} [decimalSeparator]
 * @property {'dayFirst' | 'monthFirst'} [dateOrder]
 * @property {string} [currency] The code or sign that prices are expected in.
 */

const PRICE_FIELD_NAMES = ['unitPrice', 'totalPrice', 'price'];
const NUMERIC_FIELD_NAMES = [
  'quantity',
  'remaining',
  'lowThreshold',
  'widthCm',
  ...PRICE_FIELD_NAMES,
];

function listDistinctCells(rows, columns) {
  const cells = columns.flatMap(({ cellIndex }) => rows.map((row) => row.cells[cellIndex]));
  return [...new Set(cells)].filter(Boolean);
}

function findUnanimousValue(values) {
  const distinctValues = [...new Set(values)].filter(Boolean);
  return distinctValues.length === 1 ? distinctValues[0] : undefined;
}

function detectHeaderDateOrder({ header }) {
  if (/\bdd?\Wmm?\Wyy/i.test(header)) {
    return 'dayFirst';
  }
  return /\bmm?\Wdd?\Wyy/i.test(header) ? 'monthFirst' : undefined;
}

function findFirstCurrencySign(rows, priceColumns, currencyColumn) {
  return [
    currencyColumn?.sampleText.toUpperCase(),
    ...priceColumns.map(({ currencySign }) => currencySign),
    ...listDistinctCells(rows, priceColumns).map((cell) => splitPrice(cell)?.currencySign),
  ].find(Boolean);
}

/**
 * @param {string} [currency] The app's currency. Without it, the file's first currency is expected.
 * @returns {Conventions}
 */
export function detectConventions(rows, columnsByField, currency) {
  const listColumns = (fieldNames) =>
    fieldNames.map((name) => columnsByField[name]).filter(Boolean);
  const listCells = (fieldNames) => listDistinctCells(rows, listColumns(fieldNames));

  return {
    decimalSeparator: findUnanimousValue(
      listCells(NUMERIC_FIELD_NAMES).map(detectDecimalSeparator),
    ),
    dateOrder: findUnanimousValue([
      ...listColumns(['purchaseDate']).map(detectHeaderDateOrder),
      ...listCells(['purchaseDate']).map(detectDateOrder),
    ]),
    currency:
      currency ??
      findFirstCurrencySign(rows, listColumns(PRICE_FIELD_NAMES), columnsByField.currency),
  };
}
