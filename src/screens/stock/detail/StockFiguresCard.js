import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/display/Figure';
import { FigureRow } from '../../../components/display/FigureRow';
import { Notice } from '../../../components/display/Notice';
import { Card } from '../../../components/layout/Card';
import { clampToZero, isNegative, isPositive, negateDecimal } from '../../../domain/decimal';
import { joinDetails } from '../../../domain/text';
import { getDisplayUnit, UNIT_SINGULAR_NAMES } from '../../../domain/units';
import { useFormatSettings, useFormatters } from '../../../hooks/useFormatters';
import { StockMeter } from '../StockMeter';

export function StockFiguresCard({ stockItem }) {
  const { unit, remaining, purchased, used, planned, adjusted, onHand, unitPrice, worth } =
    stockItem;
  const { lengthUnit } = useFormatSettings();
  const { formatMoney, formatQuantity, formatUnitPriceAmount } = useFormatters();
  const formatAmount = (quantity) => formatQuantity(quantity, unit);
  const summary = joinDetails([
    `${formatAmount(purchased)} bought`,
    isPositive(used) && `${formatAmount(used)} in projects`,
    isNegative(adjusted) && `${formatAmount(negateDecimal(adjusted))} taken out`,
    isPositive(adjusted) && `${formatAmount(adjusted)} extra found`,
  ]);

  return (
    <Card>
      <FigureRow>
        <Figure
          label="Remaining"
          value={formatAmount(remaining)}
          color={stockItem.isOverused ? 'error' : 'text'}
        />
        <Figure
          label={`Per ${UNIT_SINGULAR_NAMES[getDisplayUnit(unit, lengthUnit)]}`}
          value={formatUnitPriceAmount(unitPrice, unit)}
        />
        <Figure label="Worth" value={formatMoney(worth)} />
      </FigureRow>
      <StockMeter stockItem={stockItem} />
      <AppText variant="secondary">{summary}</AppText>
      {isPositive(planned) && (
        <Notice
          message={`${formatAmount(planned)} only planned so far, with ${formatAmount(clampToZero(onHand))} still on the shelf.`}
        />
      )}
    </Card>
  );
}
