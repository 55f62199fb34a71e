import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';

const STATUS_LABELS = { all: 'All', lowStock: 'Low stock', usedUp: 'Used up' };

export function StockStatusChips({ query }) {
  return (
    <ChipGroup role="radiogroup" aria-label="Stock level">
      {Object.entries(STATUS_LABELS).map(([stockStatus, label]) => (
        <Chip
          key={stockStatus}
          role="radio"
          label={label}
          count={query.itemsByStatus[stockStatus].length}
          isSelected={stockStatus === query.stockStatus}
          onPress={() => query.updateQuery({ stockStatus })}
        />
      ))}
    </ChipGroup>
  );
}
