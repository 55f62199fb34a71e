import { useSelector } from 'react-redux';

import { ListRow } from '../../components/display/ListRow';
import { IconCircle } from '../../components/icons/IconCircle';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { negateDecimal } from '../../domain/decimal';
import { useFormatters } from '../../hooks/useFormatters';
import { selectReorderFields } from '../../store/stock/reorderSelectors';
import { getPlaceholderIcon } from '../stock/placeholderIcon';

/** `onAdd` receives the shopping item fields that repeat the last purchase of `stockItem`. */
export function SuggestionRow({ stockItem, onAdd }) {
  const { name, record, remaining, unit, isOverused } = stockItem;
  const { formatQuantity } = useFormatters();
  const reorderFields = useSelector((state) => selectReorderFields(state, stockItem));
  const stockText = isOverused
    ? `${formatQuantity(negateDecimal(remaining), unit)} short`
    : `${formatQuantity(remaining, unit)} left`;

  return (
    <ListRow
      aria-label={`Add ${name} to the list, ${stockText}`}
      title={name}
      subtitle={stockText}
      leading={
        <Thumbnail
          photoId={record.photoIds?.[0]}
          size={42}
          placeholderIcon={getPlaceholderIcon(stockItem)}
        />
      }
      trailing={<IconCircle name="plus" />}
      onPress={() => onAdd(reorderFields)}
    />
  );
}
