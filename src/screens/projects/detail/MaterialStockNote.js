import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../hooks/useFormatters';

/** Continues a line of text when `stockItem` is missing, deleted or overused. */
export function MaterialStockNote({ stockItem }) {
  const { formatQuantity } = useFormatters();

  if (!stockItem) {
    return ' · not synced yet';
  }
  if (stockItem.record.deleted) {
    return ' · no longer in your stash';
  }
  if (!stockItem.isOverused) {
    return null;
  }
  return (
    <>
      {' · '}
      <AppText variant="secondaryStrong" color="error">
        {`${formatQuantity(stockItem.remaining, stockItem.unit)} in stock`}
      </AppText>
    </>
  );
}
