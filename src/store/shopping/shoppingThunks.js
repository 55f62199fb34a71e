import { resolveLinkedItemId } from '../../domain/shopping/shoppingItemForm';
import { formatCount } from '../../domain/text';
import { saveChangedFields } from '../records/saveChanges';
import { getCurrentTimestamp, saveRecord } from '../records/saveRecords';
import { deleteRecordWithUndo, saveRecordsWithUndo } from '../records/undoableWrites';
import { snackbarShown } from '../snackbar/snackbarSlice';
import { selectShoppingItems } from './shoppingSelectors';

/** `initialFields` is the partial record that the form opened with, and `fields` its result. */
export function addShoppingItem(initialFields, fields) {
  return (dispatch) => {
    const itemId = resolveLinkedItemId(initialFields, fields);
    dispatch(saveRecord('shoppingItem', { ...fields, itemId, bought: false, boughtAt: null }));
    dispatch(snackbarShown({ message: 'Added to the shopping list' }));
  };
}

/** Saves those of `fields` that differ from `shoppingItem`, the record as the form opened. */
export function updateShoppingItem(shoppingItem, fields) {
  const itemId = resolveLinkedItemId(shoppingItem, fields);
  return saveChangedFields('shoppingItem', shoppingItem, { ...fields, itemId });
}

export function toggleBought({ id, bought }) {
  return (dispatch) => {
    const boughtAt = bought ? null : dispatch(getCurrentTimestamp());
    dispatch(saveRecord('shoppingItem', { id, bought: !bought, boughtAt }));
  };
}

/** For a list that hides bought items, where `toggleBought` could not be reversed. */
export function markBoughtWithUndo({ id, name }) {
  return (dispatch) => {
    const record = { id, bought: true, boughtAt: dispatch(getCurrentTimestamp()) };
    dispatch(saveRecordsWithUndo([{ type: 'shoppingItem', record }], `Ticked off ${name}`));
  };
}

export function deleteShoppingItem({ id, name }) {
  return deleteRecordWithUndo('shoppingItem', id, `Deleted ${name}`);
}

export function clearBoughtItems() {
  return (dispatch, getState) => {
    const writes = selectShoppingItems(getState())
      .filter(({ bought }) => bought)
      .map(({ id }) => ({ type: 'shoppingItem', record: { id, deleted: true } }));
    if (writes.length > 0) {
      dispatch(saveRecordsWithUndo(writes, `Cleared ${formatCount(writes.length, 'bought item')}`));
    }
  };
}
