import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { SearchInput } from '../../components/controls/SearchInput';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { searchStockItems } from '../../domain/stock/stockSearch';
import { selectMaterialOptions } from '../../store/projects/materialSelectors';
import { spacing } from '../../theme/layout';
import { MaterialOption } from './MaterialOption';

const KIND_OPTIONS = [
  { value: 'fabric', label: 'Fabrics' },
  { value: 'notion', label: 'Notions' },
];
const EMPTY_MESSAGES = {
  fabric: 'No fabrics yet. Add one in the Fabrics tab, then use it here.',
  notion: 'No notions yet. Add one in the Notions tab, then use it here.',
};

/** A searchable list of the items of `kind`. `onSelect` takes an id or `null`, and must be stable. */
export function MaterialPicker({ kind, selectedId, isHidden, onKindChange, onSelect }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const stockItems = useSelector((state) => selectMaterialOptions(state, kind));
  const matchingItems = useMemo(
    () => searchStockItems(stockItems, deferredQuery),
    [stockItems, deferredQuery],
  );

  return (
    // Without `collapsable`, hiding the view would move the focused input to another native parent.
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={isHidden ? styles.hidden : styles.picker}
    >
      <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={onKindChange} />
      <SearchInput
        label="Search materials"
        placeholder="Name or article number"
        value={query}
        onChangeText={setQuery}
        onFocus={() => onSelect(null)}
      />
      <FlatList
        key={kind}
        data={matchingItems}
        renderItem={({ item }) => (
          <MaterialOption
            stockItem={item}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.emptyMessage}>
            {stockItems.length === 0 ? EMPTY_MESSAGES[kind] : 'Nothing matches your search.'}
          </AppText>
        }
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.md, marginBottom: -spacing.md },
  // `display: 'none'` would remove the native list, and its scroll offset with it.
  hidden: { height: 0, marginBottom: -spacing.md, overflow: 'hidden' },
  list: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm },
  emptyMessage: { padding: spacing.xl, textAlign: 'center' },
});
