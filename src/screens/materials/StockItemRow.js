import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/display/ListRow';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { isZero } from '../../domain/decimal';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { getPlaceholderIcon } from '../stock/placeholderIcon';

export const MATERIAL_THUMBNAIL_SIZE = 42;

/** A fabric or notion with its price and remaining stock. */
export function StockItemRow({ stockItem, ...rowProps }) {
  const { name, unit, unitPrice, remaining, isOverused, record } = stockItem;
  const { formatQuantity, formatUnitPrice } = useFormatters();
  const priceText = isZero(unitPrice) ? 'No price' : formatUnitPrice(unitPrice, unit);
  const details = joinDetails([record.articleNo, priceText]);
  const remainingText = formatQuantity(remaining, unit);

  return (
    <ListRow
      accessible
      aria-label={`${name}, ${remainingText} left, ${details}`}
      title={name}
      subtitle={details}
      leading={
        <Thumbnail
          photoId={record.photoIds?.[0]}
          size={MATERIAL_THUMBNAIL_SIZE}
          placeholderIcon={getPlaceholderIcon(stockItem)}
        />
      }
      trailing={
        <AppText variant="bodyStrong" color={isOverused ? 'error' : 'text'}>
          {remainingText}
        </AppText>
      }
      {...rowProps}
    />
  );
}
