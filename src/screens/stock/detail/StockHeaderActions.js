import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { DetailHeaderItems } from '../../../components/layout/DetailHeaderItems';
import { isPositive } from '../../../domain/decimal';
import { createDuplicateDraft } from '../../../domain/stock/itemDrafts';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectReorderFields } from '../../../store/stock/reorderSelectors';
import { markUsedUp } from '../../../store/stock/stockThunks';
import { ShoppingItemSheet } from '../../shopping/ShoppingItemSheet';
import { FORM_ROUTE_NAMES } from '../stockRoutes';
import { useDeleteStockItem } from './useDeleteStockItem';

export function StockHeaderActions({ stockItem }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const deleteStockItem = useDeleteStockItem(stockItem);
  const reorderFields = useSelector((state) => selectReorderFields(state, stockItem));
  const shoppingSheet = useDisclosure();
  const openForm = (params) => navigation.navigate(FORM_ROUTE_NAMES[stockItem.kind], params);

  const menuItems = [
    {
      label: 'Add to shopping list',
      icon: RECORD_ICONS.shoppingItem,
      onSelect: shoppingSheet.open,
    },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onSelect: () => openForm({ initialFields: createDuplicateDraft(stockItem.record) }),
    },
    isPositive(stockItem.onHand) && {
      label: 'Mark used up',
      icon: 'check-circle-outline',
      onSelect: () => dispatch(markUsedUp(stockItem)),
    },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onSelect: deleteStockItem },
  ].filter(Boolean);

  return (
    <>
      <DetailHeaderItems menuItems={menuItems} onEdit={() => openForm({ itemId: stockItem.id })} />
      {shoppingSheet.isOpen && (
        <ShoppingItemSheet initialFields={reorderFields} onClose={shoppingSheet.close} />
      )}
    </>
  );
}
