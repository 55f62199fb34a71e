import { Figure } from '../../../components/display/Figure';
import { isNegative, negateDecimal } from '../../../domain/decimal';
import { useFormatters } from '../../../hooks/useFormatters';

export function ProfitFigure({ profit }) {
  const { formatMoney } = useFormatters();

  return isNegative(profit) ? (
    <Figure label="Loss" value={formatMoney(negateDecimal(profit))} color="error" />
  ) : (
    <Figure label="Profit" value={formatMoney(profit)} color="success" />
  );
}
