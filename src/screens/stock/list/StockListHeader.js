import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { ITEM_KINDS } from '../../../domain/stock/itemKinds';
import { formatCount, joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectStockTotals } from '../../../store/stock/stockListSelectors';
import { spacing } from '../../../theme/layout';
import { StockSearchBar } from './StockSearchBar';
import { StockStatusChips } from './StockStatusChips';

export function StockListHeader({ kind, query, onCreate }) {
  const { formatMoney, formatQuantity } = useFormatters();
  const { itemCount, totalLength, totalWorth } = useSelector((state) =>
    selectStockTotals(state, kind),
  );
  const title = ITEM_KINDS[kind].pluralLabel;

  if (itemCount === 0) {
    return <ScreenTitle title={title} />;
  }
  const subtitle = joinDetails([
    formatCount(itemCount, kind),
    kind === 'fabric' && formatQuantity(totalLength, 'metres'),
    `worth ${formatMoney(totalWorth)}`,
  ]);
  return (
    <View>
      <ScreenTitle title={title} subtitle={subtitle} />
      <View style={styles.controls}>
        <StockSearchBar kind={kind} query={query} onCreate={onCreate} />
        <StockStatusChips query={query} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target extends 6 pt above and below its pill.
  controls: { gap: 6, marginTop: spacing.md, marginBottom: -6 },
});
