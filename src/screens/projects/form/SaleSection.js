import { useWatch } from 'react-hook-form';

import { PriceField } from '../../../components/form/PriceField';
import { SwitchField } from '../../../components/form/SwitchField';
import { SectionCard } from '../../../components/layout/SectionCard';

export function SaleSection() {
  const isSold = useWatch({ name: 'sold' });

  return (
    <SectionCard icon="tag-outline" title="Sale">
      <SwitchField name="sold" label="Sold" hint="Shows your profit after materials" />
      {isSold && <PriceField name="salePrice" label="Sale price" />}
    </SectionCard>
  );
}
