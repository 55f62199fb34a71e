import { memo } from 'react';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/display/Badge';
import { ListRow } from '../../../components/display/ListRow';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { isZero } from '../../../domain/decimal';
import { calculateMaterialCost } from '../../../domain/projects/cost';
import { getMaterialUnit } from '../../../domain/projects/materialUse';
import { useFormatSettings, useFormatters } from '../../../hooks/useFormatters';
import { selectStockItem } from '../../../store/stock/stockSelectors';
import { MATERIAL_THUMBNAIL_SIZE } from '../../materials/StockItemRow';
import { getPlaceholderIcon } from '../../stock/placeholderIcon';
import { MaterialStockNote } from './MaterialStockNote';

export const MaterialRow = memo(function MaterialRow({ materialUse, onSelect }) {
  const { id, itemKind, itemId, quantity, unitPriceAtUse } = materialUse;
  const { formatMoney, formatQuantity, formatUnitPriceAmount } = useFormatters();
  const { currencyDecimals } = useFormatSettings();
  const stockItem = useSelector((state) => selectStockItem(state, itemKind, itemId));
  const unit = getMaterialUnit(materialUse, stockItem);
  const hasPrice = !isZero(unitPriceAtUse);
  const priceText = hasPrice ? ` × ${formatUnitPriceAmount(unitPriceAtUse, unit)}` : '';

  return (
    <ListRow
      title={stockItem?.name ?? `Unknown ${itemKind}`}
      subtitle={
        <>
          {`${formatQuantity(quantity, unit)}${priceText}`}
          <MaterialStockNote stockItem={stockItem} />
        </>
      }
      leading={
        <Thumbnail
          photoId={stockItem?.record.photoIds?.[0]}
          size={MATERIAL_THUMBNAIL_SIZE}
          placeholderIcon={stockItem ? getPlaceholderIcon(stockItem) : RECORD_ICONS[itemKind]}
        />
      }
      trailing={
        hasPrice ? (
          <AppText variant="bodyStrong">
            {formatMoney(calculateMaterialCost(materialUse, currencyDecimals))}
          </AppText>
        ) : (
          <Badge label="No price" tone="warning" />
        )
      }
      onPress={() => onSelect(id)}
    />
  );
});
