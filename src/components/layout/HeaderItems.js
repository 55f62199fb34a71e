import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

function createItemsRenderer(items, testID) {
  if (!items) {
    return undefined;
  }
  return function renderItems() {
    return (
      <View testID={testID} style={styles.items}>
        {items}
      </View>
    );
  };
}

/** On iOS these take precedence. They opt out of the glass capsule that iOS 26 puts behind an item. */
function createBarItemsGetter(renderItems) {
  return (
    renderItems && (() => [{ type: 'custom', element: renderItems(), hidesSharedBackground: true }])
  );
}

/** Renders `left` and `right` in the native navigation bar. `left` replaces the back button. */
export function HeaderItems({ left, right }) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const headerLeft = createItemsRenderer(left, 'header-left');
    const headerRight = createItemsRenderer(right, 'header-right');
    navigation.setOptions({
      headerLeft,
      headerRight,
      unstable_headerLeftItems: createBarItemsGetter(headerLeft),
      unstable_headerRightItems: createBarItemsGetter(headerRight),
    });
  }, [navigation, left, right]);

  return null;
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', alignItems: 'center' },
});
