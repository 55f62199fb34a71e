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

/** Renders `left` and `right` in the native navigation bar. `left` replaces the back button. */
export function HeaderItems({ left, right }) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: createItemsRenderer(left, 'header-left'),
      headerRight: createItemsRenderer(right, 'header-right'),
    });
  }, [navigation, left, right]);

  return null;
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', alignItems: 'center' },
});
