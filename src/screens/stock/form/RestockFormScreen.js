import { createRestockValues } from '../../../domain/stock/restockForm';
import { useInitialSelector } from '../../../hooks/useInitialSelector';
import { useToday } from '../../../hooks/useToday';
import { selectRecord } from '../../../store/records/recordSelectors';
import { selectPurchases } from '../../../store/stock/historySelectors';
import { selectStockItem } from '../../../store/stock/stockSelectors';
import { RestockForm } from './RestockForm';

export function RestockFormScreen({ route }) {
  const { kind, itemId, restockId } = route.params;
  const today = useToday();
  const stockItem = useInitialSelector((state) => selectStockItem(state, kind, itemId));
  const restock = useInitialSelector((state) => selectRecord(state, 'restock', restockId));
  const [{ unitPrice, shopId }] = useInitialSelector((state) =>
    selectPurchases(state, stockItem.record),
  );
  const defaultValues = createRestockValues(
    restock ?? { unitPrice, shopId, purchaseDate: today },
    stockItem.unit,
  );

  return <RestockForm stockItem={stockItem} restock={restock} defaultValues={defaultValues} />;
}
