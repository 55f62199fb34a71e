import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton } from '../../../components/controls/IconButton';
import { HeaderItems } from '../../../components/layout/HeaderItems';
import { SCREEN_SCROLL_PROPS } from '../../../components/layout/ScrollScreen';
import { ITEM_KINDS } from '../../../domain/stock/itemKinds';
import { useCollapsingTitle } from '../../../hooks/useCollapsingTitle';
import { usePullToSync } from '../../../hooks/usePullToSync';
import { selectStockLayout } from '../../../store/stock/stockListSelectors';
import { screenContent, spacing } from '../../../theme/layout';
import { FORM_ROUTE_NAMES } from '../stockRoutes';
import { LayoutToggle } from './LayoutToggle';
import { StockEmptyState } from './StockEmptyState';
import { StockListHeader } from './StockListHeader';
import { StockRow } from './StockRow';
import { StockTile } from './StockTile';
import { useColumnLayout } from './useColumnLayout';
import { useStockQuery } from './useStockQuery';

export function StockList({ kind, emptyStash }) {
  const navigation = useNavigation();
  const query = useStockQuery(kind);
  const layout = useSelector((state) => selectStockLayout(state, kind));
  const { columnCount, columnWidth } = useColumnLayout(layout);
  const titleProps = useCollapsingTitle(ITEM_KINDS[kind].pluralLabel);
  const refreshProps = usePullToSync();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const ItemCard = layout === 'grid' ? StockTile : StockRow;
  const openForm = (initialFields) =>
    navigation.navigate(FORM_ROUTE_NAMES[kind], { initialFields });
  const openItem = useCallback(
    ({ id }) => navigation.navigate('StockDetail', { kind, itemId: id }),
    [navigation, kind],
  );

  return (
    <>
      <HeaderItems
        left={query.allItems.length > 0 && <LayoutToggle kind={kind} layout={layout} />}
        right={
          <IconButton icon="plus" label={`New ${kind}`} size={28} onPress={() => openForm()} />
        }
      />
      <FlatList
        // FlatList cannot change `numColumns` without remounting.
        key={columnCount}
        ref={listRef}
        {...SCREEN_SCROLL_PROPS}
        {...titleProps}
        {...refreshProps}
        data={query.visibleItems}
        renderItem={({ item }) => (
          <ItemCard stockItem={item} width={columnWidth} onPress={openItem} />
        )}
        numColumns={columnCount}
        windowSize={7}
        columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<StockListHeader kind={kind} query={query} onCreate={openForm} />}
        ListEmptyComponent={
          <StockEmptyState kind={kind} query={query} emptyStash={emptyStash} onCreate={openForm} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContent, maxWidth: '100%' },
  columns: { gap: spacing.md },
});
