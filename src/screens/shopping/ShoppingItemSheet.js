import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/controls/Button';
import { FormSheet } from '../../components/form/FormSheet';
import {
  createShoppingItemValues,
  parseShoppingItemValues,
} from '../../domain/shopping/shoppingItemForm';
import { useSingleSubmit, useValidatedForm } from '../../hooks/useValidatedForm';
import {
  addShoppingItem,
  deleteShoppingItem,
  updateShoppingItem,
} from '../../store/shopping/shoppingThunks';
import { ShoppingItemFields } from './ShoppingItemFields';
import { useMoveToStock } from './useMoveToStock';

/** Edits `shoppingItem`, or adds an item that starts from the partial record `initialFields`. */
export function ShoppingItemSheet({ shoppingItem, initialFields = {}, onClose }) {
  const dispatch = useDispatch();
  const moveToStock = useMoveToStock();
  // Captured once: comparing with a version that sync delivers later would revert its changes.
  const [initialItem] = useState(shoppingItem ?? initialFields);
  const form = useValidatedForm({
    defaultValues: createShoppingItemValues(initialItem),
    parseValues: parseShoppingItemValues,
  });
  const { submitForm } = useSingleSubmit(form);

  function saveChanges(fields) {
    dispatch(updateShoppingItem(initialItem, fields));
  }

  function saveAndMoveToStock(fields) {
    saveChanges(fields);
    onClose();
    moveToStock({ id: initialItem.id, kind: fields.kind });
  }

  function deleteAndClose() {
    dispatch(deleteShoppingItem(initialItem));
    onClose();
  }

  if (!shoppingItem) {
    return (
      <FormSheet
        form={form}
        title="New shopping item"
        saveLabel="Add to list"
        onSave={(fields) => dispatch(addShoppingItem(initialItem, fields))}
        onClose={onClose}
      >
        <ShoppingItemFields initialProjectId={initialItem.projectId} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title="Edit shopping item"
      saveLabel="Save"
      destructiveAction={{ label: 'Delete', onPress: deleteAndClose }}
      onSave={saveChanges}
      onClose={onClose}
    >
      <ShoppingItemFields initialProjectId={initialItem.projectId} />
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label="To stock"
        onPress={() => submitForm(saveAndMoveToStock)}
      />
    </FormSheet>
  );
}
