import { StyleSheet, View } from 'react-native';

import { isNegative, isPositive } from '../../domain/decimal';
import { useFormatters } from '../../hooks/useFormatters';
import { FigureTile, TILE_INSET } from './FigureTile';

function getProfitColor(profit) {
  if (isNegative(profit)) {
    return 'error';
  }
  return isPositive(profit) ? 'success' : 'text';
}

export function YearTotals({ review }) {
  const { finishedProjects, spending, revenue, profit } = review;
  const { formatMoney } = useFormatters();

  return (
    <View style={styles.grid}>
      <FigureTile label="Projects finished" value={finishedProjects.length} />
      <FigureTile label="Spent on materials" value={formatMoney(spending.total)} />
      <FigureTile label="Revenue" value={formatMoney(revenue)} />
      <FigureTile label="Profit" value={formatMoney(profit)} color={getProfitColor(profit)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
});
