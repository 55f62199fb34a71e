import { isPositive } from '../decimal';
import { compareByCreation } from '../ordering';

/** Returns a new use of `stockItem` that captures its current unit price. */
export function createMaterialUse(stockItem, { projectId, quantity }) {
  return {
    projectId,
    itemKind: stockItem.kind,
    itemId: stockItem.id,
    quantity,
    unitPriceAtUse: stockItem.unitPrice,
  };
}

/** A use stores no unit, so it is inferred while `item` has not been synced to this device. */
export function getMaterialUnit(materialUse, item) {
  if (materialUse.itemKind === 'fabric') {
    return 'metres';
  }
  return item?.unit ?? (Number.isInteger(Number(materialUse.quantity)) ? 'pieces' : 'metres');
}

/** Returns `stockItems` newest first, with those that have no remaining stock at the end. */
export function orderMaterialOptions(stockItems) {
  const newestFirst = [...stockItems].sort((first, second) =>
    compareByCreation(second.record, first.record),
  );
  return [
    ...newestFirst.filter(({ remaining }) => isPositive(remaining)),
    ...newestFirst.filter(({ remaining }) => !isPositive(remaining)),
  ];
}
