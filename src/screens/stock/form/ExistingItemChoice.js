import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { ItemSummaryRow } from './ItemSummaryRow';

export function ExistingItemChoice({ stockItem, onRestock }) {
  return (
    <Card>
      <ItemSummaryRow stockItem={stockItem} />
      <Button
        label="Add to this card instead"
        icon="tray-arrow-down"
        onPress={() => onRestock(stockItem)}
      />
    </Card>
  );
}
