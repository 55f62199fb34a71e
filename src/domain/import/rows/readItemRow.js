import { createNumericInput } from '../../numericInput';
import { parseDateCell } from '../cells/dateCell';
import {
  parsePurchasedCell,
  parseRemainingCell,
  parseStockCell,
  parseUnitCell,
} from '../cells/quantityCell';
import {
  parseArticleNumberCell,
  parseBooleanCell,
  parseColorsCell,
  parseDirectoryNameCell,
  parseLineCell,
} from '../cells/textCells';
import { parseWithForm } from './parseWithForm';
import { readUnitPrice } from './readUnitPrice';

// The cell parsers have converted every number to these.
const FORM_SETTINGS = { lengthUnit: 'metres', decimalSeparator: '.' };

/** A row that gives only what is left is read as a purchase of that amount. */
function readPurchase({ getText, readCell, formatProblem }, kind) {
  const rowUnit = readCell('unit', parseUnitCell);
  if (rowUnit.error) {
    return { errors: [formatProblem('unit', rowUnit.error)] };
  }
  const fieldName = !getText('quantity') && getText('remaining') ? 'remaining' : 'quantity';
  const { value, error, isPending } = readCell(fieldName, parsePurchasedCell, {
    kind,
    rowUnit: rowUnit.value,
  });
  return value || isPending
    ? { purchase: value, rowUnit: rowUnit.value }
    : { errors: [formatProblem(fieldName, error ?? 'Enter an amount')] };
}

function readItemValues({ readOptionalCell }) {
  const purchaseDate = readOptionalCell('purchaseDate', parseDateCell);
  const isMarkedAsStash = readOptionalCell('excludedFromSpending', parseBooleanCell).value;
  return {
    articleNo: readOptionalCell('articleNo', parseArticleNumberCell).value,
    colors: readOptionalCell('colors', parseColorsCell).value,
    storagePlace: readOptionalCell('storagePlace', parseLineCell).value,
    purchaseDate: purchaseDate.value,
    excludedFromSpending: isMarkedAsStash || !(purchaseDate.value || purchaseDate.isPending),
  };
}

/**
 * Reads the cells that fabrics and notions share, and parses them together with `kindValues`.
 *
 * @returns {import('../readRows').RowResult}
 */
export function readItemRow(
  rowReader,
  { kind, kindValues, directoryNames, defaultValues, parseValues },
) {
  const { readOptionalCell } = rowReader;
  const { purchase, rowUnit, errors } = readPurchase(rowReader, kind);
  if (errors) {
    return { errors };
  }
  // Read even while the amount awaits an answer, so that all questions are asked together.
  const unitPrice = readUnitPrice(rowReader, purchase);
  const itemValues = readItemValues(rowReader);
  if (!purchase) {
    return {};
  }

  const { quantity, fileUnit, isUnitAssumed } = purchase;
  const units = { rowUnit, purchaseUnit: fileUnit };
  const shop = readOptionalCell('shop', parseDirectoryNameCell).value;
  const remaining = readOptionalCell('remaining', parseRemainingCell, units).value;
  const lowThreshold = readOptionalCell('lowThreshold', parseStockCell, units).value;
  const formResult = parseWithForm(rowReader, {
    values: {
      ...itemValues,
      ...kindValues,
      unit: fileUnit === 'pieces' ? 'pieces' : 'metres',
      quantity: { storedValue: quantity },
      unitPrice: { storedValue: unitPrice },
      lowThreshold: createNumericInput(lowThreshold),
    },
    defaultValues,
    parseValues: (values) => parseValues(values, FORM_SETTINGS),
  });
  return { ...formResult, directoryNames: { ...directoryNames, shop }, remaining, isUnitAssumed };
}
