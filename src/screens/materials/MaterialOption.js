import { memo } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';
import { StockItemRow } from './StockItemRow';

export const MaterialOption = memo(function MaterialOption({ stockItem, isSelected, onSelect }) {
  const styles = useStyles();

  return (
    <StockItemRow
      stockItem={stockItem}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(stockItem.id)}
      style={[styles.option, isSelected && styles.selectedOption]}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  option: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm, borderRadius: radii.card },
  selectedOption: { backgroundColor: colors.primaryContainer },
}));
