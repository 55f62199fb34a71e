import { StyleSheet, View } from 'react-native';

import { SearchInput } from '../../../components/controls/SearchInput';
import { findByArticleNo } from '../../../domain/stock/stockSearch';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { spacing } from '../../../theme/layout';
import { ScanButton } from '../ScanButton';
import { FilterButton } from './FilterButton';

/** `onCreate(initialFields)` opens the form of a new item. */
export function StockSearchBar({ kind, query, onCreate }) {
  const { confirmAction } = useConfirmation();

  async function offerNewItem(articleNo) {
    const message = `No ${kind} has the article number ${articleNo}.`;
    if (await confirmAction({ title: 'Not in your stash', message, confirmLabel: `Add ${kind}` })) {
      onCreate({ articleNo });
    }
  }

  function searchByBarcode(articleNo) {
    const stockItem = findByArticleNo(query.allItems, articleNo);
    if (stockItem) {
      query.resetQuery();
      query.updateQuery({ searchText: stockItem.record.articleNo });
    } else {
      offerNewItem(articleNo);
    }
  }

  return (
    <View style={styles.bar}>
      <SearchInput
        label={`Search ${kind}s`}
        placeholder="Name or article no."
        value={query.searchText}
        onChangeText={(searchText) => query.updateQuery({ searchText })}
        action={<ScanButton onScan={searchByBarcode} />}
        style={styles.input}
      />
      <FilterButton kind={kind} query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
});
