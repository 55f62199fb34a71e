import { useSelector } from 'react-redux';

import { PagedList } from '../../components/display/PagedList';
import { SectionCard } from '../../components/layout/SectionCard';
import { selectSuggestedStockItems } from '../../store/shopping/suggestionSelectors';
import { SuggestionRow } from './SuggestionRow';

const PAGE_SIZE = 3;

export function RunningLowCard({ onAdd }) {
  const stockItems = useSelector(selectSuggestedStockItems);

  if (stockItems.length === 0) {
    return null;
  }
  return (
    <SectionCard icon="gauge-low" title="Running low">
      <PagedList
        items={stockItems}
        pageSize={PAGE_SIZE}
        renderItem={(stockItem) => (
          <SuggestionRow key={stockItem.id} stockItem={stockItem} onAdd={onAdd} />
        )}
      />
    </SectionCard>
  );
}
