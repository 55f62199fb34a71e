import { Button } from '../../components/controls/Button';
import { calculateLineAmount } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import { useFormatSettings, useFormatters } from '../../hooks/useFormatters';
import { useDraftQuantity } from './useDraftQuantity';

/** Shows the cost of the quantity in the form that `control` belongs to. */
export function AddMaterialButton({ stockItem, control, onPress }) {
  const { formatMoney } = useFormatters();
  const { currencyDecimals } = useFormatSettings();
  const quantity = useDraftQuantity(stockItem.unit, control);
  const costText =
    quantity && formatMoney(calculateLineAmount(quantity, stockItem.unitPrice, currencyDecimals));

  return <Button label={joinDetails(['Add', costText])} onPress={onPress} />;
}
