import { Badge } from '../../components/display/Badge';

export function LowStockBadge({ stockItem }) {
  if (!stockItem.isLowStock) {
    return null;
  }
  return <Badge label="Low stock" tone={stockItem.isOverused ? 'error' : 'warning'} />;
}
