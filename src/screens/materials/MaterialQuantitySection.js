import { useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { MaterialQuantityField } from './MaterialQuantityField';
import { OveruseWarning } from './OveruseWarning';
import { StockItemRow } from './StockItemRow';

/** The lower part of AddMaterialSheet. `isItemShown` repeats the selection of the hidden picker. */
export function MaterialQuantitySection({ stockItem, isItemShown }) {
  const scrollViewRef = useRef(null);
  // Keeps the field and its warning in view when the keyboard leaves little height.
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      style={isItemShown ? styles.expandedSection : styles.section}
      contentContainerStyle={styles.content}
    >
      {isItemShown && (
        <StockItemRow
          stockItem={stockItem}
          accessibilityHint="Shows the list again"
          onPress={Keyboard.dismiss}
        />
      )}
      <MaterialQuantityField key={stockItem.id} unit={stockItem.unit} autoFocus />
      <OveruseWarning stockItem={stockItem} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 0 },
  expandedSection: { flex: 1 },
  content: { gap: spacing.md },
});
