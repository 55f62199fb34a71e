import { negateDecimal } from '../../domain/decimal';
import { createMaterialUse } from '../../domain/projects/materialUse';
import { deriveRecordId } from '../../domain/records';
import { getCurrentDate } from '../device/deviceSlice';
import { saveRecord, saveRecords } from '../records/saveRecords';
import { saveRecordsWithUndo } from '../records/undoableWrites';
import { selectStockItem } from './stockSelectors';

/** Takes everything that is on the shelf out of stock. */
export function markUsedUp({ id, kind, name, onHand }) {
  return (dispatch) => {
    const record = {
      itemKind: kind,
      itemId: id,
      quantity: negateDecimal(onHand),
      reason: 'usedUp',
      adjustmentDate: dispatch(getCurrentDate()),
    };
    dispatch(saveRecordsWithUndo([{ type: 'stockAdjustment', record }], `${name} is used up`));
  };
}

/**
 * Saves a new fabric, notion or restock, and returns it. With a `shoppingItem`, the same action
 * removes that line, and the id is derived from it so that two devices cannot stock it twice.
 */
export function saveNewPurchase(type, fields, shoppingItem) {
  if (!shoppingItem) {
    return saveRecord(type, fields);
  }
  const writes = [
    { type, record: { ...fields, id: deriveRecordId(type, shoppingItem.id), deleted: false } },
    { type: 'shoppingItem', record: { id: shoppingItem.id, deleted: true } },
  ];
  return (dispatch) => dispatch(saveRecords(writes))[0];
}

/** Adds `quantity` of an item to a project, at the item's present unit price. */
export function addPurchaseToProject({ projectId, itemKind, itemId, quantity }) {
  return (dispatch, getState) => {
    const stockItem = selectStockItem(getState(), itemKind, itemId);
    dispatch(saveRecord('materialUse', createMaterialUse(stockItem, { projectId, quantity })));
  };
}
