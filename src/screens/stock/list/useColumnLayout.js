import { useWindowDimensions } from 'react-native';

import { spacing } from '../../../theme/layout';

const COLUMN_RULES = {
  list: { minWidth: 360, minCount: 1 },
  grid: { minWidth: 180, minCount: 2 },
};

/** @param {'list' | 'grid'} layout */
export function useColumnLayout(layout) {
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const { minWidth, minCount } = COLUMN_RULES[layout];
  const columnCount = Math.max(minCount, Math.floor(contentWidth / minWidth));

  return {
    columnCount,
    columnWidth: (contentWidth - (columnCount - 1) * spacing.md) / columnCount,
  };
}
