import { Big } from 'big.js';

import { formatFibreShare } from '../composition';
import { sumDecimals } from '../decimal';
import { calculateLineAmount, convertToDisplayUnitPrice } from '../money';
import { formatColors } from '../stock/colorNames';
import { getStockFields } from '../stock/itemFields';
import {
  CENTIMETRES_PER_INCH,
  getDisplayUnit,
  METRES_PER_YARD,
  UNIT_SINGULAR_NAMES,
  UNIT_SYMBOLS,
  WIDTH_SYMBOLS,
} from '../units';
import {
  createBooleanColumn,
  createDateColumn,
  createMoneyColumn,
  createNumberColumn,
  createTextColumn,
  formatCsv,
} from './formatCsv';

// These are enough for the import to recover the stored metres and centimetres exactly.
const YARD_DECIMALS = 6;
const INCH_DECIMALS = 4;

function calculateTotalCost(item, { restocksByItemId, settings }) {
  const purchases = [getStockFields(item.record), ...(restocksByItemId.get(item.id) ?? [])];
  return sumDecimals(
    purchases.map(({ quantity, unitPrice }) =>
      calculateLineAmount(quantity, unitPrice, settings.currencyDecimals),
    ),
  );
}

function listAmountColumns(kind, context) {
  const { lengthUnit, currency } = context.settings;
  const getUnit = (item) => getDisplayUnit(item.unit, lengthUnit);
  const isFabric = kind === 'fabric';
  const createQuantityColumn = (label, getQuantity) =>
    createNumberColumn(isFabric ? `${label} (${UNIT_SYMBOLS[lengthUnit]})` : label, (item) =>
      getUnit(item) === 'yards'
        ? Big(getQuantity(item)).div(METRES_PER_YARD).round(YARD_DECIMALS)
        : getQuantity(item),
    );
  const priceLabel = `Price per ${isFabric ? UNIT_SINGULAR_NAMES[lengthUnit] : 'unit'}`;

  return [
    ...(isFabric ? [] : [createTextColumn('Unit', getUnit)]),
    createQuantityColumn(isFabric ? 'Length bought' : 'Amount bought', (item) => item.purchased),
    createQuantityColumn('Remaining', (item) => item.remaining),
    createQuantityColumn('Low-stock level', (item) => getStockFields(item.record).lowThreshold),
    createMoneyColumn(priceLabel, currency, (item) =>
      convertToDisplayUnitPrice(item.unitPrice, getUnit(item)),
    ),
    createMoneyColumn('Total cost', currency, (item) => calculateTotalCost(item, context)),
    createMoneyColumn('Remaining value', currency, (item) => item.worth),
  ];
}

function listFabricColumns({ getEntryName, settings: { lengthUnit } }) {
  return [
    createTextColumn('Material type', ({ record }) => getEntryName(record.materialTypeId)),
    createTextColumn('Composition', ({ record }) =>
      record.composition?.map(formatFibreShare).join(', '),
    ),
    createNumberColumn(`Width (${WIDTH_SYMBOLS[lengthUnit]})`, ({ record: { widthCm } }) =>
      widthCm && lengthUnit === 'yards'
        ? Big(widthCm).div(CENTIMETRES_PER_INCH).round(INCH_DECIMALS)
        : widthCm,
    ),
    createNumberColumn('Weight (gsm)', ({ record }) => record.weightGsm),
    createNumberColumn('Stretch (%)', ({ record }) => record.stretchPercent),
    createBooleanColumn('Prewashed', ({ record }) => record.prewashed),
  ];
}

function listNotionColumns({ getEntryName }) {
  return [
    createTextColumn('Category', ({ record }) => getEntryName(record.categoryId)),
    createTextColumn('Size', ({ record }) => record.sizeLabel),
  ];
}

/**
 * @param {object[]} stockItems The records of `kind` with their stock levels and `worth`.
 * @param {{ settings: object, restocksByItemId: Map, getEntryName: Function }} context
 */
export function formatStockCsv(kind, stockItems, context) {
  const columns = [
    createTextColumn('Name', ({ record }) => record.name),
    createTextColumn('Article number', ({ record }) => record.articleNo),
    ...listAmountColumns(kind, context),
    ...(kind === 'fabric' ? listFabricColumns(context) : listNotionColumns(context)),
    createTextColumn('Colours', ({ record }) => formatColors(record.colors ?? [])),
    createTextColumn('Shop', ({ record }) => context.getEntryName(record.shopId)),
    createDateColumn('Purchase date', ({ record }) => record.purchaseDate),
    createBooleanColumn('Already in my stash', ({ record }) => record.excludedFromSpending),
    createTextColumn('Storage place', ({ record }) => record.storagePlace),
    createTextColumn('Notes', ({ record }) => record.notes),
  ];
  return formatCsv(stockItems, columns, context.settings);
}
