import { memo } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import { deleteShoppingItem, toggleBought } from '../../store/shopping/shoppingThunks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/layout';
import { ShoppingItemRow } from './ShoppingItemRow';
import { SwipeActions } from './SwipeActions';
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
  const swipeDistance = useSharedValue(0);
  // Offsets the swipe once the tick circle is out of view, so that the name stays readable.
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, swipeDistance.get() - MIN_TOUCH_TARGET) }],
  }));

  function handlePress() {
    // The row follows the finger, so the release that ends a swipe lands on it.
    if (!isOpen) {
      onEdit(shoppingItem);
    }
  }

  function runAction(actionName) {
    close();
    if (actionName === 'moveToStock') {
      moveToStock(shoppingItem);
    } else if (actionName === 'delete') {
      dispatch(deleteShoppingItem(shoppingItem));
    }
  }

  return (
    <Swipeable
      {...swipeableProps}
      overshootRight={false}
      renderRightActions={(progress, translation) => (
        <SwipeActions
          actions={ACTIONS}
          isOpen={isOpen}
          translation={translation}
          swipeDistance={swipeDistance}
          onAction={runAction}
        />
      )}
      childrenContainerStyle={styles.foreground}
    >
      <Animated.View style={[styles.content, contentStyle]}>
        <ShoppingItemRow
          shoppingItem={shoppingItem}
          onToggle={() => dispatch(toggleBought(shoppingItem))}
          onPress={handlePress}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        />
      </Animated.View>
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  foreground: { overflow: 'hidden', backgroundColor: colors.surface },
  content: { paddingVertical: 6, paddingLeft: spacing.sm, paddingRight: spacing.lg },
}));
