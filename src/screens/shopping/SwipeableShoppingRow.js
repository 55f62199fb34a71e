import { memo } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDispatch } from 'react-redux';

import { deleteShoppingItem, toggleBought } from '../../store/shopping/shoppingThunks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/layout';
import { ShoppingItemRow } from './ShoppingItemRow';
import { SwipeAction } from './SwipeAction';
import { useMoveToStock } from './useMoveToStock';
import { useSwipeState } from './useSwipeState';

const ACTIONS = [
  { name: 'moveToStock', label: 'To stock', icon: 'tray-arrow-down', fillColor: 'successFill' },
  { name: 'delete', label: 'Delete', icon: 'trash-can-outline', fillColor: 'errorFill' },
];
const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));

export const SwipeableShoppingRow = memo(function SwipeableShoppingRow({
  shoppingItem,
  lastSwipedRef,
  onEdit,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const moveToStock = useMoveToStock();
  const { isOpen, close, swipeableProps } = useSwipeState(lastSwipedRef);

  function runAction(actionName) {
    close();
    if (actionName === 'moveToStock') {
      moveToStock(shoppingItem);
    } else if (actionName === 'delete') {
      dispatch(deleteShoppingItem(shoppingItem));
    }
  }

  function renderActions() {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {ACTIONS.map(({ name, ...actionProps }) => (
          <SwipeAction key={name} {...actionProps} onPress={() => runAction(name)} />
        ))}
      </View>
    );
  }

  return (
    <Swipeable {...swipeableProps} overshootRight={false} renderRightActions={renderActions}>
      <ShoppingItemRow
        shoppingItem={shoppingItem}
        onToggle={() => dispatch(toggleBought(shoppingItem))}
        onPress={() => onEdit(shoppingItem)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        style={styles.row}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row' },
}));
