import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { SCREEN_SCROLL_PROPS } from '../../components/layout/ScrollScreen';
import { screenContent, spacing } from '../../theme/layout';
import { CardSegment } from './CardSegment';
import { ShoppingGroupHeader } from './ShoppingGroupHeader';
import { SwipeableShoppingRow } from './SwipeableShoppingRow';

const CELL_TRANSITION = LinearTransition.duration(260);
// In screen heights. Every mounted row holds gesture handlers, so this is below the default of 21.
const WINDOW_SIZE = 5;

function listGroupCells(group) {
  const itemCells = group.shoppingItems.map((shoppingItem, index) => ({
    key: shoppingItem.id,
    shoppingItem,
    isFirst: index === 0,
    isLast: index === group.shoppingItems.length - 1,
  }));
  return [{ key: group.id, group }, ...itemCells];
}

/** A FlatList of headers and rows, because Reanimated cannot animate the cells of a SectionList. */
export function ShoppingGroupList({ groups, onEdit, ...listProps }) {
  const cells = useMemo(() => groups.flatMap(listGroupCells), [groups]);
  const lastSwipedRef = useRef(null);

  function renderCell({ item: { group, shoppingItem, isFirst, isLast } }) {
    if (group) {
      return <ShoppingGroupHeader name={group.name} subtotal={group.subtotal} />;
    }
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <SwipeableShoppingRow
          shoppingItem={shoppingItem}
          lastSwipedRef={lastSwipedRef}
          onEdit={onEdit}
        />
      </CardSegment>
    );
  }

  return (
    <Animated.FlatList
      {...SCREEN_SCROLL_PROPS}
      data={cells}
      renderItem={renderCell}
      itemLayoutAnimation={CELL_TRANSITION}
      windowSize={WINDOW_SIZE}
      onScrollBeginDrag={() => lastSwipedRef.current?.close()}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...screenContent, gap: 0 },
  header: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});
