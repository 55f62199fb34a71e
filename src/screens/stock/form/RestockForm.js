import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/controls/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { Card } from '../../../components/layout/Card';
import { parseRestockValues } from '../../../domain/stock/restockForm';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { saveChangedFields } from '../../../store/records/saveChanges';
import { deleteRecordWithUndo } from '../../../store/records/undoableWrites';
import { snackbarShown } from '../../../store/snackbar/snackbarSlice';
import { saveNewPurchase } from '../../../store/stock/stockThunks';
import { AmountAndPriceFields } from './AmountAndPriceFields';
import { ItemSummaryRow } from './ItemSummaryRow';
import { PurchaseSection } from './PurchaseSection';
import { useProjectOffer } from './useProjectOffer';

/** Corrects `restock`, or adds a restock of `stockItem`, possibly made from `shoppingItem`. */
export function RestockForm({ stockItem, defaultValues, restock, shoppingItem }) {
  const { id: itemId, kind: itemKind, unit } = stockItem;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const offerToProject = useProjectOffer(shoppingItem);
  const form = useValidatedForm({ defaultValues, parseValues: parseRestockValues });

  function saveNewRestock(fields) {
    dispatch(saveNewPurchase('restock', { itemKind, itemId, ...fields }, shoppingItem));
    if (shoppingItem) {
      dispatch(snackbarShown({ message: `Added more ${stockItem.name} to your stash` }));
    }
    offerToProject({ itemKind, itemId, unit, quantity: fields.quantity });
  }

  function saveRestock(fields) {
    if (restock) {
      dispatch(saveChangedFields('restock', restock, fields));
    } else {
      saveNewRestock(fields);
    }
    navigation.goBack();
  }

  function removeRestock() {
    dispatch(deleteRecordWithUndo('restock', restock.id, 'Purchase removed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={restock ? 'Edit purchase' : 'Bought more'}
      saveLabel="Save purchase"
      onSave={saveRestock}
    >
      <Card>
        <ItemSummaryRow stockItem={stockItem} />
        <AmountAndPriceFields kind={itemKind} />
      </Card>
      <PurchaseSection />
      {restock && (
        <Button variant="destructive" label="Remove this purchase" onPress={removeRestock} />
      )}
    </FormScreen>
  );
}
