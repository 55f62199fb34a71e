import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { TextButton } from '../controls/TextButton';

/**
 * Renders `items` one page at a time, for a list inside a card, which cannot be virtualized.
 * `renderItem(item)` returns a keyed element, and `style` applies to the container of those.
 */
export function PagedList({ items, pageSize, renderItem, style }) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = items.length - visibleCount;

  return (
    <View>
      <View style={style}>{items.slice(0, visibleCount).map(renderItem)}</View>
      {hiddenCount > 0 && (
        <TextButton
          label={`Show ${Math.min(hiddenCount, pageSize)} more`}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: -spacing.md },
});
