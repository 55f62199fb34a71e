import { isZero, subtractDecimals } from '../decimal';
import { getStockFields } from '../stock/itemFields';
import { createDirectoryResolver } from './directoryResolver';
import { deriveAdjustmentId } from './rowIds';

const DIRECTORY_ID_FIELDS = {
  materialType: 'materialTypeId',
  notionCategory: 'categoryId',
  shop: 'shopId',
};

// Each record sets `deleted`, because an undone import leaves a tombstone under the same id.

function createItemRecord({ id, fields, directoryNames }, { getEntryId, today }) {
  const record = { ...fields, id, deleted: false, purchaseDate: fields.purchaseDate ?? today };
  for (const [type, name] of Object.entries(directoryNames)) {
    record[DIRECTORY_ID_FIELDS[type]] = name ? getEntryId(type, name) : null;
  }
  return record;
}

function listAdjustments({ id, fields, remaining }, { kind, today }) {
  const quantity = remaining ? subtractDecimals(remaining, getStockFields(fields).quantity) : '0';
  if (isZero(quantity)) {
    return [];
  }
  return [
    {
      id: deriveAdjustmentId(id),
      deleted: false,
      itemKind: kind,
      itemId: id,
      quantity,
      reason: 'remeasured',
      adjustmentDate: today,
      notes: 'From an imported spreadsheet',
    },
  ];
}

function toWrites(type, records) {
  return records.map((record) => ({ type, record }));
}

/**
 * Returns the writes that save `rows`, their adjustments and the directory entries that they need.
 *
 * @param {import('./planImport').PlannedRow[]} rows
 */
export function listImportWrites(rows, { kind, directoryEntriesById, today }) {
  if (kind === 'pattern') {
    return toWrites(
      kind,
      rows.map(({ id, fields }) => ({ ...fields, id, deleted: false })),
    );
  }
  const { getEntryId, newEntries } = createDirectoryResolver(directoryEntriesById);
  const items = rows.map((row) => createItemRecord(row, { getEntryId, today }));
  const adjustments = rows.flatMap((row) => listAdjustments(row, { kind, today }));
  return [
    ...toWrites('directoryEntry', newEntries),
    ...toWrites(kind, items),
    ...toWrites('stockAdjustment', adjustments),
  ];
}
