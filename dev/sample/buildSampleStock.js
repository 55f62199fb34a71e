import { parseComposition } from '../../src/domain/composition';
import { deriveDirectoryEntryId } from '../../src/domain/directories';
import { toRecordFields } from '../../src/domain/stock/itemFields';
import { EXTRA_FABRIC_FIELDS, FABRIC_ROWS } from './data/fabrics';
import { NOTION_ROWS } from './data/notions';
import { ADJUSTMENT_ROWS, RESTOCK_ROWS } from './data/stockHistory';
import { findPhotoIds } from './listSamplePhotos';
import {
  createBaseFields,
  deriveSampleId,
  deriveShopId,
  getPastDate,
  getPastTimestamp,
} from './sampleRecord';

export function findItemRow(name) {
  return [...FABRIC_ROWS, ...NOTION_ROWS].find((row) => row.name === name);
}

export function getItemReference(name) {
  const itemKind = FABRIC_ROWS.some((row) => row.name === name) ? 'fabric' : 'notion';
  return { itemKind, itemId: deriveSampleId(itemKind, name) };
}

function getPurchaseFields(row, { nowMs, photos }) {
  return {
    shopId: deriveShopId(row.shop),
    purchaseDate: getPastDate(nowMs, row.daysAgo),
    receiptPhotoIds: findPhotoIds(photos, 'receipt', row),
  };
}

function buildItem(kind, row, rowIndex, context) {
  // The offset of `rowIndex` ms keeps items of one day in table order when sorted newest first.
  const timestamp = getPastTimestamp(context.nowMs - rowIndex, row.daysAgo);
  return {
    ...createBaseFields(kind, row.name, timestamp),
    ...toRecordFields(kind, row),
    ...getPurchaseFields(row, context),
    name: row.name,
    articleNo: row.articleNo,
    colors: row.colors.split(' '),
    storagePlace: row.storagePlace,
    photoIds: findPhotoIds(context.photos, kind, row),
  };
}

function buildFabric(row, rowIndex, context) {
  return {
    ...buildItem('fabric', row, rowIndex, context),
    materialTypeId: deriveDirectoryEntryId('materialType', row.materialType),
    composition: row.composition ? parseComposition(row.composition) : [],
    widthCm: Number(row.widthCm),
    weightGsm: row.weightGsm && Number(row.weightGsm),
    ...EXTRA_FABRIC_FIELDS[row.name],
  };
}

function buildNotion(row, rowIndex, context) {
  return {
    ...buildItem('notion', row, rowIndex, context),
    categoryId: deriveDirectoryEntryId('notionCategory', row.category),
    sizeLabel: row.sizeLabel,
  };
}

function buildMovement(type, row, { nowMs }) {
  return {
    ...createBaseFields(type, [row.name, row.daysAgo], getPastTimestamp(nowMs, row.daysAgo)),
    ...getItemReference(row.name),
    quantity: row.quantity,
  };
}

export function buildSampleStock(context) {
  return {
    fabric: FABRIC_ROWS.map((row, rowIndex) => buildFabric(row, rowIndex, context)),
    notion: NOTION_ROWS.map((row, rowIndex) => buildNotion(row, rowIndex, context)),
    restock: RESTOCK_ROWS.map((row) => ({
      ...buildMovement('restock', row, context),
      ...getPurchaseFields(row, context),
      unitPrice: row.unitPrice,
    })),
    stockAdjustment: ADJUSTMENT_ROWS.map((row) => ({
      ...buildMovement('stockAdjustment', row, context),
      reason: row.reason,
      adjustmentDate: getPastDate(context.nowMs, row.daysAgo),
      notes: row.notes,
    })),
  };
}
