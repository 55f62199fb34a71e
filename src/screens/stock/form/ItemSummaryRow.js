import { ListRow } from '../../../components/display/ListRow';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { negateDecimal } from '../../../domain/decimal';
import { useFormatters } from '../../../hooks/useFormatters';
import { getPlaceholderIcon } from '../placeholderIcon';

export function ItemSummaryRow({ stockItem }) {
  const { formatQuantity } = useFormatters();
  const { name, record, remaining, unit, isOverused } = stockItem;
  const stockText = isOverused
    ? `In your stash, but ${formatQuantity(negateDecimal(remaining), unit)} short`
    : `${formatQuantity(remaining, unit)} left in your stash`;

  return (
    <ListRow
      title={name}
      subtitle={stockText}
      leading={
        <Thumbnail
          photoId={record.photoIds?.[0]}
          size={48}
          placeholderIcon={getPlaceholderIcon(stockItem)}
        />
      }
    />
  );
}
