import { TextButton } from '../../../components/controls/TextButton';
import { Figure } from '../../../components/display/Figure';
import { FigureRow } from '../../../components/display/FigureRow';
import { Card } from '../../../components/layout/Card';
import { calculateProfit } from '../../../domain/projects/cost';
import { useFormatters } from '../../../hooks/useFormatters';
import { ProfitFigure } from './ProfitFigure';

export function CostCard({ summary: { project, cost }, onEditSale }) {
  const { formatMoney } = useFormatters();
  const hasSalePrice = Boolean(project.salePrice);

  return (
    <Card>
      <FigureRow>
        <Figure label="Cost" value={formatMoney(cost)} />
        {project.sold && hasSalePrice && (
          <>
            <Figure label="Sold for" value={formatMoney(project.salePrice)} />
            <ProfitFigure profit={calculateProfit(project, cost)} />
          </>
        )}
        {project.sold && !hasSalePrice && (
          <TextButton label="Add sale price" onPress={onEditSale} />
        )}
        {!project.sold && project.status === 'completed' && (
          <TextButton label="Mark as sold" onPress={onEditSale} />
        )}
      </FigureRow>
    </Card>
  );
}
