import { AppText } from '../../components/AppText';
import { Figure } from '../../components/display/Figure';
import { FigureRow } from '../../components/display/FigureRow';
import { SectionCard } from '../../components/layout/SectionCard';
import { isNegative, isPositive, negateDecimal } from '../../domain/decimal';
import { useFormatters } from '../../hooks/useFormatters';

function describeDifference(difference) {
  if (isNegative(difference)) {
    return { label: 'Stash shrank', magnitude: negateDecimal(difference) };
  }
  return { label: isPositive(difference) ? 'Stash grew' : 'Difference', magnitude: difference };
}

export function FabricBalanceCard({ fabricBalance }) {
  const { formatQuantity } = useFormatters();
  const { label, magnitude } = describeDifference(fabricBalance.difference);

  return (
    <SectionCard icon="tape-measure" title="Fabric in and out">
      <FigureRow>
        <Figure label="Bought" value={formatQuantity(fabricBalance.bought, 'metres')} />
        <Figure label="Used" value={formatQuantity(fabricBalance.used, 'metres')} />
        <Figure label={label} value={formatQuantity(magnitude, 'metres')} />
      </FigureRow>
      <AppText variant="secondary">Only finished projects count as used.</AppText>
    </SectionCard>
  );
}
