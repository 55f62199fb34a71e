import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { createNextItemDraft, createShoppingItemDraft } from '../../../domain/stock/itemDrafts';
import { getStockFields } from '../../../domain/stock/itemFields';
import { useInitialSelector } from '../../../hooks/useInitialSelector';
import { useToday } from '../../../hooks/useToday';
import { selectRecord } from '../../../store/records/recordSelectors';
import { saveChangedFields } from '../../../store/records/saveChanges';
import { snackbarShown } from '../../../store/snackbar/snackbarSlice';
import { selectLinkedStockItem } from '../../../store/stock/reorderSelectors';
import { saveNewPurchase } from '../../../store/stock/stockThunks';
import { ItemForm } from './ItemForm';
import { RestockForm } from './RestockForm';
import { useProjectOffer } from './useProjectOffer';

/**
 * Decides what the form of a fabric or notion starts with and what saving it does. The route has
 * `itemId` to edit an item, and otherwise may have `initialFields`, `shoppingItemId` or the
 * `previousItem` of the same haul.
 */
export function ItemEditor({ kind, createValues, parseValues, KindSections }) {
  const { itemId, initialFields, shoppingItemId, previousItem } = useRoute().params ?? {};
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const item = useInitialSelector((state) => selectRecord(state, kind, itemId));
  const shoppingItem = useInitialSelector((state) =>
    selectRecord(state, 'shoppingItem', shoppingItemId),
  );
  const linkedItem = useInitialSelector((state) => selectLinkedStockItem(state, shoppingItem));
  const offerToProject = useProjectOffer(shoppingItem);
  const [lastSavedItem, setLastSavedItem] = useState(previousItem);
  const [restockDraft, setRestockDraft] = useState(null);

  function getDraft() {
    if (lastSavedItem) {
      return createNextItemDraft(lastSavedItem);
    }
    return shoppingItem ? createShoppingItemDraft(shoppingItem) : initialFields;
  }

  function saveNewItem(fields) {
    const savedItem = dispatch(saveNewPurchase(kind, fields, shoppingItem));
    const { unit, quantity } = getStockFields(savedItem);
    // These forms close onto a list that may not show the new item.
    if (shoppingItem || previousItem) {
      dispatch(snackbarShown({ message: `Added ${savedItem.name} to your stash` }));
    }
    offerToProject({ itemKind: kind, itemId: savedItem.id, unit, quantity });
  }

  function saveAndClose(fields) {
    if (item) {
      dispatch(saveChangedFields(kind, item, fields));
    } else {
      saveNewItem(fields);
    }
    navigation.goBack();
  }

  function saveAndContinue(fields) {
    setLastSavedItem(dispatch(saveNewPurchase(kind, fields)));
  }

  if (restockDraft) {
    return <RestockForm {...restockDraft} shoppingItem={shoppingItem} />;
  }
  return (
    <ItemForm
      // A new key starts an empty form after "Save and add another".
      key={lastSavedItem?.id}
      kind={kind}
      KindSections={KindSections}
      item={item}
      linkedItem={linkedItem}
      lastSavedItem={lastSavedItem}
      defaultValues={createValues(item ?? { purchaseDate: today, ...getDraft() })}
      parseValues={parseValues}
      onSave={saveAndClose}
      onSaveAndContinue={item || shoppingItem ? undefined : saveAndContinue}
      onRestock={(stockItem, values) =>
        setRestockDraft({ stockItem, defaultValues: { ...values, unit: stockItem.unit } })
      }
    />
  );
}
