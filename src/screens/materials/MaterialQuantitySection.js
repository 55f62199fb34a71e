import { useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/layout';
import { MaterialQuantityField } from './MaterialQuantityField';
import { OveruseWarning } from './OveruseWarning';
import { StockItemRow } from './StockItemRow';

/** The lower part of AddMaterialSheet. `isItemShown` repeats the selection of the hidden picker. */
export function MaterialQuantitySection({ stockItem, isItemShown }) {
  const styles = useStyles();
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

const useStyles = createThemedStyles((colors) => ({
  section: { flexGrow: 0, borderTopWidth: 1, borderTopColor: colors.outline },
  expandedSection: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.sm },
}));
