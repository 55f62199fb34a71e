import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { Sheet } from '../../components/overlays/Sheet';
import { useKeyboardHeight } from '../../components/overlays/useKeyboardHeight';
import { NEW_MATERIAL_VALUES, parseNewMaterialValues } from '../../domain/projects/materialForms';
import { useSingleSubmit, useValidatedForm } from '../../hooks/useValidatedForm';
import { addMaterial } from '../../store/projects/materialThunks';
import { selectStockItem } from '../../store/stock/stockSelectors';
import { AddMaterialButton } from './AddMaterialButton';
import { MaterialPicker } from './MaterialPicker';
import { MaterialQuantitySection } from './MaterialQuantitySection';

/**
 * The picker and the quantity do not both fit above the keyboard. So searching clears the
 * selection, and the picker is hidden while the keyboard is open for a selected item.
 */
export function AddMaterialSheet({ projectId, onClose }) {
  const dispatch = useDispatch();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [kind, setKind] = useState('fabric');
  const [itemId, setItemId] = useState(null);
  const stockItem = useSelector((state) => selectStockItem(state, kind, itemId));
  const isTypingQuantity = isKeyboardVisible && Boolean(stockItem);
  const form = useValidatedForm({
    defaultValues: NEW_MATERIAL_VALUES,
    parseValues: (values, settings) =>
      parseNewMaterialValues(values, { ...settings, unit: stockItem.unit }),
  });
  const { submitForm } = useSingleSubmit(form);

  function changeKind(nextKind) {
    setKind(nextKind);
    setItemId(null);
  }

  function saveMaterial(fields) {
    dispatch(addMaterial(stockItem, { ...fields, projectId }));
    onClose();
  }

  return (
    <Sheet
      title="Add material"
      isFullHeight
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        stockItem && (
          <AddMaterialButton
            stockItem={stockItem}
            control={form.control}
            onPress={() => submitForm(saveMaterial)}
          />
        )
      }
      onClose={onClose}
    >
      <FormProvider {...form}>
        <MaterialPicker
          kind={kind}
          selectedId={itemId}
          isHidden={isTypingQuantity}
          onKindChange={changeKind}
          onSelect={setItemId}
        />
        {stockItem && (
          <MaterialQuantitySection stockItem={stockItem} isItemShown={isTypingQuantity} />
        )}
      </FormProvider>
    </Sheet>
  );
}
