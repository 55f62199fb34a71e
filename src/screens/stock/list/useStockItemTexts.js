import { useFormatters } from '../../../hooks/useFormatters';
import { isPositive } from '../../../domain/decimal';

/** Returns the texts that a row and a tile both show for `stockItem`. */
export function useStockItemTexts(stockItem) {
  const { formatQuantity, formatUnitPrice } = useFormatters();
  const { name, record, unit, remaining, planned, unitPrice, isLowStock, isUsedUp } = stockItem;
  const remainingText = formatQuantity(remaining, unit);
  const priceText = formatUnitPrice(unitPrice, unit);
  const plannedText = isPositive(planned) ? `${formatQuantity(planned, unit)} planned` : null;
  const accessibilityLabel = [
    name,
    `${remainingText} left`,
    plannedText,
    isUsedUp && 'used up',
    isLowStock && 'low stock',
    priceText,
    record.articleNo,
    record.storagePlace,
  ]
    .filter(Boolean)
    .join(', ');

  return { remainingText, priceText, plannedText, accessibilityLabel };
}
