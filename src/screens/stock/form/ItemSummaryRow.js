import { ListRow } from '../../../components/display/ListRow';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { useFormatters } from '../../../hooks/useFormatters';
import { getPlaceholderIcon } from '../placeholderIcon';

export function ItemSummaryRow({ stockItem }) {
  const { formatQuantity } = useFormatters();
  const { name, record, remaining, unit } = stockItem;

  return (
    <ListRow
      title={name}
      subtitle={`${formatQuantity(remaining, unit)} left in your stash`}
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
