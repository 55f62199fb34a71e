import { useSelector } from 'react-redux';

import { SectionCard } from '../../../components/layout/SectionCard';
import { PhotoStrip } from '../../../components/photos/PhotoStrip';
import { selectPurchases } from '../../../store/stock/historySelectors';

export function ReceiptsCard({ stockItem }) {
  const purchases = useSelector((state) => selectPurchases(state, stockItem.record));
  const photoIds = [...new Set(purchases.flatMap((purchase) => purchase.receiptPhotoIds ?? []))];

  if (photoIds.length === 0) {
    return null;
  }
  return (
    <SectionCard icon="receipt-text-outline" title="Receipts">
      <PhotoStrip photoIds={photoIds} noun="receipt" placeholderIcon="receipt-text-outline" />
    </SectionCard>
  );
}
